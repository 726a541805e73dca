import { GradientHeader, Screen } from '../components/common';

export function AskScreen() {
  return (
    <Screen>
      <GradientHeader title="Ask" />
    </Screen>
  );
}
