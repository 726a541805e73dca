import { formatBlocks } from './blocks';

/** Returns "ORO.FTL.210(a)". An AMC's reference ends in its rule's paragraph, so it takes a comma. */
export function formatReference({ sectionRef, paragraph }) {
  if (!paragraph) return sectionRef;
  const isAdjacent = paragraph.startsWith('(') && !/^(AMC|GM)|\)$/.test(sectionRef);
  return isAdjacent ? sectionRef + paragraph : `${sectionRef}, point ${paragraph}`;
}

/** Returns the book, edition, Part, rule, paragraph and EASA's printed page on one line. */
function formatCitation(source) {
  const { bookTitle, revisionLabel, supersededBy, documentCode, bookPage } = source;
  return [
    bookTitle,
    `${revisionLabel} edition${supersededBy ? ' (superseded)' : ''}`,
    documentCode,
    formatReference(source),
    bookPage && `page ${bookPage}`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function formatQuote(source) {
  return `${formatBlocks(source.blocks)}\n\nSource: ${formatCitation(source)}`;
}
