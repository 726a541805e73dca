import { create } from 'zustand';

import { isOnline } from '../services/connectivity';
import { httpClient } from '../services/httpClient';
import { keyValueStore } from '../services/notes/keyValueStore';
import { createNoteApi } from '../services/notes/noteApi';
import { listNotes } from '../services/notes/noteList';
import { NoteStorage } from '../services/notes/noteStorage';
import { syncNotes } from '../services/notes/noteSync';
import { createSyncScheduler } from '../services/notes/syncScheduler';

const SIGNED_OUT_STATE = {
  storage: null,
  requestSync: async () => {},
  records: new Map(),
  drafts: new Map(),
  notes: [],
  /** Whether the device's own notes have been read. */
  isLoaded: false,
  /** Whether this device has ever completed a sync of the account. */
  hasSynced: false,
  syncError: null,
};

export const useNoteStore = create(() => SIGNED_OUT_STATE);

function publishNotes({ records, drafts }) {
  useNoteStore.setState((state) => ({
    records,
    drafts,
    notes: records === state.records ? state.notes : listNotes(records),
  }));
}

/**
 * Loads and starts to sync an account's notes, and returns the function that stops it.
 * Only a sign-out erases synced notes: a restore ends sessions too, and needs the device's copies.
 */
export function startNoteSync(accountId, token) {
  const storage = new NoteStorage({ keyValueStore, accountId, onChange: publishNotes });
  const api = createNoteApi(httpClient, token);
  const isCurrent = () => useNoteStore.getState().storage === storage;
  const setState = (fields) => isCurrent() && useNoteStore.setState(fields);

  async function loadAndSync() {
    if (!useNoteStore.getState().isLoaded) {
      await storage.open();
      setState({ isLoaded: true, hasSynced: (await storage.readCheckpoint()) !== null });
    }
    if (!isOnline()) return;
    await syncNotes(storage, api);
    setState({ hasSynced: true });
  }

  const { requestSync, stop } = createSyncScheduler(loadAndSync, (syncError) =>
    setState({ syncError }),
  );
  useNoteStore.setState({ ...SIGNED_OUT_STATE, storage, requestSync });
  requestSync();

  return ({ isSignOut }) => {
    stop();
    storage.close();
    // A failure leaves the notes under the account's keys, as after an expired session.
    if (isSignOut) storage.eraseSynced().catch(() => {});
    setState(SIGNED_OUT_STATE);
  };
}
