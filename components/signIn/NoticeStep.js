import { StyleSheet, View } from 'react-native';

import { useAcceptNotice } from '../../hooks/useSignIn';
import { INDEPENDENCE_NOTICE } from '../../utils/notice';
import { layout, spacing } from '../../utils/theme';
import { Button } from '../buttons';
import { AppText, IconDisc } from '../common';
import { SignInCard } from './SignInCard';
import { SignInError } from './SignInError';

const STATEMENTS = [
  { icon: 'shield-checkmark-outline', text: INDEPENDENCE_NOTICE },
  {
    icon: 'book-outline',
    text: 'Answers quote the Easy Access Rules word for word. Open the page to check that the rule fits your case.',
  },
];

export function NoticeStep({ onSignOut }) {
  const acceptNotice = useAcceptNotice();
  return (
    <SignInCard title="Before you start">
      {STATEMENTS.map(({ icon, text }) => (
        <View key={icon} style={styles.statement}>
          <IconDisc icon={icon} size={36} />
          <AppText color="textSecondary" style={layout.fill}>
            {text}
          </AppText>
        </View>
      ))}
      <SignInError error={acceptNotice.error} />
      <Button
        label="I understand"
        isLoading={acceptNotice.isPending}
        onPress={() => acceptNotice.mutate()}
      />
      <Button variant="ghost" label="Sign out" onPress={onSignOut} style={styles.signOut} />
    </SignInCard>
  );
}

const styles = StyleSheet.create({
  statement: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.xs },
  signOut: { marginVertical: -spacing.sm },
});
