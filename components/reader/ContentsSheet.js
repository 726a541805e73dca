import { useState } from 'react';

import { useLocatedBookmarks } from '../../hooks/useBookmarks';
import { Chip, ChipRow } from '../buttons';
import { Sheet } from '../modals';
import { BookmarkList } from './BookmarkList';
import { Outline } from './Outline';

export function ContentsSheet({ isVisible, onClose, onOpenLocation, ...panelProps }) {
  function openLocation(location) {
    onClose();
    onOpenLocation(location);
  }

  return (
    <Sheet isTall isScrollable={false} isVisible={isVisible} title="Contents" onClose={onClose}>
      <ContentsPanel {...panelProps} onOpenLocation={openLocation} />
    </Sheet>
  );
}

function ContentsPanel({ content: { revision, sections }, currentSection, onOpenLocation }) {
  const bookmarks = useLocatedBookmarks(revision, sections);
  const [isBookmarksTab, setIsBookmarksTab] = useState(false);
  const areBookmarksShown = isBookmarksTab && bookmarks.length > 0;

  return (
    <>
      {bookmarks.length > 0 && (
        <ChipRow>
          <Chip
            label="Rules"
            isSelected={!areBookmarksShown}
            onPress={() => setIsBookmarksTab(false)}
          />
          <Chip
            label={`Bookmarks (${bookmarks.length})`}
            isSelected={areBookmarksShown}
            onPress={() => setIsBookmarksTab(true)}
          />
        </ChipRow>
      )}
      {areBookmarksShown ? (
        <BookmarkList bookmarks={bookmarks} onOpenLocation={onOpenLocation} />
      ) : (
        <Outline
          sections={sections}
          currentSection={currentSection}
          onSelect={({ id }) => onOpenLocation({ sectionId: id })}
        />
      )}
    </>
  );
}
