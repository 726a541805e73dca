import { Keyboard, StyleSheet, View } from 'react-native';

import { useQuestionForm } from '../../hooks/useQuestionForm';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { SHORT_INDEPENDENCE_NOTICE } from '../../utils/notice';
import { colors, layout, spacing } from '../../utils/theme';
import { QuestionBox } from '../ask';
import { AppText } from '../common';

/** The follow-up box, and below it the notice, which shows in every state of the screen. */
export function FollowUpBar({ hasQuestionBox, disabledReason, isBusy, onSubmit, children }) {
  const { bottom } = useScreenInsets();
  const form = useQuestionForm((question, clearQuestion) => {
    Keyboard.dismiss();
    clearQuestion();
    onSubmit(question);
  });

  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <View style={[layout.content, styles.content]}>
        {children}
        {hasQuestionBox && (
          <QuestionBox
            form={form}
            label="Follow-up question"
            placeholder="Ask a follow-up"
            disabledReason={disabledReason}
            isBusy={isBusy}
          />
        )}
        <AppText
          variant="footnote"
          color="textMuted"
          maxFontSizeMultiplier={1.5}
          style={styles.notice}
        >
          {SHORT_INDEPENDENCE_NOTICE}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  notice: { textAlign: 'center' },
});
