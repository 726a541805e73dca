import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useNoteSync } from '../hooks/useNoteSync';
import { useReadingSync } from '../hooks/useReadingSync';

/** Runs the background work of a signed-in account. It mounts anew for each account. */
export function SignedInEffects() {
  useNoteSync();
  useReadingSync();
  useLiveUpdates();
  return null;
}
