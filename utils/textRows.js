import { listSubpartPaths } from './outline';

/**
 * One item of the text view. A section gives a `heading` row and a `block` row for each block.
 *
 * @typedef {object} TextRow
 * @property {number} index
 * @property {'heading' | 'block'} type
 * @property {import('../services/schema').SectionOut} section
 * @property {number} page Where the row starts.
 * @property {string[]} [titles] The subparts and chapters that start with this heading.
 * @property {import('../services/schema').LinkedBlock} [block]
 * @property {number} [blockIndex]
 */

/** Cuts a table at its page breaks, because one can run over more pages than a list item may hold. */
function splitTable(block) {
  const headerRows = block.rows.slice(0, block.headerRowCount);
  const starts = [0, ...block.pageBreaks];
  return starts
    .map((start, index) => ({
      ...block,
      page: block.page + index,
      pageBreaks: [],
      rows: [
        ...headerRows,
        ...block.rows.slice(Math.max(start, headerRows.length), starts[index + 1]),
      ],
    }))
    .filter(({ rows }) => rows.length > headerRows.length);
}

function splitBlock(block) {
  const parts = block.rows && block.pageBreaks.length > 0 ? splitTable(block) : [];
  return parts.length > 0 ? parts : [block];
}

/** Returns the titles of `path` from the first one that `previousPath` lacks. */
function findNewTitles(path, previousPath = []) {
  const firstNewIndex = path.findIndex((title, index) => title !== previousPath[index]);
  return firstNewIndex < 0 ? [] : path.slice(firstNewIndex);
}

/** @returns {TextRow[]} */
export function buildTextRows(sections) {
  const rows = [];
  const paths = listSubpartPaths(sections);
  sections.forEach((section, sectionIndex) => {
    const titles = findNewTitles(paths[sectionIndex], paths[sectionIndex - 1]);
    rows.push({ index: rows.length, type: 'heading', section, page: section.page, titles });
    section.blocks.forEach((wholeBlock, blockIndex) => {
      for (const block of splitBlock(wholeBlock)) {
        rows.push({
          index: rows.length,
          type: 'block',
          section,
          page: block.page,
          block,
          blockIndex,
        });
      }
    });
  });
  return rows;
}

export const getLastPage = ({ page, block }) => page + (block?.pageBreaks.length ?? 0);
