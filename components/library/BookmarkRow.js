import { StyleSheet, View } from 'react-native';

import { useContents } from '../../hooks/useContents';
import { formatBookmarkTitle, getBookmarkLocation, locateBookmark } from '../../utils/bookmarks';
import { layout, spacing } from '../../utils/theme';
import { Row } from '../cards';
import { AppText, Badge } from '../common';
import { RemoveBookmarkButton } from './RemoveBookmarkButton';

const STATUS_BADGES = {
  unknown: { label: 'From earlier revision', tone: 'future' },
  unchanged: { label: 'Rule unchanged', tone: 'neutral' },
  changed: { label: 'Rule changed', tone: 'warning' },
  removed: { label: 'Rule removed', tone: 'danger' },
};

/** Returns where a bookmark stands in the current revision; `unknown` until its contents load. */
function useCurrentLocation(bookmark, revisionId) {
  const isEarlier = bookmark.revisionId !== revisionId;
  const { data: contents } = useContents(isEarlier ? revisionId : undefined);
  if (isEarlier && !(contents && bookmark.section)) return { status: 'unknown', page: null };
  return locateBookmark(bookmark, revisionId, contents);
}

function describeLocation(bookmark, { status, page }, revisionLabel) {
  if (status === 'removed') return `not in ${revisionLabel}`;
  if (status === 'unchanged' || status === 'changed') return `now on page\u00A0${page}`;
  return `page\u00A0${bookmark.page}`;
}

export function BookmarkRow({ bookmark, document, onOpenLocation }) {
  const { documentId, revisionId, page, section } = bookmark;
  const location = useCurrentLocation(bookmark, document.currentRevision.id);
  const badge = STATUS_BADGES[location.status];

  // A removed rule can be read only in the bookmark's own revision.
  const destination =
    location.status === 'removed'
      ? { documentId, revisionId, page }
      : getBookmarkLocation(bookmark, document);

  return (
    <View style={layout.row}>
      <Row
        title={formatBookmarkTitle(bookmark)}
        titleAccessory={badge && <Badge {...badge} />}
        trailing={null}
        onPress={() => onOpenLocation(destination)}
        style={styles.row}
      >
        {Boolean(section?.title) && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {section.title}
          </AppText>
        )}
        <AppText variant="caption" color="textMuted">
          {document.code} · {describeLocation(bookmark, location, document.currentRevision.label)}
        </AppText>
      </Row>
      <RemoveBookmarkButton bookmark={bookmark} style={styles.remove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, paddingLeft: spacing.lg, paddingRight: 0 },
  remove: { marginRight: spacing.xs },
});
