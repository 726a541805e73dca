import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { colors, layout, spacing } from '../../utils/theme';
import { IconButton } from '../buttons';
import { AppText } from '../common';
import { DocumentNotes } from './DocumentNotes';

/** The notes of the open document, beside the page. Takes the props of `DocumentNotes`. */
export function NotesPanel({ onClose, ...notesProps }) {
  const { bottom } = useScreenInsets();
  const title = `Notes on ${notesProps.document.code}`;
  useAndroidBack(onClose);

  return (
    <View role="complementary" aria-label={title} style={[styles.panel, { paddingBottom: bottom }]}>
      <View style={styles.titleRow}>
        <AppText variant="heading" role="heading" aria-level={2} style={layout.fill}>
          {title}
        </AppText>
        <IconButton icon="close" label="Close notes" onPress={onClose} />
      </View>
      <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.body}>
        <DocumentNotes {...notesProps} />
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: colors.surface },
  titleRow: { ...layout.row, padding: spacing.xs, paddingLeft: spacing.lg },
  body: { flex: 1, paddingHorizontal: spacing.lg },
});
