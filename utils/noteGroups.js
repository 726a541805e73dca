const UNKNOWN_DOCUMENT_CODE = 'Document';

export function formatNoteLocation({ section, page }) {
  return section ? `${section.ref} · page\u00A0${page}` : `Page ${page}`;
}

/** Returns the Reader's params for a note. */
export function getNoteLocation({ documentId, revisionId, page, sectionId }) {
  return { documentId, revisionId, page, sectionId: sectionId ?? undefined };
}

/** Returns `[{ document, notes }]`, in the order of each document's first note. */
export function groupNotes(notes, documents = []) {
  const groups = new Map();
  for (const note of notes) {
    if (!groups.has(note.documentId)) {
      const document = documents.find(({ id }) => id === note.documentId) ?? {
        id: note.documentId,
        code: UNKNOWN_DOCUMENT_CODE,
      };
      groups.set(note.documentId, { document, notes: [] });
    }
    groups.get(note.documentId).notes.push(note);
  }
  return [...groups.values()];
}

/** Folds case, accents and the curly quotes that phone keyboards insert. */
function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .toLowerCase();
}

/** Keeps the notes that hold every word of `filter` in their text, rule, page or document code. */
export function filterGroups(groups, filter) {
  const words = foldText(filter).split(/\s+/).filter(Boolean);
  if (words.length === 0) return groups;

  const isMatch = (document, note) => {
    const fields = [note.text, note.serverContent?.text, note.section?.title];
    const searchedText = foldText([...fields, formatNoteLocation(note), document.code].join(' '));
    return words.every((word) => searchedText.includes(word));
  };
  return groups
    .map(({ document, notes }) => ({
      document,
      notes: notes.filter((note) => isMatch(document, note)),
    }))
    .filter(({ notes }) => notes.length > 0);
}
