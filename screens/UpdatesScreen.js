import { GradientHeader, Screen } from '../components/common';

export function UpdatesScreen() {
  return (
    <Screen>
      <GradientHeader title="Updates" />
    </Screen>
  );
}
