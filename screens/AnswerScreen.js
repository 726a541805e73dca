import { FlatBar, Screen } from '../components/common';

export function AnswerScreen() {
  return (
    <Screen>
      <FlatBar title="Answer" />
    </Screen>
  );
}
