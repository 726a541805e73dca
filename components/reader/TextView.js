import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import { getClause } from '../../utils/clauses';
import { layout } from '../../utils/theme';
import { BlockRow } from './BlockRow';
import { ClauseBar } from './ClauseBar';
import { HeadingRow } from './HeadingRow';
import { RelatedSheet } from './RelatedSheet';
import { RowList } from './RowList';

function isInSelection({ section, blockIndex }, selection) {
  if (section !== selection?.row.section) return false;
  if (blockIndex === undefined) return !selection.row.block;
  return selection.clause.start <= blockIndex && blockIndex < selection.clause.end;
}

/** The revision as reflowed text. A tap selects a clause, to copy or share it. */
export function TextView({
  document,
  content,
  target,
  pattern,
  textScale,
  onRowChange,
  onOpenLink,
  onOpenPage,
}) {
  const { rows, sections } = content;
  const [selectedRow, setSelectedRow] = useState(null);
  const [relatedSection, setRelatedSection] = useState(null);
  const selection = useMemo(
    () =>
      selectedRow && {
        row: selectedRow,
        clause: getClause(selectedRow.section, selectedRow.blockIndex),
      },
    [selectedRow],
  );
  const markedRow = target.isMarked ? rows[target.rowIndex] : null;

  const toggleSelection = useCallback(
    (row) => setSelectedRow((currentRow) => (currentRow === row ? null : row)),
    [],
  );
  const openReference = useCallback(
    (location) => onOpenLink({ ...location, viewMode: 'text' }),
    [onOpenLink],
  );

  const renderRow = useCallback(
    (row) => {
      const rowProps = {
        row,
        pattern,
        textScale,
        isSelected: isInSelection(row, selection),
        onSelect: toggleSelection,
      };
      if (!row.block)
        return <HeadingRow {...rowProps} sections={sections} onOpenRelated={setRelatedSection} />;
      return (
        <BlockRow
          {...rowProps}
          isMarked={row === markedRow}
          onLinkPress={openReference}
          onOpenPage={onOpenPage}
        />
      );
    },
    [
      sections,
      pattern,
      textScale,
      selection,
      markedRow,
      toggleSelection,
      openReference,
      onOpenPage,
    ],
  );

  return (
    <View style={layout.fill}>
      <RowList {...{ rows, target, textScale, renderRow }} onRowChange={onRowChange} />
      {selection && (
        <ClauseBar
          document={document}
          revision={content.revision}
          {...selection}
          onClose={() => setSelectedRow(null)}
        />
      )}
      <RelatedSheet
        sections={sections}
        section={relatedSection}
        onSelect={({ id }) => onOpenLink({ sectionId: id, viewMode: 'text' })}
        onClose={() => setRelatedSection(null)}
      />
    </View>
  );
}
