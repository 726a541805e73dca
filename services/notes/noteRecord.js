/**
 * What a device stores about one note, and the pure transitions between its states.
 * A transition returns the next record, or null when nothing is left to store.
 *
 * @typedef {import('../schema').NoteOut} ServerNote
 *
 * @typedef {object} NoteContent
 * @property {string} documentId
 * @property {string} revisionId
 * @property {Partial<import('../schema').NoteRevision>} revision
 * @property {string | null} sectionId
 * @property {import('../schema').SectionAnchor | null} section
 * @property {number} page
 * @property {string} text
 * @property {boolean} isDeleted
 * @property {string} editedAt For display only: no sync decision reads a device's clock.
 *
 * @typedef {object} NoteRecord
 * @property {string} id
 * @property {string} createdAt
 * @property {ServerNote | null} server The latest known server version, and the base of a write.
 * @property {NoteContent | null} local Content that the server has not acknowledged.
 * @property {NoteContent | null} sent A write without a reply. It is resent unchanged before `local`.
 * @property {boolean} hasConflict `local` and `server` diverged, and the user must choose.
 * @property {string | null} refusal The server's reason for permanently refusing `local`.
 */

const NO_LOCAL_CHANGE = { local: null, sent: null, hasConflict: false, refusal: null };

/** @param {ServerNote} note @returns {NoteContent} */
export function toContent(note) {
  return {
    documentId: note.documentId,
    revisionId: note.revisionId,
    revision: note.revision,
    sectionId: note.sectionId,
    section: note.section,
    page: note.page,
    text: note.text,
    isDeleted: note.deletedAt !== null,
    editedAt: note.updatedAt,
  };
}

/** @param {NoteRecord} record @returns {NoteContent} */
export function getContent(record) {
  return record.local ?? toContent(record.server);
}

export function isSameContent(first, second) {
  if (first.isDeleted || second.isDeleted) return first.isDeleted === second.isDeleted;
  return first.text === second.text && first.page === second.page;
}

export function isSendable(record) {
  return record.local !== null && !record.hasConflict && record.refusal === null;
}

export function createRecord(id, content) {
  return { id, createdAt: content.editedAt, server: null, ...NO_LOCAL_CHANGE, local: content };
}

export function discardLocalChange(record) {
  return record.server && { ...record, ...NO_LOCAL_CHANGE };
}

export function setLocalChange(record, content) {
  const matchesServer = record.server
    ? isSameContent(content, toContent(record.server))
    : content.isDeleted;
  // An unanswered write may have been committed, so reverting it takes another write.
  if (matchesServer && record.sent === null) return discardLocalChange(record);
  return { ...record, local: content, refusal: null };
}

/** Applies a change that the user made on top of content that has since been replaced. */
export function setDivergedChange(record, content) {
  const next = setLocalChange(record, content);
  return { ...next, hasConflict: next.local !== null };
}

export function startWrite(record) {
  return { ...record, sent: record.sent ?? record.local };
}

export function acknowledgeWrite(record, serverNote) {
  const hasLaterEdit = !isSameContent(record.local, record.sent);
  return { ...record, server: serverNote, sent: null, local: hasLaterEdit ? record.local : null };
}

export function refuseWrite(record, reason) {
  const next = { ...record, sent: null };
  const hasLaterEdit = !isSameContent(record.local, record.sent);
  return hasLaterEdit ? setLocalChange(next, record.local) : { ...next, refusal: reason };
}

/** Applies a 409 reply. */
export function rejectStaleWrite(record, serverNote) {
  const next = mergeServerNote(record, serverNote);
  // A 409 that names the write's own base would otherwise be retried without end.
  return next === record ? { ...record, sent: null, hasConflict: true } : next;
}

/** Queues the upload of a note that the server lost in a database restore. */
export function markMissingOnServer(record) {
  const content = getContent(record);
  if (content.isDeleted) return null;
  return { ...record, ...NO_LOCAL_CHANGE, server: null, local: content };
}

const descendsFrom = (note, ancestor) => note.history.includes(ancestor.updatedAt);

/**
 * Merges a server version that arrived in the feed or in a 409 reply.
 *
 * @param {NoteRecord | null} record
 * @param {ServerNote} incoming
 */
export function mergeServerNote(record, incoming) {
  const incomingContent = toContent(incoming);
  if (record === null) {
    if (incomingContent.isDeleted) return null;
    return { id: incoming.id, createdAt: incoming.createdAt, server: incoming, ...NO_LOCAL_CHANGE };
  }

  const { server: base, local, sent } = record;
  if (base?.updatedAt === incoming.updatedAt) return record;
  if (sent && isSameContent(sent, incomingContent)) return acknowledgeWrite(record, incoming);

  const content = getContent(record);
  const isFastForward = local === null && descendsFrom(incoming, base);
  if (isFastForward || isSameContent(content, incomingContent)) {
    return { ...record, ...NO_LOCAL_CHANGE, server: incoming };
  }

  // A restore returns a note to one of its earlier versions, which this device's content supersedes.
  const isSuperseded =
    base !== null &&
    (descendsFrom(base, incoming) || isSameContent(toContent(base), incomingContent));
  return {
    ...record,
    ...NO_LOCAL_CHANGE,
    server: incoming,
    local: content,
    hasConflict: record.hasConflict || !isSuperseded,
  };
}
