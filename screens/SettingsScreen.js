import { FlatBar, Screen } from '../components/common';

export function SettingsScreen() {
  return (
    <Screen>
      <FlatBar title="Settings" />
    </Screen>
  );
}
