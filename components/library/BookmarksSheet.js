import { StyleSheet } from 'react-native';

import { useBookmarks } from '../../hooks/useBookmarks';
import { spacing } from '../../utils/theme';
import { Divider, EmptyState, StateList } from '../common';
import { Sheet } from '../modals';
import { BookmarkRow } from './BookmarkRow';

export function BookmarksSheet({ isVisible, documents, onClose, onOpenLocation }) {
  const bookmarks = useBookmarks();

  function openLocation(location) {
    onClose();
    onOpenLocation(location);
  }

  function renderBookmark({ item: bookmark }) {
    const document = documents.find(({ id }) => id === bookmark.documentId);
    if (!document) return null;
    return <BookmarkRow bookmark={bookmark} document={document} onOpenLocation={openLocation} />;
  }

  return (
    <Sheet isVisible={isVisible} title="Bookmarks" isScrollable={false} onClose={onClose}>
      <StateList
        query={bookmarks}
        renderItem={renderBookmark}
        ItemSeparatorComponent={Separator}
        gap={0}
        errorTitle="Could not load your bookmarks"
        empty={
          <EmptyState
            icon="bookmark-outline"
            title="No bookmarks yet"
            message="Tap the bookmark in any document. It follows its rule into each new revision."
          />
        }
        style={bookmarks.data?.length > 0 && styles.fullWidthList}
        contentContainerStyle={styles.content}
      />
    </Sheet>
  );
}

function Separator() {
  return <Divider style={styles.divider} />;
}

const styles = StyleSheet.create({
  fullWidthList: { marginHorizontal: -spacing.lg },
  content: { padding: 0, paddingBottom: 0 },
  divider: { marginHorizontal: spacing.lg },
});
