import { GradientHeader, Screen } from '../components/common';

export function LibraryScreen() {
  return (
    <Screen>
      <GradientHeader title="Library" />
    </Screen>
  );
}
