import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  buildOutline,
  filterOutlineRows,
  findAncestorKeys,
  listOutlineRows,
} from '../../utils/outline';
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
  const groups = useMemo(() => buildOutline(sections), [sections]);
  const [expandedKeys, setExpandedKeys] = useState(
    () => new Set(findAncestorKeys(groups, currentSection)),
  );
  const [typedText, setTypedText] = useState('');
  const filterText = useDeferredValue(typedText.trim());
  const rows = useMemo(
    () =>
      filterText ? filterOutlineRows(sections, filterText) : listOutlineRows(groups, expandedKeys),
    [sections, groups, expandedKeys, filterText],
  );
  const currentIndex = filterText ? 0 : rows.findIndex((row) => row.section === currentSection);

  function toggleRow({ key }) {
    const nextKeys = new Set(expandedKeys);
    if (!nextKeys.delete(key)) nextKeys.add(key);
    setExpandedKeys(nextKeys);
  }

  function renderRow({ item: row }) {
    if (row.type === 'group') return <GroupHeader row={row} onPress={() => toggleRow(row)} />;
    return (
      <SectionRow
        section={row.section}
        isCurrent={row.section === currentSection}
        style={row.isChild && styles.childRow}
        trailing={row.childCount > 0 && <ChildrenToggle row={row} onPress={() => toggleRow(row)} />}
        onPress={() => onSelect(row.section)}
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

function GroupHeader({ row: { path, isExpanded }, onPress }) {
  const parentTitle = path.at(-2);
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.group}>
      <View style={styles.titles}>
        {Boolean(parentTitle) && (
          <AppText variant="footnote" color="textMuted" numberOfLines={1}>
            {parentTitle}
          </AppText>
        )}
        <AppText variant="captionStrong">{path.at(-1)}</AppText>
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
    </Touchable>
  );
}

function ChildrenToggle({ row: { section, childCount, isExpanded }, onPress }) {
  return (
    <Touchable
      aria-label={`${childCount} AMC and GM of ${section.sectionRef}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.childrenToggle}
    >
      <AppText variant="footnote" color="textMuted" maxFontSizeMultiplier={1.3}>
        AMC/GM
      </AppText>
      <View style={styles.childCount}>
        <AppText variant="captionStrong" color="accent" maxFontSizeMultiplier={1.3}>
          {childCount}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color="accent" />
      </View>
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
  childRow: { marginLeft: spacing.lg },
  childrenToggle: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  childCount: { ...layout.row, gap: spacing.xs },
});
