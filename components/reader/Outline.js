import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { groupSections, listOutlineRows } from '../../utils/outline';
import { colors, layout, sizes, spacing } from '../../utils/theme';
import { Touchable } from '../buttons';
import { AppText, EmptyState, Icon } from '../common';
import { SearchInput } from '../inputs';
import { SectionRow } from './SectionRow';

const CONTEXT_ROW_COUNT = 2;

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;

/** The subparts with their rules, AMC and GM. It opens at the current section. */
export function Outline({ sections, currentSection, onSelect }) {
  const groups = useMemo(() => groupSections(sections), [sections]);
  const [expandedKeys, setExpandedKeys] = useState(
    () => new Set([groups.find((group) => group.sections.includes(currentSection))?.key]),
  );
  const [typedText, setTypedText] = useState('');
  const filterText = useDeferredValue(typedText.trim());
  const rows = useMemo(
    () => listOutlineRows(groups, { expandedKeys, filterText }),
    [groups, expandedKeys, filterText],
  );
  const currentIndex = filterText ? 0 : rows.findIndex((row) => row.section === currentSection);

  function toggleGroup(key) {
    const nextKeys = new Set(expandedKeys);
    if (!nextKeys.delete(key)) nextKeys.add(key);
    setExpandedKeys(nextKeys);
  }

  function renderRow({ item: row }) {
    if (row.type === 'group') return <GroupHeader row={row} onPress={() => toggleGroup(row.key)} />;
    const { section } = row;
    return (
      <SectionRow
        section={section}
        isCurrent={section === currentSection}
        isIndented={section.sectionKind !== 'rule' && section.ruleRefs.length > 0}
        onPress={() => onSelect(section)}
      />
    );
  }

  return (
    <>
      <SearchInput
        label="Filter by number or title"
        value={typedText}
        onChangeText={setTypedText}
      />
      {rows.length === 0 ? (
        <EmptyState
          icon="search-outline"
          title="No such heading"
          message="To look through the text itself, use Find in this document."
        />
      ) : (
        <FlashList
          key={filterText}
          data={rows}
          renderItem={renderRow}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          initialScrollIndex={Math.max(currentIndex - CONTEXT_ROW_COUNT, 0)}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          indicatorStyle="white"
        />
      )}
    </>
  );
}

function GroupHeader({ row: { group, isExpanded, isFixed }, onPress }) {
  const parentTitle = group.path.at(-2);
  return (
    <Touchable aria-expanded={isExpanded} disabled={isFixed} onPress={onPress} style={styles.group}>
      <View style={styles.titles}>
        {Boolean(parentTitle) && (
          <AppText variant="footnote" color="textMuted" numberOfLines={1}>
            {parentTitle}
          </AppText>
        )}
        <AppText variant="captionStrong">{group.path.at(-1)}</AppText>
      </View>
      {!isFixed && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: {
    ...layout.row,
    minHeight: sizes.control,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  titles: { flex: 1, gap: 2 },
});
