import { StyleSheet, View } from 'react-native';

import { SCOPE_LABELS } from '../../utils/scopes';
import { spacing } from '../../utils/theme';
import { Chip, ChipRow } from '../buttons';

/** What the user flies or maintains. A removed chip stays in place, so that it can be put back. */
export function ScopeChips({ scopes, activeScopes, onToggle }) {
  if (scopes.length === 0) return null;
  return (
    <View style={styles.row}>
      <ChipRow isScrollable>
        {scopes.map((scope) => {
          const isActive = activeScopes.includes(scope);
          const label = SCOPE_LABELS[scope] ?? scope;
          return (
            <Chip
              key={scope}
              label={label}
              aria-label={`${isActive ? 'Remove' : 'Add'} preference: ${label}`}
              isSelected={isActive}
              trailingIcon={isActive ? 'close' : 'add'}
              onPress={() => onToggle(scope)}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
