import { ScrollView, StyleSheet } from 'react-native';

import { Card, Row, RowGroup } from '../components/cards';
import { AppText, FlatBar, Screen, SectionHeading } from '../components/common';
import {
  AccountRow,
  DeleteAccountButton,
  FollowedDocumentsRow,
  NotificationsRow,
  OfflineDocumentsRow,
  ScopesRow,
  SignOutButton,
} from '../components/settings';
import { useExportNotes, useNoteCount } from '../hooks/useNotes';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { FULL_NOTICE_STATEMENTS } from '../utils/notice';
import { formatCount } from '../utils/text';
import { layout, spacing } from '../utils/theme';

export function SettingsScreen() {
  const { bottom } = useScreenInsets();
  const noteCount = useNoteCount();
  const exportNotes = useExportNotes();

  return (
    <Screen>
      <FlatBar title="Settings" />
      <ScrollView
        indicatorStyle="white"
        // Touches in a dialog pass through this view, which would spend the first on the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          layout.content,
          styles.content,
          { paddingBottom: bottom + spacing.lg },
        ]}
      >
        <RowGroup>
          <AccountRow />
          <ScopesRow />
        </RowGroup>
        <SectionHeading title="Revisions" />
        <RowGroup>
          <NotificationsRow />
          <FollowedDocumentsRow />
        </RowGroup>
        <SectionHeading title="Your data" />
        <RowGroup>
          <OfflineDocumentsRow />
          <Row
            icon="share-outline"
            title="Export notes"
            subtitle={
              noteCount > 0
                ? `${formatCount(noteCount, 'note')}, with rule and page`
                : 'No notes yet'
            }
            onPress={exportNotes}
          />
        </RowGroup>
        <Card>
          <AppText variant="bodyStrong" role="heading" aria-level={2}>
            Independence notice
          </AppText>
          {FULL_NOTICE_STATEMENTS.map(({ text }) => (
            <AppText key={text} variant="caption" color="textMuted">
              {text}
            </AppText>
          ))}
        </Card>
        <SignOutButton />
        <DeleteAccountButton />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
