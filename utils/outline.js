import { getHeadingText } from './plainMatching';

const normalize = (text) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

/** Groups consecutive sections that stand under the same titles. */
export function groupSections(sections) {
  const groups = [];
  for (const section of sections) {
    const pathKey = section.path.join('\n');
    if (groups.at(-1)?.pathKey !== pathKey) {
      groups.push({ key: `group:${section.id}`, pathKey, path: section.path, sections: [] });
    }
    groups.at(-1).sections.push(section);
  }
  return groups;
}

/** Matches a number however it is punctuated, or each word of the filter in the heading. */
export function createSectionFilter(filterText) {
  const words = filterText.split(/\s+/).map(normalize);
  return (section) => {
    const heading = normalize(getHeadingText(section));
    return words.every((word) => heading.includes(word));
  };
}

/** Returns the rows of the contents: each group's header, then its sections if it is expanded. */
export function listOutlineRows(groups, { expandedKeys, filterText }) {
  const isFiltered = filterText.trim() !== '';
  const matchesFilter = createSectionFilter(filterText);

  return groups.flatMap((group) => {
    const sections = isFiltered ? group.sections.filter(matchesFilter) : group.sections;
    const sectionRows = sections.map((section) => ({ type: 'section', key: section.id, section }));
    if (group.path.length === 0 || sections.length === 0) return sectionRows;
    const isExpanded = isFiltered || expandedKeys.has(group.key);
    const header = { type: 'group', key: group.key, group, isExpanded, isFixed: isFiltered };
    return isExpanded ? [header, ...sectionRows] : [header];
  });
}

const isRule = ({ sectionKind }) => sectionKind === 'rule' || sectionKind === 'cs';

/** Returns a rule's CS, AMC and GM, or the rules that an AMC or GM belongs to. */
export function findRelatedSections(sections, section) {
  const isRelated = isRule(section)
    ? (other) => other.sectionKind !== 'rule' && other.ruleRefs.includes(section.sectionRef)
    : (other) => isRule(other) && section.ruleRefs.includes(other.sectionRef);
  return sections.filter((other) => other !== section && isRelated(other));
}
