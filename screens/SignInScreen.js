import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AppText, Icon, Screen } from '../components/common';
import { CodeStep, EmailStep, NoticeStep, SignInHeader } from '../components/signIn';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { useSessionStore } from '../stores/sessionStore';
import { INDEPENDENCE_NOTICE } from '../utils/notice';
import { layout, spacing } from '../utils/theme';

const FORM_WIDTH = 460;
// Keeps the button below the focused field above the keyboard too.
const KEYBOARD_CLEARANCE = 120;

export function SignInScreen() {
  const { bottom } = useScreenInsets();
  const hasSession = useSessionStore((state) => state.user !== null);
  const signOut = useSessionStore((state) => state.signOut);

  return (
    <Screen>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom }}
      >
        <SignInHeader />
        <View style={styles.form}>
          {hasSession ? <NoticeStep onSignOut={signOut} /> : <CredentialSteps />}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

function CredentialSteps() {
  const expiredEmail = useSessionStore((state) => state.expiredEmail);
  const [{ email, resendAt }, setDelivery] = useState({ email: expiredEmail ?? '' });

  return (
    <>
      {resendAt ? (
        <CodeStep
          key={resendAt}
          email={email}
          resendAt={resendAt}
          onCodeSent={setDelivery}
          onChangeEmail={() => setDelivery({ email })}
        />
      ) : (
        <EmailStep
          defaultEmail={email}
          isExpired={expiredEmail !== null}
          onCodeSent={setDelivery}
        />
      )}
      <View style={styles.notice}>
        <Icon name="information-circle-outline" />
        <AppText variant="caption" color="textMuted" style={layout.fill}>
          {INDEPENDENCE_NOTICE}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  form: { ...layout.content, maxWidth: FORM_WIDTH, gap: spacing.lg, padding: spacing.xl },
  notice: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs },
});
