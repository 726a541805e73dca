import { FlatBar, Screen } from '../components/common';

export function ChangesScreen() {
  return (
    <Screen>
      <FlatBar title="Changes" />
    </Screen>
  );
}
