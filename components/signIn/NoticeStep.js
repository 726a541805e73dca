import { StyleSheet, View } from 'react-native';

import { useAcceptNotice } from '../../hooks/useSignIn';
import { FULL_NOTICE_STATEMENTS } from '../../utils/notice';
import { layout, spacing } from '../../utils/theme';
import { Button } from '../buttons';
import { AppText, IconDisc } from '../common';
import { SignInCard } from './SignInCard';
import { SignInError } from './SignInError';

export function NoticeStep({ onSignOut }) {
  const acceptNotice = useAcceptNotice();
  return (
    <SignInCard title="Before you start">
      {FULL_NOTICE_STATEMENTS.map(({ icon, text }) => (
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
