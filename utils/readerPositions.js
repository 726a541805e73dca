import { findParagraph } from './clauses';
import { findSectionAtPage } from './contents';
import { getRowText } from './plainMatching';
import { getLastPage } from './textRows';

const EXCERPT_LENGTH = 160;

/**
 * One point of a revision, as both views need it.
 *
 * @typedef {object} Position
 * @property {number} page
 * @property {number} rowIndex The row of the text view.
 * @property {import('../services/schema').SectionOut | null} section
 * @property {string} [excerpt] The text at this point, by which the portal finds it on the page.
 */

/** The excerpt ends with its page or its table cell, where the PDF's text goes on differently. */
function extractExcerpt(row, textIndex) {
  const pageEnd = row.block?.pageBreaks.find((offset) => offset > textIndex) ?? Infinity;
  const text = getRowText(row).slice(textIndex, Math.min(textIndex + EXCERPT_LENGTH, pageEnd));
  return text.split(/ \| |\n/)[0];
}

/** @returns {Position} */
export function getRowPosition({ rows }, rowIndex, page = rows[rowIndex].page, textIndex = 0) {
  const row = rows[rowIndex];
  return { page, rowIndex, section: row.section, excerpt: extractExcerpt(row, textIndex) };
}

/** Returns the top of a page. A page outside the revision gives the nearest one. */
export function getPagePosition({ revision, sections, rows }, requestedPage) {
  const page = Math.min(Math.max(Math.trunc(requestedPage) || 1, 1), revision.pageCount);
  const rowIndex = rows.findIndex((row) => getLastPage(row) >= page);
  return {
    page,
    rowIndex: rowIndex < 0 ? rows.length - 1 : rowIndex,
    section: findSectionAtPage(sections, page),
  };
}

function findSection(sections, { sectionId, sectionKey, sectionRef, page }) {
  const sectionsWithRef = sections.filter((section) => section.sectionRef === sectionRef);
  return (
    sections.find((section) => section.id === sectionId) ??
    sections.find((section) => section.sectionKey === sectionKey) ??
    sectionsWithRef.findLast((section) => section.page <= page) ??
    sectionsWithRef[0]
  );
}

/**
 * Resolves a location, such as the Reader's params, whose fields are all optional. The page wins
 * over a section that does not stand on it. Returns null if it names nothing in this revision.
 *
 * @returns {Position | null}
 */
export function resolveLocation(content, location) {
  const { page, paragraph } = location;
  const section = findSection(content.sections, location);
  const blockIndex = section && paragraph ? findParagraph(section, paragraph) : location.blockIndex;
  const isOnPage = (row) => !page || (row.page <= page && page <= getLastPage(row));
  const findRowIndex = (isMatch) =>
    content.rows.findIndex((row) => row.section === section && isOnPage(row) && isMatch(row));

  const rowIndex = [
    findRowIndex((row) => row.blockIndex === blockIndex),
    findRowIndex(() => true),
  ].find((index) => index >= 0);
  if (rowIndex !== undefined) return getRowPosition(content, rowIndex, page || undefined);
  return page ? getPagePosition(content, page) : null;
}

/** Returns what the server and the next visit need to know of a position. */
export function toView({ revision, rows }, { page, rowIndex, section }) {
  const row = rows[rowIndex];
  return {
    documentId: revision.documentId,
    revisionId: revision.id,
    page,
    sectionId: section?.id,
    sectionKey: section?.sectionKey,
    sectionRef: section?.sectionRef,
    blockIndex: row?.section === section ? row.blockIndex : undefined,
  };
}

/** Pages and blocks move between revisions, so a view of another revision gives only its rule. */
export function resolveView(content, view) {
  const { sectionKey, sectionRef } = view;
  const isSameRevision = view.revisionId === content.revision.id;
  return resolveLocation(content, isSameRevision ? view : { sectionKey, sectionRef });
}
