import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../utils/theme';
import { ErrorState } from '../common';

const FAILURE_MESSAGES = {
  offline: 'It is not on this device yet. Connect once to download it.',
  download: 'The download did not finish. Check your connection and your free storage.',
  damaged: 'The copy on this device cannot be read. Retry to download it again.',
  missing: 'The library has no such document.',
};

export function CenteredPanel({ children }) {
  return (
    <ScrollView contentContainerStyle={styles.scrollContent}>
      <View style={styles.panel}>{children}</View>
    </ScrollView>
  );
}

export function DocumentUnavailable({ failure, onRetry, children }) {
  return (
    <CenteredPanel>
      <ErrorState
        title="Document unavailable"
        message={FAILURE_MESSAGES[failure]}
        onRetry={onRetry}
      />
      {children}
    </CenteredPanel>
  );
}

const styles = StyleSheet.create({
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  panel: { width: '100%', maxWidth: sizes.dialogWidth, gap: spacing.sm },
});
