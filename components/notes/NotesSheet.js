import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Sheet } from '../modals';
import { DocumentNotes } from './DocumentNotes';

// Leaves the top of the page in sight, unless that would leave too little room for the form.
const MAX_HEIGHT_RATIO = 0.56;
const MIN_HEIGHT = 380;

/** The notes of the open document, over the Reader. Takes the props of `DocumentNotes`. */
export function NotesSheet({ isVisible, onClose, onOpenLocation, ...notesProps }) {
  const { height, isLargeText } = useWindowLayout();
  const maxHeight = isLargeText ? height : Math.max(height * MAX_HEIGHT_RATIO, MIN_HEIGHT);

  function openLocation(location) {
    onClose();
    onOpenLocation(location);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={`Notes on ${notesProps.document.code}`}
      isScrollable={false}
      onClose={onClose}
    >
      <DocumentNotes {...notesProps} listStyle={{ maxHeight }} onOpenLocation={openLocation} />
    </Sheet>
  );
}
