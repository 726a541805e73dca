import { StyleSheet, View } from 'react-native';

import { useRecentQueries } from '../../hooks/useSearch';
import { layout, spacing } from '../../utils/theme';
import { TextLink } from '../buttons';
import { Row, RowGroup } from '../cards';
import { Icon, SectionHeading } from '../common';

const EXAMPLES = [
  { icon: 'text-outline', query: 'rest period', hint: 'Words, in any order' },
  { icon: 'chatbox-ellipses-outline', query: '"accountable manager"', hint: 'An exact phrase' },
  { icon: 'list-outline', query: 'FCL.060', hint: 'A rule number, however you type it' },
];

/** What Search shows before typing: the recent searches, and the forms that a query can take. */
export function SearchSuggestions({ onSelect }) {
  const { recentQueries, clearQueries } = useRecentQueries();
  return (
    <View style={styles.suggestions}>
      {recentQueries.length > 0 && (
        <>
          <View style={styles.recentHeader}>
            <SectionHeading title="Recent searches" style={styles.recentHeading} />
            <TextLink label="Clear" aria-label="Clear recent searches" onPress={clearQueries} />
          </View>
          <RowGroup>
            {recentQueries.map((query) => (
              <Row
                key={query}
                title={query}
                titleLineCount={2}
                trailing={<Icon name="time-outline" size={18} />}
                onPress={() => onSelect(query)}
              />
            ))}
          </RowGroup>
        </>
      )}
      <SectionHeading title="Try" />
      <RowGroup>
        {EXAMPLES.map(({ icon, query, hint }) => (
          <Row
            key={query}
            icon={icon}
            title={query}
            subtitle={hint}
            onPress={() => onSelect(query)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: spacing.md, marginTop: spacing.xs },
  recentHeader: { ...layout.row, marginTop: spacing.xs },
  recentHeading: { flex: 1, marginTop: 0 },
});
