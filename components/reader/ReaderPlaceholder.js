import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, layout, radii, spacing } from '../../utils/theme';
import { Button } from '../buttons';
import { AppText, FlatBar, IconDisc } from '../common';
import { CenteredPanel, DocumentUnavailable } from './DocumentUnavailable';

/** The Reader before its revision can show: the download's progress, or why it failed. */
export function ReaderPlaceholder({
  document,
  progress,
  failure,
  otherStoredRevision,
  retry,
  params,
}) {
  const navigation = useNavigation();

  function openStoredRevision() {
    const { documentId, sectionKey, sectionRef } = params;
    navigation.replaceParams({
      documentId,
      revisionId: otherStoredRevision.id,
      sectionKey,
      sectionRef,
    });
  }

  const storedRevisionButton = document && otherStoredRevision && (
    <Button
      variant="ghost"
      label={`Open the downloaded ${otherStoredRevision.label} revision`}
      onPress={openStoredRevision}
    />
  );

  return (
    <>
      <FlatBar title={document?.code ?? 'Document'} subtitle={document?.title} />
      {failure ? (
        <DocumentUnavailable failure={failure} onRetry={retry}>
          {storedRevisionButton}
        </DocumentUnavailable>
      ) : (
        <CenteredPanel>
          {progress === undefined ? (
            <ActivityIndicator aria-label="Opening the document" color={colors.accent} />
          ) : (
            <DownloadProgress code={document?.code} progress={progress}>
              {storedRevisionButton}
            </DownloadProgress>
          )}
        </CenteredPanel>
      )}
    </>
  );
}

function DownloadProgress({ code, progress, children }) {
  const percent = Math.floor(progress * 100);
  return (
    <View style={styles.download}>
      <IconDisc icon="cloud-download-outline" size={64} />
      <AppText variant="heading" style={styles.text}>
        Downloading {code}
      </AppText>
      <View style={[layout.row, styles.progressRow]}>
        <View
          accessible
          role="progressbar"
          aria-label="Download"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
        <AppText variant="reference" color="textSecondary">
          {`${percent}%`.padStart(3, '\u00a0')}
        </AppText>
      </View>
      <AppText variant="caption" color="textMuted" style={styles.text}>
        It will then open without a connection.
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  download: { alignItems: 'center', gap: spacing.md },
  text: { textAlign: 'center' },
  progressRow: { width: '80%' },
  track: {
    flex: 1,
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
});
