import { FlatList, StyleSheet, View } from 'react-native';

import { formatBookmarkTitle } from '../../utils/bookmarks';
import { layout, spacing } from '../../utils/theme';
import { Row } from '../cards';
import { Badge, Divider } from '../common';
import { RemoveBookmarkButton } from '../library';

const STATUS_BADGES = {
  changed: { label: 'Rule changed', tone: 'warning' },
  removed: { label: 'Not in this revision', tone: 'danger' },
};

/** A bookmark opens at its rule in this revision, or in its own revision if the rule is not here. */
function getDestination({ documentId, revisionId, page, section, location }) {
  if (location.page === null) return { documentId, revisionId, page };
  return { page: location.page, sectionKey: section?.key };
}

export function BookmarkList({ bookmarks, onOpenLocation }) {
  function renderBookmark({ item: bookmark }) {
    const { section, location } = bookmark;
    const pageLabel = location.page && `Page ${location.page}`;
    const badge = STATUS_BADGES[location.status];
    return (
      <View style={layout.row}>
        <Row
          title={formatBookmarkTitle(bookmark)}
          titleAccessory={badge && <Badge {...badge} />}
          subtitle={section && [pageLabel, section.title].filter(Boolean).join(' · ')}
          trailing={null}
          onPress={() => onOpenLocation(getDestination(bookmark))}
          style={styles.row}
        />
        <RemoveBookmarkButton bookmark={bookmark} />
      </View>
    );
  }

  return <FlatList data={bookmarks} renderItem={renderBookmark} ItemSeparatorComponent={Divider} />;
}

const styles = StyleSheet.create({
  row: { flex: 1, paddingHorizontal: spacing.xs },
});
