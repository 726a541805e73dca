import { formatDate, isFutureDate, isPastDate } from './dates';

const INDENT = '  ';
export const OMISSION_MARK = '[…]';

/** Returns the dated label of text that is not in force today or will end, or else null. */
export function getApplicability({ applicableFrom, applicableUntil }) {
  if (isFutureDate(applicableFrom)) {
    return { state: 'future', label: `Applies from ${formatDate(applicableFrom)}` };
  }
  if (isPastDate(applicableUntil)) {
    return { state: 'expired', label: `Applied until ${formatDate(applicableUntil)}` };
  }
  if (applicableUntil) {
    return { state: 'current', label: `Applies until ${formatDate(applicableUntil)}` };
  }
  return null;
}

export const getBaseDepth = (blocks) => Math.min(...blocks.map((block) => block.depth));

/** Returns whether a quote leaves out text between two of its blocks. */
export const hasOmission = (previousBlock, block) => block.index > previousBlock?.index + 1;

function formatBlockContent(block) {
  if (block.kind === 'table') return block.rows.map((row) => row.join(' | ')).join('\n');
  if (block.kind === 'figure') return '[Figure or formula: see the PDF]';
  return [block.marker, block.text].filter(Boolean).join(' ');
}

/** Returns blocks as plain text, with their markers, indentation and applicability dates. */
export function formatBlocks(blocks) {
  const baseDepth = getBaseDepth(blocks);
  return blocks
    .flatMap((block, position) => {
      const applicability = block.kind !== 'applicability' && getApplicability(block);
      const suffix = applicability ? ` [${applicability.label}]` : '';
      const indent = block.kind === 'table' ? '' : INDENT.repeat(block.depth - baseDepth);
      const line = indent + formatBlockContent(block) + suffix;
      return hasOmission(blocks[position - 1], block) ? [indent + OMISSION_MARK, line] : [line];
    })
    .join('\n');
}
