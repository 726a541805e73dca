import { useBookmarkActions, useLocatedBookmarks } from '../../hooks/useBookmarks';
import { toAnchor } from '../../utils/contents';
import { IconButton } from '../buttons';
import { FlatBar } from '../common';

export function ReaderBar({ document, content, position, isTextView, onOpenSheet, onFind }) {
  const { label } = content.revision;
  return (
    <FlatBar
      title={document.code}
      subtitle={label}
      subtitleLabel={`${document.code}, ${label} revision. Choose a revision`}
      onSubtitlePress={() => onOpenSheet('revisions')}
    >
      {isTextView && (
        <IconButton icon="text-outline" label="Text size" onPress={() => onOpenSheet('textSize')} />
      )}
      <IconButton icon="list" label="Contents" onPress={() => onOpenSheet('contents')} />
      <IconButton icon="search" label="Find in this document" onPress={onFind} />
      <BookmarkToggle content={content} position={position} />
    </FlatBar>
  );
}

function BookmarkToggle({ content: { revision, sections }, position: { page, section } }) {
  const { addBookmark, removeBookmark } = useBookmarkActions();
  const bookmarks = useLocatedBookmarks(revision, sections).filter(
    ({ location }) => location.page === page,
  );
  const isBookmarked = bookmarks.length > 0;

  function toggleBookmark() {
    if (isBookmarked) {
      bookmarks.forEach(removeBookmark);
      return;
    }
    addBookmark({
      documentId: revision.documentId,
      revisionId: revision.id,
      page,
      sectionId: section?.id,
      section: section && toAnchor(section),
    });
  }

  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      label={isBookmarked ? 'Remove bookmark' : 'Bookmark this page'}
      color={isBookmarked ? 'accent' : 'text'}
      onPress={toggleBookmark}
    />
  );
}
