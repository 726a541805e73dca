import { Sheet } from '../modals';
import { DocumentNotes } from './DocumentNotes';

/** The notes of the open document, over the Reader. Takes the props of `DocumentNotes`. */
export function NotesSheet({ visible, onClose, onOpenLocation, ...notesProps }) {
  function openLocation(location) {
    onClose();
    onOpenLocation(location);
  }

  return (
    <Sheet
      isVisible={visible}
      title={`Notes on ${notesProps.document.code}`}
      isScrollable={false}
      onClose={onClose}
    >
      <DocumentNotes {...notesProps} onOpenLocation={openLocation} />
    </Sheet>
  );
}
