import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFind } from '../../hooks/useFind';
import { useReaderPosition } from '../../hooks/useReaderPosition';
import { useReaderPreferences } from '../../hooks/useReaderPreferences';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { getPagePosition, resolveLocation } from '../../utils/readerPositions';
import { colors, layout } from '../../utils/theme';
import { NotesPanel, NotesSheet } from '../notes';
import { ContentsSheet } from './ContentsSheet';
import { FindBar } from './FindBar';
import { GoToPageSheet } from './GoToPageSheet';
import { PdfPane } from './PdfPane';
import { ReaderBar } from './ReaderBar';
import { ReaderControls } from './ReaderControls';
import { RevisionBanner } from './RevisionBanner';
import { RevisionSheet } from './RevisionSheet';
import { TextSizeSheet } from './TextSizeSheet';
import { TextView } from './TextView';

const NOTES_PANEL_WIDTH = 380;

/** One stored revision, as its PDF or as text, with the Reader's controls. */
export function DocumentReader({ document, content, params, onRetry }) {
  const navigation = useNavigation();
  const { isWide } = useWindowLayout();
  const { revision } = content;
  const reading = useReaderPosition(document, content, params);
  const { target, position, jumpTo } = reading;
  const find = useFind(content, reading);
  const preferences = useReaderPreferences(params.viewMode);
  const [openSheet, setOpenSheet] = useState(null);
  const [areNotesOpen, setAreNotesOpen] = useState(false);

  const getSheetProps = (name) => ({
    isVisible: openSheet === name,
    onClose: () => setOpenSheet(null),
  });

  /** Opens a location above this Reader, so that Back returns to this position. */
  const openLink = useCallback(
    ({ documentId = revision.documentId, ...location }) => {
      const revisionId = documentId === revision.documentId ? revision.id : undefined;
      navigation.push('Reader', { documentId, revisionId, ...location });
    },
    [navigation, revision],
  );
  const openPdfPage = useCallback((page) => openLink({ page, viewMode: 'pdf' }), [openLink]);

  function openLocation(location) {
    const isOtherRevision = location.revisionId && location.revisionId !== revision.id;
    if (isOtherRevision) navigation.push('Reader', location);
    else jumpTo(resolveLocation(content, location));
  }

  function switchRevision(revisionId) {
    const { sectionKey, sectionRef } = position.section ?? {};
    navigation.replaceParams({ documentId: document.id, revisionId, sectionKey, sectionRef });
  }

  function toggleViewMode() {
    preferences.toggleViewMode();
    jumpTo(position);
  }

  // The browser's own find would see only the pages that are rendered.
  function handleKeyDown(event) {
    if (event.key !== 'f' || !(event.ctrlKey || event.metaKey)) return;
    event.preventDefault();
    find.open();
  }

  const notesProps = {
    document,
    revision,
    sections: content.sections,
    page: position.page,
    section: position.section ?? undefined,
    onOpenLocation: openLocation,
    onClose: () => setAreNotesOpen(false),
  };

  return (
    <View style={layout.fill} onKeyDown={handleKeyDown}>
      {find.isOpen ? (
        <FindBar find={find} hasSnippet={!preferences.isTextView} />
      ) : (
        <ReaderBar
          {...{ document, content, position }}
          isTextView={preferences.isTextView}
          onOpenSheet={setOpenSheet}
          onFind={find.open}
        />
      )}
      <RevisionBanner document={document} revision={revision} onSwitch={switchRevision} />
      <View style={styles.columns}>
        <View style={layout.fill}>
          {preferences.isTextView ? (
            <TextView
              {...{ document, content, target }}
              pattern={find.pattern}
              textScale={preferences.textScale}
              onRowChange={reading.reportRow}
              onOpenLink={openLink}
              onOpenPage={openPdfPage}
            />
          ) : (
            <PdfPane
              {...{ content, target, onRetry }}
              pattern={find.pattern}
              onPageChange={reading.reportPage}
              onOpenPage={openPdfPage}
            />
          )}
          <ReaderControls
            {...{ revision, position }}
            isTextView={preferences.isTextView}
            onGoToPage={() => setOpenSheet('goToPage')}
            onToggleView={toggleViewMode}
            onToggleNotes={() => setAreNotesOpen(!areNotesOpen)}
          />
        </View>
        {isWide && areNotesOpen && (
          <View style={styles.notesPanel}>
            <NotesPanel {...notesProps} />
          </View>
        )}
      </View>

      {!isWide && <NotesSheet isVisible={areNotesOpen} {...notesProps} />}
      <ContentsSheet
        {...getSheetProps('contents')}
        content={content}
        currentSection={position.section}
        onOpenLocation={openLocation}
      />
      <GoToPageSheet
        {...getSheetProps('goToPage')}
        revision={revision}
        onSubmit={(page) => jumpTo(getPagePosition(content, page))}
      />
      <RevisionSheet
        {...getSheetProps('revisions')}
        {...{ document, revision }}
        onSwitch={switchRevision}
      />
      <TextSizeSheet
        {...getSheetProps('textSize')}
        textScale={preferences.textScale}
        onChange={(textScale) => {
          preferences.setTextScale(textScale);
          jumpTo(position);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  notesPanel: { width: NOTES_PANEL_WIDTH, borderLeftWidth: 1, borderLeftColor: colors.divider },
});
