import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { findClauseEnd } from '../../utils/clauses';
import { layout } from '../../utils/theme';
import { BlockRow } from './BlockRow';
import { ClauseBar } from './ClauseBar';
import { HeadingRow } from './HeadingRow';
import { RelatedSheet } from './RelatedSheet';
import { RowList } from './RowList';

/** Returns whether `row` belongs to the clause that starts at `firstRow`, or to its whole section. */
function isInClause(row, firstRow) {
  if (row.section !== firstRow?.section) return false;
  if (!firstRow.block) return true;
  const { section, blockIndex } = firstRow;
  return row.blockIndex >= blockIndex && row.blockIndex < findClauseEnd(section.blocks, blockIndex);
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
  const markedRow = target.isMarked ? rows[target.rowIndex] : null;

  const toggleSelection = useCallback(
    (row) => setSelectedRow((currentRow) => (currentRow === row ? null : row)),
    [],
  );
  const openReference = useCallback(
    ({ documentId, sectionRef }) => onOpenLink({ documentId, sectionRef, viewMode: 'text' }),
    [onOpenLink],
  );

  const renderRow = useCallback(
    ({ item: row }) => {
      const rowProps = {
        row,
        pattern,
        textScale,
        isSelected: isInClause(row, selectedRow),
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
      selectedRow,
      markedRow,
      toggleSelection,
      openReference,
      onOpenPage,
    ],
  );

  return (
    <View style={layout.fill}>
      <RowList rows={rows} target={target} renderRow={renderRow} onRowChange={onRowChange} />
      {selectedRow && (
        <ClauseBar
          document={document}
          revision={content.revision}
          row={selectedRow}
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
