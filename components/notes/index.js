export { NoteItem } from './NoteItem';
export { NotesPanel } from './NotesPanel';
export { NotesSheet } from './NotesSheet';
