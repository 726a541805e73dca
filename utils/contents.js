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
