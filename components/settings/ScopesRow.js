import { StyleSheet, View } from 'react-native';

import { useProfile, useUpdateProfile } from '../../hooks/useAccount';
import { SCOPE_LABELS } from '../../utils/scopes';
import { spacing } from '../../utils/theme';
import { Chip, ChipRow } from '../buttons';
import { AppText, SectionHeading } from '../common';
import { reportSaveFailure } from './reportSaveFailure';
import { SheetRow } from './SheetRow';

const SCOPE_GROUPS = {
  Operation: ['airline', 'business', 'private', 'aerial_work'],
  Aircraft: ['aeroplane', 'helicopter', 'sailplane', 'balloon', 'drone'],
  Maintenance: ['light_maintenance', 'large_maintenance'],
};

export function ScopesRow() {
  const scopes = useProfile().data?.scopes ?? [];
  const updateProfile = useUpdateProfile();

  function toggleScope(scope) {
    const otherScopes = scopes.filter((entry) => entry !== scope);
    const nextScopes = scopes.includes(scope) ? otherScopes : [...otherScopes, scope];
    updateProfile.mutateAsync({ scopes: nextScopes }).catch(reportSaveFailure);
  }

  return (
    <SheetRow
      icon="airplane-outline"
      title="What I fly or maintain"
      subtitle={scopes.map((scope) => SCOPE_LABELS[scope]).join(', ') || 'Puts your rules first'}
    >
      <AppText variant="caption" color="textSecondary">
        Where parallel rules differ and your question does not choose, the assistant quotes yours
        first. No rule is hidden.
      </AppText>
      {Object.entries(SCOPE_GROUPS).map(([title, groupScopes]) => (
        <View key={title} style={styles.group}>
          <SectionHeading title={title} />
          <ChipRow>
            {groupScopes.map((scope) => (
              <Chip
                key={scope}
                label={SCOPE_LABELS[scope]}
                icon={scopes.includes(scope) ? 'checkmark' : 'add'}
                isSelected={scopes.includes(scope)}
                onPress={() => toggleScope(scope)}
              />
            ))}
          </ChipRow>
        </View>
      ))}
    </SheetRow>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
});
