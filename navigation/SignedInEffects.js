import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useNoteSync } from '../hooks/useNoteSync';
import { useNotificationTaps, usePushRegistration } from '../hooks/usePush';
import { useReadingSync } from '../hooks/useReadingSync';

/** Runs the background work of a signed-in account. It mounts anew for each account. */
export function SignedInEffects() {
  useNoteSync();
  useReadingSync();
  useLiveUpdates();
  usePushRegistration();
  useNotificationTaps();
  return null;
}
