import { isCaption } from './clauses';
import { getHeadingText, keepAlphanumerics } from './plainMatching';

const DIVISION_PATTERN = /^(SUBPART|SECTION|CHAPTER|PART|TITLE|ANNEX)\b/i;

const isRule = ({ sectionKind }) => sectionKind === 'rule' || sectionKind === 'cs';

/** An AMC or GM that repeats its rule's title names its own subject in its first subheading. */
export function getSubject(section) {
  const {
    path,
    sectionTitle,
    blocks: [firstBlock],
  } = section;
  if (isRule(section)) return '';
  const isTitleRepeated = path.some((title) =>
    keepAlphanumerics(title).endsWith(keepAlphanumerics(sectionTitle)),
  );
  const hasSubject = isTitleRepeated && firstBlock?.kind === 'heading' && !isCaption(firstBlock);
  return hasSubject ? firstBlock.text : '';
}

/** Returns each section's subparts and chapters: its `path` without the rule that it stands under. */
export function listSubpartPaths(sections) {
  const refs = new Set(sections.map(({ sectionRef }) => keepAlphanumerics(sectionRef)));
  const startsWithRef = (words) =>
    words.some((_, index) => refs.has(keepAlphanumerics(words.slice(0, index + 1).join(''))));
  const titles = new Set(sections.flatMap(({ path }) => path));
  const ruleTitles = new Set(
    [...titles].filter((title) => !DIVISION_PATTERN.test(title) && startsWithRef(title.split(' '))),
  );

  return sections.map(({ path }) => {
    const ruleIndex = path.findIndex((title) => ruleTitles.has(title));
    return ruleIndex < 0 ? path : path.slice(0, ruleIndex);
  });
}

/** Returns the subparts, each with its `entries`: a `section` and the `children` printed below it. */
export function buildOutline(sections) {
  const groups = [];
  listSubpartPaths(sections).forEach((path, index) => {
    const section = sections[index];
    if (groups.at(-1)?.path.join('\n') !== path.join('\n')) {
      groups.push({ key: `group:${section.id}`, path, entries: [] });
    }
    const { entries } = groups.at(-1);
    const parent = entries.at(-1);
    const isChild = parent && isRule(parent.section) && !isRule(section);
    if (isChild && section.ruleRefs.includes(parent.section.sectionRef))
      parent.children.push(section);
    else entries.push({ section, children: [] });
  });
  return groups;
}

/** Returns the keys that must be expanded for `section` to show. */
export function findAncestorKeys(groups, section) {
  for (const group of groups) {
    const entry = group.entries.find(
      (candidate) => candidate.section === section || candidate.children.includes(section),
    );
    if (entry) return [group.key, entry.section.id];
  }
  return [];
}

const createSectionRow = (section, details) => ({
  type: 'section',
  key: section.id,
  section,
  ...details,
});

/** Returns the rows that show while the groups and rules in `expandedKeys` are expanded. */
export function listOutlineRows(groups, expandedKeys) {
  const listEntryRows = ({ section, children }) => {
    const isExpanded = expandedKeys.has(section.id);
    const childRows = isExpanded
      ? children.map((child) => createSectionRow(child, { isChild: true }))
      : [];
    return [createSectionRow(section, { childCount: children.length, isExpanded }), ...childRows];
  };

  return groups.flatMap(({ key, path, entries }) => {
    if (path.length === 0) return entries.flatMap(listEntryRows);
    const isExpanded = expandedKeys.has(key);
    const header = { type: 'group', key, path, isExpanded };
    return isExpanded ? [header, ...entries.flatMap(listEntryRows)] : [header];
  });
}

/** Returns the rows whose heading has each word of `filterText`, however a number is punctuated. */
export function filterOutlineRows(sections, filterText) {
  const words = filterText.split(/\s+/).map(keepAlphanumerics);
  return sections
    .filter((section) => {
      const heading = keepAlphanumerics(getHeadingText(section) + getSubject(section));
      return words.every((word) => heading.includes(word));
    })
    .map((section) => createSectionRow(section));
}

/** Returns a rule's CS, AMC and GM, or the rules that an AMC or GM belongs to. */
export function findRelatedSections(sections, section) {
  const isRelated = isRule(section)
    ? (other) => other.sectionKind !== 'rule' && other.ruleRefs.includes(section.sectionRef)
    : (other) => isRule(other) && section.ruleRefs.includes(other.sectionRef);
  return sections.filter((other) => other !== section && isRelated(other));
}
