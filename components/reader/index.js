export { DocumentReader } from './DocumentReader';
export { ReaderPlaceholder } from './ReaderPlaceholder';
