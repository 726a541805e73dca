import { useState } from 'react';

import { useDeleteAccount } from '../../hooks/useDeleteAccount';
import { useExportNotes, useNoteCount } from '../../hooks/useNotes';
import { formatCount } from '../../utils/text';
import { Button } from '../buttons';
import { Banner } from '../common';
import { Input } from '../inputs';
import { ConfirmDialog } from '../modals';

// Typing it keeps a double tap on the first step from confirming the second.
const CONFIRMATION_WORD = 'DELETE';

const STEPS = {
  consequences: {
    title: 'Delete your account?',
    message:
      'This deletes your notes, conversations, bookmarks, follows and this device’s downloads, and signs you out everywhere.',
    confirmLabel: 'Continue',
  },
  confirmation: {
    title: 'This cannot be undone',
    message: `Type ${CONFIRMATION_WORD} to delete your account and all its data.`,
    confirmLabel: 'Delete for good',
  },
};

export function DeleteAccountButton() {
  const deleteAccount = useDeleteAccount();
  const [isOpen, setIsOpen] = useState(false);
  const [step, setStep] = useState('consequences');
  const [typedWord, setTypedWord] = useState('');
  const isLastStep = step === 'confirmation';

  function openDialog() {
    deleteAccount.reset();
    setStep('consequences');
    setTypedWord('');
    setIsOpen(true);
  }

  // Both steps share one dialog, because iOS cannot present a modal while another one closes.
  return (
    <>
      <Button variant="dangerGhost" label="Delete account" onPress={openDialog} />
      <ConfirmDialog
        {...STEPS[step]}
        isDestructive
        isVisible={isOpen}
        isLoading={deleteAccount.isPending}
        isConfirmDisabled={isLastStep && typedWord.trim().toUpperCase() !== CONFIRMATION_WORD}
        error={deleteAccount.error}
        onConfirm={() => (isLastStep ? deleteAccount.mutate() : setStep('confirmation'))}
        // A request in flight cannot be cancelled, so the dialog stays open until it settles.
        onCancel={() => setIsOpen(deleteAccount.isPending)}
      >
        {isLastStep ? (
          <Input
            autoFocus
            label={`Type ${CONFIRMATION_WORD}`}
            autoCapitalize="characters"
            autoCorrect={false}
            value={typedWord}
            onChangeText={setTypedWord}
          />
        ) : (
          <ExportReminder />
        )}
      </ConfirmDialog>
    </>
  );
}

function ExportReminder() {
  const noteCount = useNoteCount();
  const exportNotes = useExportNotes();
  if (noteCount === 0) return null;
  return (
    <Banner
      icon="document-text-outline"
      title={`You have ${formatCount(noteCount, 'note')}`}
      message="An export keeps each with its rule and page."
      actionLabel="Export my notes"
      onAction={exportNotes}
    />
  );
}
