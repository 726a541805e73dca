import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { MAX_NOTE_LENGTH } from '../../utils/noteText';
import { countCharacters, formatNumber } from '../../utils/text';
import { colors, layout, spacing } from '../../utils/theme';
import { Button, TextLink } from '../buttons';
import { AppText } from '../common';
import { FieldError, Input } from '../inputs';
import { ConfirmDialog } from '../modals';
import { SectionPicker } from './SectionPicker';

const COUNTER_THRESHOLD = MAX_NOTE_LENGTH * 0.9;

function describeDraft({ editedNoteId, isResumed, base }, revision) {
  const revisionSuffix = base.revisionId === revision.id ? '' : ` · ${base.revision.label}`;
  if (editedNoteId) return `Editing note${revisionSuffix}`;
  return isResumed || revisionSuffix ? `Unsaved draft${revisionSuffix}` : null;
}

/** @param {{ editor: ReturnType<import('../../hooks/useNoteEditor').useNoteEditor> }} props */
export function NoteForm({ editor, revision }) {
  const { control } = editor.form;
  const text = useController({ control, name: 'text' });
  const page = useController({ control, name: 'page' });
  const { isLargeText } = useWindowLayout();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const draftTitle = describeDraft(editor, revision);
  const length = countCharacters(text.field.value);

  const getInputProps = ({ field }) => ({
    ref: field.ref,
    value: field.value,
    onBlur: field.onBlur,
    onChangeText(value) {
      field.onChange(value);
      editor.handleChange();
    },
  });

  function discardDraft() {
    setIsDiscarding(false);
    editor.closeDraft();
  }

  return (
    <View style={styles.form}>
      {draftTitle && (
        <View style={layout.row}>
          <AppText variant="captionStrong" color="textSecondary" style={layout.fill}>
            {draftTitle}
          </AppText>
          <TextLink
            label={editor.editedNoteId ? 'Cancel' : 'Discard'}
            onPress={() => (editor.hasChanges() ? setIsDiscarding(true) : discardDraft())}
          />
        </View>
      )}
      <Input
        multiline
        label="Note"
        placeholder="Write a note"
        error={text.fieldState.error?.message}
        style={styles.text}
        {...getInputProps(text)}
      />
      {length >= COUNTER_THRESHOLD && (
        <AppText
          variant="caption"
          color={length > MAX_NOTE_LENGTH ? 'danger' : 'warning'}
          style={styles.counter}
        >
          {formatNumber(length)} / {formatNumber(MAX_NOTE_LENGTH)}
        </AppText>
      )}
      <SectionPicker
        sections={editor.pageSections}
        selectedId={editor.sectionId}
        // The sync compares text and page, so it would drop an edit of the section alone.
        isReadOnly={editor.editedNoteId !== null}
        onPick={editor.pickSection}
      />
      <View style={styles.controls}>
        <Input
          label="Page"
          prefix="Page"
          inputMode="numeric"
          selectTextOnFocus
          aria-invalid={page.fieldState.invalid}
          fieldStyle={page.fieldState.invalid && styles.invalidField}
          onSubmitEditing={editor.submit}
          containerStyle={isLargeText ? styles.widePageField : styles.pageField}
          {...getInputProps(page)}
        />
        <Button
          label={editor.editedNoteId ? 'Save note' : 'Add note'}
          onPress={editor.submit}
          style={styles.submit}
        />
      </View>
      {page.fieldState.error && <FieldError message={page.fieldState.error.message} />}
      <ConfirmDialog
        isDestructive
        isVisible={isDiscarding}
        title="Discard what you typed?"
        confirmLabel="Discard"
        cancelLabel="Keep writing"
        onConfirm={discardDraft}
        onCancel={() => setIsDiscarding(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingTop: spacing.xs },
  text: { minHeight: 92, maxHeight: 180 },
  counter: { marginTop: -spacing.sm, textAlign: 'right' },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // The page's error stands below the row, since its field is too narrow for it.
  invalidField: { borderColor: colors.danger },
  pageField: { width: 116 },
  widePageField: { width: '100%' },
  submit: { flexGrow: 1 },
});
