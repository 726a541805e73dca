/** The label and the badge tone of each change type, in the order in which counts are listed. */
export const CHANGE_TYPES = {
  added: { label: 'Added', tone: 'success' },
  changed: { label: 'Changed', tone: 'warning' },
  removed: { label: 'Removed', tone: 'danger' },
};

export const countChanges = ({ addedCount, changedCount, removedCount }) =>
  addedCount + changedCount + removedCount;

export const formatRevisionSpan = ({ previousRevision, revision }) =>
  `${previousRevision.label} to ${revision.label}`;

export const getChangesFileName = ({ documentCode, revision }) =>
  `${`${documentCode} changes ${revision.label}`.replace(/[^A-Za-z0-9]+/g, '-')}.csv`;

/** Cuts a diff at its line breaks, and returns the segments of each paragraph. */
export function splitDiffParagraphs(segments) {
  const paragraphs = [[]];
  for (const { type, text } of segments) {
    text.split('\n').forEach((line, index) => {
      if (index > 0) paragraphs.push([]);
      if (line) paragraphs.at(-1).push({ type, text: line });
    });
  }
  return paragraphs.filter((paragraph) => paragraph.some(({ text }) => text.trim()));
}

/** Returns a paragraph for a screen reader, which announces neither colour nor a strike-through. */
export function describeDiff(segments) {
  return segments
    .map(({ type, text }) =>
      type === 'equal' ? text : ` [${CHANGE_TYPES[type].label}: ${text.trim()}] `,
    )
    .join('')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Splits "SUBPART FC: FLIGHT CREW" into the name "Subpart FC" and the subject "FLIGHT CREW". */
export function splitSubpartTitle(title) {
  const match = /^(subpart|section|chapter|part)\s+([\w.]+)\s*[:–—-]?\s*(.*)$/i.exec(title);
  if (!match) return { name: title, subject: '' };
  const [, kind, code, subject] = match;
  return { name: `${kind[0].toUpperCase()}${kind.slice(1).toLowerCase()} ${code}`, subject };
}
