import { StyleSheet, View } from 'react-native';

import { useDownloadState } from '../../hooks/useDownloads';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { formatMonth } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { spacing } from '../../utils/theme';
import { Touchable } from '../buttons';
import { AppText, Badge } from '../common';
import { DownloadButton } from './DownloadButton';
import { FollowButton } from './FollowButton';

const OFFLINE_LABELS = {
  downloaded: { text: 'Available offline', color: 'success' },
  outdated: { text: 'Older revision offline', color: 'warning' },
};

export function DocumentRow({ document, onOpen }) {
  const { isLargeText } = useWindowLayout();
  const offlineLabel = OFFLINE_LABELS[useDownloadState(document).status];
  const { code, title, pageCount, isUpdated, currentRevision } = document;

  return (
    <View style={styles.row}>
      <Touchable onPress={() => onOpen(document)} style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" style={styles.code}>
            {code}
          </AppText>
          {isUpdated && <Badge label="Updated" />}
        </View>
        <AppText variant="caption" color="textSecondary">
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatMonth(currentRevision.publishedAt)}
          {' · '}
          <AppText variant="caption" color={offlineLabel?.color ?? 'textMuted'}>
            {offlineLabel?.text ?? formatCount(pageCount, 'page')}
          </AppText>
        </AppText>
      </Touchable>
      <View style={!isLargeText && styles.sideBySide}>
        <FollowButton document={document} />
        <DownloadButton document={document} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  text: { flex: 1, gap: 2, paddingLeft: spacing.lg, paddingVertical: spacing.md },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  code: { maxWidth: '100%' },
  sideBySide: { flexDirection: 'row' },
});
