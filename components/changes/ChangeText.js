import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCompleteChange } from '../../hooks/useChanges';
import { CHANGE_TYPES } from '../../utils/changes';
import { getErrorMessage } from '../../utils/errors';
import { spacing, tones } from '../../utils/theme';
import { TextLink } from '../buttons';
import { AppText } from '../common';
import { DiffText } from './DiffText';

/** A change's diff. The list holds a truncated one, and "Show all" fetches the rest. */
export function ChangeText({ change }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const completeChange = useCompleteChange(change.id, isExpanded);
  const isComplete = isExpanded && completeChange.isSuccess;
  const { diff } = isComplete ? completeChange.data : change;

  function toggleExpansion() {
    if (isExpanded && completeChange.isError) completeChange.refetch();
    else setIsExpanded(!isExpanded);
  }

  return (
    <>
      {change.changeType === 'changed' ? (
        <DiffText segments={diff} />
      ) : (
        <WholeSection changeType={change.changeType} segments={diff} />
      )}
      {completeChange.isError && (
        <AppText variant="caption" color="danger" role="alert">
          {getErrorMessage(completeChange.error)}
        </AppText>
      )}
      {change.isDiffTruncated && (
        <TextLink
          label={completeChange.isLoading ? 'Loading…' : `Show ${isComplete ? 'less' : 'all'}`}
          aria-expanded={isComplete}
          onPress={toggleExpansion}
          style={styles.toggle}
        />
      )}
    </>
  );
}

/** A bar marks a section that is added or removed as a whole, which is easier to read unmarked. */
function WholeSection({ changeType, segments }) {
  return (
    <View style={[styles.section, { borderLeftColor: tones[CHANGE_TYPES[changeType].tone].color }]}>
      <DiffText
        segments={segments.map(({ text }) => ({ type: 'equal', text }))}
        color={changeType === 'removed' ? 'textMuted' : 'textSecondary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingLeft: spacing.md, borderLeftWidth: 2 },
  toggle: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
});
