const OMISSION = { kind: 'paragraph', marker: '', text: '[…]' };

/** Returns the indexes of the paragraphs that lead in to block `blockIndex`, outermost first. */
function findLeadIns(blocks, blockIndex) {
  const indexes = [];
  // A block without a marker continues the paragraph that has its depth.
  let depth = blocks[blockIndex].depth + (blocks[blockIndex].marker ? 0 : 1);
  for (let index = blockIndex - 1; index >= 0; index -= 1) {
    const block = blocks[index];
    if (block.kind === 'heading' && block.depth === 0 && depth === 0) break;
    if (block.kind !== 'paragraph') continue;
    const isParent = Boolean(block.marker) && block.depth < depth;
    const isIntroduction = !block.marker && block.depth <= depth && block.text.endsWith(':');
    if (isParent || isIntroduction) indexes.unshift(index);
    if (isParent) depth = block.depth;
    else if (isIntroduction && block.depth === 0) break;
  }
  return indexes;
}

/** Returns the index after the last block that belongs to block `blockIndex`. */
export function findClauseEnd(blocks, blockIndex) {
  const { depth, marker, kind, text } = blocks[blockIndex];
  const opensList = !marker && kind === 'paragraph' && text.endsWith(':');
  const isInside = (block) =>
    block.depth > depth ||
    (block.depth === depth && (marker ? !block.marker : opensList && Boolean(block.marker)));
  let end = blockIndex + 1;
  while (end < blocks.length && isInside(blocks[end])) end += 1;
  return end;
}

/**
 * Returns a clause with its lead-ins and its sub-clauses, or without `blockIndex` the whole section.
 * `paragraph` is the path of its markers, such as "(b)(1)".
 */
export function getClause({ blocks }, blockIndex) {
  if (blockIndex === undefined) return { paragraph: '', blocks };

  const pathIndexes = [...findLeadIns(blocks, blockIndex), blockIndex];
  const leadIns = pathIndexes.slice(0, -1).flatMap((index, order) => {
    const nextIndex = pathIndexes[order + 1];
    const omission = { ...OMISSION, depth: blocks[nextIndex].depth };
    return nextIndex === index + 1 ? [blocks[index]] : [blocks[index], omission];
  });
  return {
    paragraph: pathIndexes.map((index) => blocks[index].marker).join(''),
    blocks: [...leadIns, ...blocks.slice(blockIndex, findClauseEnd(blocks, blockIndex))],
  };
}
