/** @typedef {import('../services/schema').SectionAnchor} SectionAnchor */

/**
 * Returns the first section that starts on `page`, otherwise the one that continues onto it.
 * The server applies the same rule to a note that is written without a `sectionId`.
 */
export function findSectionAtPage(contents, page) {
  return (
    contents.find((section) => section.page === page) ??
    contents.findLast((section) => section.page < page) ??
    null
  );
}

/**
 * Returns the sections on `page` in reading order. A section without `blocks` has no known last
 * page, so it counts as continuing up to the start of the next one.
 */
export function listSectionsOnPage(sections, page) {
  const starting = sections.filter((section) => section.page === page);
  const previous = sections.findLast((section) => section.page < page);
  const reachesPage =
    previous?.blocks?.some((block) => block.page + block.pageBreaks.length >= page) ?? true;
  return previous && (reachesPage || starting.length === 0) ? [previous, ...starting] : starting;
}

/** @returns {SectionAnchor} */
export function toAnchor({ sectionKey, sectionRef, sectionTitle, contentHash }) {
  return { key: sectionKey, ref: sectionRef, title: sectionTitle, contentHash };
}

/**
 * Finds the section of a note or bookmark in the contents of another revision.
 *
 * @param {SectionAnchor} anchor
 * @returns {{ status: 'unchanged' | 'changed' | 'removed', section: object | null }}
 */
export function locateAnchor(contents, anchor) {
  const section = contents.find(({ sectionKey }) => sectionKey === anchor.key);
  if (!section) return { status: 'removed', section: null };
  return { status: section.contentHash === anchor.contentHash ? 'unchanged' : 'changed', section };
}
