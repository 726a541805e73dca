import { formatDate } from './dates';

function formatVersion({ section, page, revision, editedAt, text }, remark) {
  const rule = section && [section.ref, section.title].filter(Boolean).join(' ');
  const details = [`Page ${page}`, revision.label, `written ${formatDate(editedAt)}`, remark];
  return [rule, details.filter(Boolean).join(', '), text].filter(Boolean).join('\n');
}

/** A conflict exports both of its texts. */
function formatNote(note) {
  return [
    !note.isDeleted && formatVersion(note),
    note.serverContent?.text && formatVersion(note.serverContent, 'version from another device'),
  ].filter(Boolean);
}

function formatGroup({ document, notes }) {
  const heading = [document.code, document.title].filter(Boolean).join(': ');
  const notesByPage = [...notes].sort(
    (first, second) => first.page - second.page || first.createdTime - second.createdTime,
  );
  return [`${heading}\n${'='.repeat(heading.length)}`, ...notesByPage.flatMap(formatNote)].join(
    '\n\n',
  );
}

/** Formats the result of `groupNotes` as plain text, in which no note can act as markup or a formula. */
export function formatNoteExport(groups) {
  const groupsByCode = [...groups].sort((first, second) =>
    first.document.code.localeCompare(second.document.code),
  );
  return `${groupsByCode.map(formatGroup).join('\n\n\n')}\n`;
}
