import { StyleSheet } from 'react-native';

import { useLibraryStatus } from '../../hooks/useLibrary';
import { formatTime } from '../../utils/dates';
import { formatCheckDay } from '../../utils/library';
import { formatCount } from '../../utils/text';
import { spacing } from '../../utils/theme';
import { AppText, Banner } from '../common';

/** Warns that EASA has published editions that the library lacks. */
export function MissingEditionsBanner() {
  const failedBookCount = useLibraryStatus().data?.failedBookCount;
  if (!failedBookCount) return null;
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      title={`${formatCount(failedBookCount, 'new edition')} could not be loaded yet`}
      message="Readback will try again. Until then, some documents may be behind EASA’s website."
    />
  );
}

export function LastCheckCaption() {
  const lastCheckedAt = useLibraryStatus().data?.lastCheckedAt;
  if (!lastCheckedAt) return null;
  return (
    <AppText variant="caption" color="textMuted" style={styles.caption}>
      Checked for new editions {formatCheckDay(lastCheckedAt)} at {formatTime(lastCheckedAt)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: spacing.xs, textAlign: 'center' },
});
