import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getApplicability, getBaseDepth, hasOmission } from '../../utils/blocks';
import { formatDate, isFutureDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { colors, layout, radii, sizes, spacing } from '../../utils/theme';
import { BlockView } from '../blocks';
import { Touchable } from '../buttons';
import { AppText, Icon } from '../common';

/** Splits blocks into runs that are all collapsed or all shown. */
function groupByCollapse(blocks) {
  const runs = [];
  blocks.forEach((block, position) => {
    const entry = { block, previousBlock: blocks[position - 1] };
    if (runs.at(-1)?.isCollapsed === block.isCollapsed) runs.at(-1).entries.push(entry);
    else runs.push({ isCollapsed: block.isCollapsed, entries: [entry] });
  });
  return runs;
}

/** Moves a collapsed opening to the last button, so that a quote starts with its answer. */
function deferCollapsedOpening(runs) {
  const [opening, ...rest] = runs;
  if (!opening.isCollapsed) return runs;
  const closingEntries = rest.at(-1)?.isCollapsed ? rest.pop().entries : [];
  return [...rest, { isCollapsed: true, entries: [...opening.entries, ...closingEntries] }];
}

function describeCollapsedRun(entries) {
  const blocks = entries.map(({ block }) => block);
  if (blocks.every(({ applicableFrom }) => isFutureDate(applicableFrom))) {
    return `Show the text that applies from ${formatDate(blocks[0].applicableFrom)}`;
  }
  const tableCount = blocks.filter(({ kind }) => kind === 'table').length;
  const paragraphCount = blocks.filter(({ kind }) => kind !== 'applicability').length - tableCount;
  const parts = [
    paragraphCount > 0 && formatCount(paragraphCount, 'more paragraph'),
    tableCount > 0 && formatCount(tableCount, 'table'),
  ];
  return `Show ${parts.filter(Boolean).join(' and ')}`;
}

/** The quoted text. Whatever is left out or collapsed is marked, so no fragment looks complete. */
export function QuoteBlocks({ blocks, onLinkPress, onOpenPage }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const baseDepth = getBaseDepth(blocks);
  const runs = groupByCollapse(blocks);

  function renderEntry({ block, previousBlock }) {
    const isDateRepeated =
      previousBlock !== undefined &&
      previousBlock.kind !== 'applicability' &&
      previousBlock.isCollapsed === block.isCollapsed &&
      getApplicability(previousBlock)?.label === getApplicability(block)?.label;
    return (
      <BlockView
        key={block.index}
        isDateHidden={isDateRepeated}
        isAfterOmission={hasOmission(previousBlock, block)}
        {...{ block, baseDepth, onLinkPress, onOpenPage }}
      />
    );
  }

  return (
    <View style={styles.blocks}>
      {(isExpanded ? runs : deferCollapsedOpening(runs)).map(({ isCollapsed, entries }) =>
        isCollapsed && !isExpanded ? (
          <ExpandButton
            key={entries[0].block.index}
            label={describeCollapsedRun(entries)}
            isExpanded={false}
            onPress={() => setIsExpanded(true)}
          />
        ) : (
          <Fragment key={entries[0].block.index}>{entries.map(renderEntry)}</Fragment>
        ),
      )}
      {isExpanded && (
        <ExpandButton isExpanded label="Show less" onPress={() => setIsExpanded(false)} />
      )}
    </View>
  );
}

function ExpandButton({ label, isExpanded, onPress }) {
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.expandButton}>
      <AppText variant="captionStrong" color="accent" style={styles.expandLabel}>
        {label}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.sm },
  expandButton: {
    ...layout.row,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  expandLabel: { flexShrink: 1 },
});
