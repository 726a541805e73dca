import { randomUUID } from 'node:crypto';

import { runSql } from '../support/database';

/** Creates a note as another device of `account` would. */
export async function postNote({ api }, document, fields) {
  const location = { documentId: document.id, revisionId: document.currentRevision.id, page: 1 };
  return (await api.post('/notes', { id: randomUUID(), ...location, ...fields })).data;
}

export async function patchNote({ api }, { id, page, updatedAt }, text) {
  return (await api.patch(`/notes/${id}`, { text, page, updatedAt })).data;
}

export async function readServerNotes({ api }) {
  return (await api.get('/notes')).data.notes.filter(({ deletedAt }) => deletedAt === null);
}

export async function readServerTexts(account) {
  return (await readServerNotes(account)).map(({ text }) => text).sort();
}

/** Copies the account's rows of the notes table, and returns the function that restores them. */
export function backUpNotes({ user }) {
  const rows = runSql(`COPY (SELECT * FROM notes WHERE user_id = '${user.id}') TO STDOUT`);
  return () => {
    runSql(`DELETE FROM notes WHERE user_id = '${user.id}';\nCOPY notes FROM STDIN;\n${rows}\\.\n`);
  };
}

/** Stores the notes "Note 1" to "Note <noteCount>" without a request each. */
export function insertNotes({ user }, document, noteCount) {
  runSql(`
    INSERT INTO notes (user_id, id, document_id, revision_id, page, text, created_at, updated_at, history)
    SELECT '${user.id}', gen_random_uuid(), '${document.id}', '${document.currentRevision.id}', 1,
      'Note ' || number, version, version, ARRAY[version]
    FROM generate_series(1, ${noteCount}) AS number,
      LATERAL (SELECT timestamptz '2025-01-01Z' + number * interval '1 second') AS versions (version)`);
}
