import { StyleSheet } from 'react-native';

import { countChanges, splitSubpartTitle } from '../../utils/changes';
import { spacing } from '../../utils/theme';
import { Chip, ChipRow } from '../buttons';
import { FilterChip } from '../filters';

/** `filter` is 'rules', 'notes' or undefined. `onChange` receives the one that changes. */
export function ChangeFilters({ comparison, notedCount, filter, subpart, onChange }) {
  const filterOptions = [
    { value: undefined, label: `All ${countChanges(comparison)}` },
    { value: 'rules', label: `Rules only ${comparison.bindingCount}` },
    { value: 'notes', label: `With my notes ${notedCount}` },
  ];
  const subpartOptions = comparison.subparts.map(({ title, changeCount }) => {
    const { name, subject } = splitSubpartTitle(title);
    return { value: title, title: name, subtitle: subject, count: changeCount };
  });

  return (
    <ChipRow style={styles.filters}>
      {filterOptions.map(({ value, label }) => (
        <Chip
          key={label}
          label={label}
          isSelected={value === filter}
          onPress={() => onChange({ filter: value })}
        />
      ))}
      {subpartOptions.length > 0 && (
        <FilterChip
          label="Subpart"
          options={subpartOptions}
          value={subpart}
          onChange={(nextSubpart) => onChange({ subpart: nextSubpart })}
        />
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  // Chips have padding of their own, for their touch target.
  filters: { marginVertical: -spacing.xs },
});
