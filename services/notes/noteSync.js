import {
  acknowledgeWrite,
  isSendable,
  markMissingOnServer,
  mergeServerNote,
  refuseWrite,
  rejectStaleWrite,
  startWrite,
} from './noteRecord';

/** `cursor` is opaque; `feedTime` is the `updatedAt`, in milliseconds, of the last note before it. */
const INITIAL_CHECKPOINT = { cursor: null, feedTime: 0 };

const TRANSITION_BY_OUTCOME = {
  stored: (record, { note }) => acknowledgeWrite(record, note),
  conflict: (record, { note }) => rejectStaleWrite(record, note),
  missing: (record) => markMissingOnServer(record),
  refused: (record, { reason }) => refuseWrite(record, reason),
};

async function pushNote(storage, api, id) {
  for (;;) {
    // The write is stored before it is sent, so that it is resent unchanged after a restart too.
    const record = await storage.updateRecord(id, (stored) =>
      isSendable(stored) ? startWrite(stored) : stored,
    );
    if (!record?.sent) return;
    const reply = await api.sendWrite(id, record.sent, record.server);
    await storage.updateRecord(id, (stored) => TRANSITION_BY_OUTCOME[reply.outcome](stored, reply));
  }
}

async function pushNotes(storage, api) {
  const sendableRecords = [...storage.records.values()].filter(isSendable);
  for (const { id } of sendableRecords) await pushNote(storage, api, id);
}

/** Merges every page of the feed after `checkpoint`. */
async function mergeFeed(storage, api, checkpoint) {
  let { cursor, feedTime } = checkpoint;
  let isFullSync = false;
  const receivedIds = new Set();
  for (let hasMore = true; hasMore;) {
    const page = await api.fetchFeedPage(cursor);
    if (page.isFullSync) {
      isFullSync = true;
      feedTime = INITIAL_CHECKPOINT.feedTime;
      receivedIds.clear();
    }
    await storage.updateRecords(
      page.notes.map(({ id }) => id),
      (records) =>
        page.notes.map((note, index) => [note.id, mergeServerNote(records[index], note)]),
    );
    for (const note of page.notes) {
      receivedIds.add(note.id);
      feedTime = Date.parse(note.updatedAt);
    }
    ({ cursor, hasMore } = page);
  }
  return { nextCheckpoint: { cursor, feedTime }, isFullSync, receivedIds };
}

async function pullNotes(storage, api, checkpoint) {
  const { nextCheckpoint, isFullSync, receivedIds } = await mergeFeed(storage, api, checkpoint);
  const absentRecords = [...storage.records.values()].filter(
    ({ id, server }) => server !== null && !receivedIds.has(id),
  );

  if (isFullSync) {
    await storage.updateRecords(
      absentRecords.map(({ id }) => id),
      (records) =>
        records.filter(Boolean).map((record) => [record.id, markMissingOnServer(record)]),
    );
  } else if (
    absentRecords.some(({ server }) => Date.parse(server.updatedAt) > checkpoint.feedTime)
  ) {
    // The feed lacks a write that the server acknowledged after the cursor: a restore undid it.
    return pullNotes(storage, api, INITIAL_CHECKPOINT);
  }
  // Stored last, so that an interrupted pull repeats and the checks above see all of its pages.
  await storage.writeCheckpoint(nextCheckpoint);
}

/**
 * Sends this device's changes and merges the server's. Rejects on a network or server failure,
 * after which it is safe to call again.
 *
 * @param {import('./noteStorage').NoteStorage} storage
 * @param {ReturnType<import('./noteApi').createNoteApi>} api
 */
export function syncNotes(storage, api) {
  return storage.runExclusiveSync(async () => {
    await pushNotes(storage, api);
    await pullNotes(storage, api, (await storage.readCheckpoint()) ?? INITIAL_CHECKPOINT);
    // A pull after a restore queues uploads.
    await pushNotes(storage, api);
  });
}
