import { StyleSheet, View } from 'react-native';

import { spacing } from '../../utils/theme';
import { Row, RowGroup } from '../cards';
import { AppText } from '../common';

const EXAMPLES = [
  {
    icon: 'time-outline',
    subject: 'Flight time limits',
    question: 'What is the maximum daily FDP?',
  },
  {
    icon: 'id-card-outline',
    subject: 'Licensing',
    question: 'How many landings do I need to carry passengers?',
  },
  {
    icon: 'partly-sunny-outline',
    subject: 'Rules of the air',
    question: 'What are the VMC visibility minima?',
  },
  {
    icon: 'construct-outline',
    subject: 'Maintenance',
    question: 'What experience do I need for a B1 licence?',
  },
];

/** The first-use state of Ask. Without `onSelect`, as when offline, the examples are only read. */
export function ExampleQuestions({ onSelect }) {
  return (
    <View style={styles.container}>
      <View style={styles.introduction}>
        <AppText variant="heading" role="heading" aria-level={2}>
          Ask your first question
        </AppText>
        <AppText variant="caption" color="textMuted">
          Use your own words or a rule number. You get the official text and its page.
        </AppText>
      </View>
      <RowGroup>
        {EXAMPLES.map(({ icon, subject, question }) => (
          <Row
            key={question}
            icon={icon}
            title={question}
            subtitle={subject}
            onPress={onSelect && (() => onSelect(question))}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, marginTop: spacing.sm },
  introduction: { gap: spacing.xs, paddingHorizontal: spacing.xs },
});
