import { isFutureDate, isPastDate } from './dates';

const CAPTION_PATTERN = /^(Table|Figure)\b/i;
const DOTTED_NUMBER_PATTERN = /\d\.\d/;

export const isCaption = ({ kind, text }) => kind === 'heading' && CAPTION_PATTERN.test(text);

/** An unnumbered paragraph that ends in a colon also leads in to the list at its own depth. */
function isEnclosedBy(block, parent) {
  if (parent.depth !== block.depth) return parent.depth < block.depth;
  return Boolean(block.marker) && !parent.marker && parent.text.endsWith(':');
}

/** Returns, for each block, the indexes of the paragraphs that enclose it, outermost first. */
function listLeadIns(blocks) {
  let openIndexes = [];
  let isInCaption = false;
  return blocks.map((block, index) => {
    if (block.kind === 'heading') isInCaption ||= isCaption(block);
    else if (block.marker || block.kind !== 'paragraph') isInCaption = false;
    const leadIns = openIndexes.filter((parent) => isEnclosedBy(block, blocks[parent]));

    if (block.kind === 'paragraph' && !isInCaption) {
      openIndexes = [...leadIns, index];
      return leadIns;
    }
    if (block.kind === 'heading' && !isInCaption) openIndexes = leadIns;
    // A table and its caption are centred on the page, so their depth says little.
    const hasOpenLeadIn = blocks[openIndexes.at(-1)]?.text.endsWith(':');
    return hasOpenLeadIn ? openIndexes : leadIns;
  });
}

/** Returns "(a)(1)" for the markers "(a)" and "1.", and "3.2" for "3." and "3.2". */
function formatMarkerPath(markers) {
  const names = markers
    .map((marker) => marker.replace(/^\(|[.)]+$/g, ''))
    .filter((name) => /\w/.test(name));
  const dottedIndex = names.findLastIndex((name) => DOTTED_NUMBER_PATTERN.test(name));
  return names
    .slice(Math.max(dottedIndex, 0))
    .map((name, index) => (index === 0 && dottedIndex >= 0 ? name : `(${name})`))
    .join('');
}

/**
 * Returns the clause that starts at `blockIndex`, or without one the whole section. It covers the
 * blocks from `start` up to `end`. `blocks` adds its lead-ins, and `paragraph` is such as "(b)(1)".
 */
export function getClause(section, blockIndex) {
  const blocks = section.blocks.map((block, index) => ({ ...block, index }));
  if (blockIndex === undefined) return { start: 0, end: blocks.length, paragraph: '', blocks };

  const leadInsByBlock = listLeadIns(blocks);
  const lastIndex = leadInsByBlock.findLastIndex((indexes) => indexes.includes(blockIndex));
  const end = Math.max(lastIndex, blockIndex) + 1;
  const leadIns = leadInsByBlock[blockIndex].map((index) => blocks[index]);
  return {
    start: blockIndex,
    end,
    paragraph: formatMarkerPath([...leadIns, blocks[blockIndex]].map(({ marker }) => marker)),
    blocks: [...leadIns, ...blocks.slice(blockIndex, end)],
  };
}

/** Returns the index of the block that is in force as `paragraph`, such as "(b)(1)", if any. */
export function findParagraph({ blocks }, paragraph) {
  const blockIndex = listLeadIns(blocks).findIndex((leadIns, index) => {
    const { marker, applicableFrom, applicableUntil } = blocks[index];
    const markers = [...leadIns.map((leadIn) => blocks[leadIn].marker), marker];
    const isInForce = !isFutureDate(applicableFrom) && !isPastDate(applicableUntil);
    return isInForce && formatMarkerPath(markers) === paragraph;
  });
  return blockIndex < 0 ? undefined : blockIndex;
}
