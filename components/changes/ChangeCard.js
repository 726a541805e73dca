import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { CHANGE_TYPES } from '../../utils/changes';
import { formatDate, isFutureDate } from '../../utils/dates';
import { getNoteLocation } from '../../utils/noteGroups';
import { layout, spacing } from '../../utils/theme';
import { ApplicabilityBadge } from '../blocks';
import { CitationChip } from '../buttons';
import { Card, Row } from '../cards';
import { AppText, Badge, Divider, SectionKindLabel } from '../common';
import { ChangeText } from './ChangeText';
import { DiffText } from './DiffText';

function describeSource({ sourceAct, applicableFrom }) {
  const isInForce = applicableFrom && !isFutureDate(applicableFrom);
  return [sourceAct, isInForce && `Applies since ${formatDate(applicableFrom)}`]
    .filter(Boolean)
    .join(' · ');
}

/** One added, changed or removed section of `comparison`, with the user's `notes` on it. */
export function ChangeCard({ change, comparison, notes = [], onOpenLocation }) {
  const { changeType, revisionId, sectionId, sectionRef, changePage } = change;
  const source = describeSource(change);
  // A removed section stands only in the previous revision.
  const revisionLabel = changeType === 'removed' ? `${comparison.previousRevision.label} ` : '';

  return (
    <Card>
      <ChangeReference change={change} />
      <ChangeTitle change={change} />
      {change.diff.length > 0 && <ChangeText change={change} />}
      <ApplicabilityBadge
        applicableFrom={change.applicableFrom}
        applicableUntil={change.applicableUntil}
      />
      {Boolean(source) && (
        <AppText variant="caption" color="textMuted">
          {source}
        </AppText>
      )}
      <CitationChip
        label={`Open ${revisionLabel}at page ${changePage}`}
        aria-label={`Open ${revisionLabel}${sectionRef} at page ${changePage}`}
        onPress={() => onOpenLocation({ revisionId, sectionId, page: changePage })}
      />
      {notes.map((note) => (
        <NoteRow key={note.id} note={note} onOpenLocation={onOpenLocation} />
      ))}
    </Card>
  );
}

function ChangeReference({ change: { sectionKind, sectionRef, changeType } }) {
  const { isLargeText } = useWindowLayout();
  const reference = <AppText variant="reference">{sectionRef}</AppText>;
  return (
    <>
      <View style={layout.row}>
        <SectionKindLabel kind={sectionKind} />
        <View style={layout.fill}>{!isLargeText && reference}</View>
        <Badge {...CHANGE_TYPES[changeType]} />
      </View>
      {isLargeText && reference}
    </>
  );
}

function ChangeTitle({ change: { sectionTitle, titleDiff } }) {
  if (titleDiff.length > 0)
    return <DiffText segments={titleDiff} variant="bodyStrong" color="text" />;
  return Boolean(sectionTitle) && <AppText variant="bodyStrong">{sectionTitle}</AppText>;
}

function NoteRow({ note, onOpenLocation }) {
  return (
    <View style={styles.note}>
      <Divider />
      <Row
        icon="pencil"
        title="You have a note on this rule"
        onPress={() => onOpenLocation(getNoteLocation(note))}
        style={styles.noteRow}
      >
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {note.text}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.xs },
  noteRow: { paddingHorizontal: 0, paddingBottom: 0 },
});
