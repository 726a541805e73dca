import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useNoteSync } from '../hooks/useNoteSync';

/** Runs the background work of a signed-in account. It mounts anew for each account. */
export function SignedInEffects() {
  useNoteSync();
  useLiveUpdates();
  return null;
}
