import { useState } from 'react';

import { useBookmarks } from '../../hooks/useBookmarks';
import { findLastViewedDocument } from '../../utils/library';
import { formatCount } from '../../utils/text';
import { Row, RowGroup } from '../cards';
import { BookmarksSheet } from './BookmarksSheet';

function describeLastView({ code, lastView, currentRevision }) {
  // The Reader carries the position to the current revision by rule, where the page differs.
  const isPageCurrent = lastView.revisionId === currentRevision.id;
  return [code, lastView.sectionRef, isPageCurrent && `page\u00A0${lastView.page}`]
    .filter(Boolean)
    .join(' · ');
}

/** "Continue reading" and the bookmarks. */
export function ReadingShortcuts({ documents, onOpenLocation }) {
  const bookmarkCount = useBookmarks().data?.length;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lastDocument = findLastViewedDocument(documents);

  return (
    <>
      <RowGroup>
        {lastDocument && (
          <Row
            icon="book"
            title="Continue reading"
            subtitle={describeLastView(lastDocument)}
            onPress={() => onOpenLocation({ documentId: lastDocument.id })}
          />
        )}
        <Row
          icon="bookmark"
          title="Bookmarks"
          subtitle={
            bookmarkCount ? formatCount(bookmarkCount, 'saved page') : 'Pages that you save'
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <BookmarksSheet
        isVisible={isSheetOpen}
        documents={documents}
        onClose={() => setIsSheetOpen(false)}
        onOpenLocation={onOpenLocation}
      />
    </>
  );
}
