import { FlatBar, Screen } from '../components/common';

export function ReaderScreen() {
  return (
    <Screen>
      <FlatBar title="Reader" />
    </Screen>
  );
}
