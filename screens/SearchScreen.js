import { GradientHeader, Screen } from '../components/common';

export function SearchScreen() {
  return (
    <Screen>
      <GradientHeader title="Search" />
    </Screen>
  );
}
