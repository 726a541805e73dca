import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPrintedRange, parsePageInput } from '../../utils/pageInput';
import { layout, spacing } from '../../utils/theme';
import { Button, Chip, ChipRow } from '../buttons';
import { Input } from '../inputs';
import { Sheet } from '../modals';

export function GoToPageSheet({ isVisible, onClose, revision, onSubmit }) {
  function submitPage(page) {
    onClose();
    onSubmit(page);
  }

  return (
    <Sheet isVisible={isVisible} title="Go to page" onClose={onClose}>
      <PageForm revision={revision} onSubmit={submitPage} />
    </Sheet>
  );
}

function PageForm({ revision, onSubmit }) {
  const [text, setText] = useState('');
  const [isPrinted, setIsPrinted] = useState(false);
  const [isRefused, setIsRefused] = useState(false);
  const printedRange = getPrintedRange(revision);
  const { first, last } = isPrinted ? printedRange : { first: 1, last: revision.pageCount };
  const page = parsePageInput(text, revision, isPrinted);

  function submitForm() {
    if (page) onSubmit(page);
    else setIsRefused(true);
  }

  return (
    <>
      {printedRange && (
        <ChipRow>
          <Chip label="This document" isSelected={!isPrinted} onPress={() => setIsPrinted(false)} />
          <Chip
            label="EASA’s printed page"
            isSelected={isPrinted}
            onPress={() => setIsPrinted(true)}
          />
        </ChipRow>
      )}
      <View style={styles.fieldRow}>
        <Input
          autoFocus
          label="Page number"
          placeholder={`${first} to ${last}`}
          inputMode="numeric"
          enterKeyHint="go"
          submitBehavior="submit"
          value={text}
          hint={isPrinted ? 'The number in the footer of EASA’s book.' : undefined}
          error={isRefused && !page ? `Enter a page from ${first} to ${last}.` : undefined}
          onChangeText={(nextText) => {
            setText(nextText);
            setIsRefused(false);
          }}
          onSubmitEditing={submitForm}
          containerStyle={layout.fill}
        />
        <Button label="Go" onPress={submitForm} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fieldRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
});
