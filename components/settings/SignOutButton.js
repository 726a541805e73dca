import { useState } from 'react';

import { useIsOnline } from '../../hooks/useConnectivity';
import { useExportNotes, useUnsentNoteCount } from '../../hooks/useNotes';
import { useSessionStore } from '../../stores/sessionStore';
import { formatCount } from '../../utils/text';
import { Button } from '../buttons';
import { Banner } from '../common';
import { ConfirmDialog } from '../modals';

export function SignOutButton() {
  const isOnline = useIsOnline();
  const signOut = useSessionStore((state) => state.signOut);
  const unsentNoteCount = useUnsentNoteCount();
  const exportNotes = useExportNotes();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button variant="secondary" label="Sign out" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Sign out of this device?"
        message={
          isOnline
            ? 'To sign in again, you need a new code by e-mail.'
            : 'You are offline. You cannot sign in again, or open a download, until you are connected.'
        }
        confirmLabel={unsentNoteCount > 0 ? 'Sign out anyway' : 'Yes, sign out'}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      >
        {unsentNoteCount > 0 && (
          <Banner
            tone="warning"
            icon="cloud-upload-outline"
            title={`${formatCount(unsentNoteCount, 'note is', 'notes are')} not synced yet`}
            message="Unsent notes stay on this device only, and are sent when you sign in here again."
            actionLabel="Export my notes"
            onAction={exportNotes}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
