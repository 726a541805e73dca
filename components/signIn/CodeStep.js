import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useCountdown } from '../../hooks/useCountdown';
import { useRequestCode, useVerifyCode } from '../../hooks/useSignIn';
import { showToast } from '../../stores/toastStore';
import { CODE_LENGTH, codeFormSchema, normalizeCode } from '../../utils/signInSchemas';
import { fonts, spacing } from '../../utils/theme';
import { Button, TextLink } from '../buttons';
import { Input } from '../inputs';
import { SignInCard } from './SignInCard';
import { SignInError } from './SignInError';

export function CodeStep({ email, resendAt, onCodeSent, onChangeEmail }) {
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();
  const remainingSeconds = useCountdown(resendAt);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeFormSchema),
    reValidateMode: 'onSubmit',
    defaultValues: { code: '' },
  });
  const { field, fieldState } = useController({ control, name: 'code' });
  const isCodeRefused = verifyCode.error?.code === 'invalid_code';

  useAndroidBack(onChangeEmail);

  const submitCode = handleSubmit(({ code }) => {
    if (!verifyCode.isPending) verifyCode.mutate({ email, code });
  });

  function changeCode(text) {
    const code = normalizeCode(text);
    if (code === field.value) return;
    if (verifyCode.isError) verifyCode.reset();
    field.onChange(code);
    if (code.length === CODE_LENGTH) submitCode();
  }

  function resendCode() {
    verifyCode.reset();
    requestCode.mutate(email, {
      onSuccess: (delivery) => {
        showToast('New code sent');
        onCodeSent(delivery);
      },
    });
  }

  return (
    <SignInCard
      title="Check your e-mail"
      description={`We sent a code to ${email}. It works for 10 minutes.`}
    >
      <Input
        autoFocus
        label="Six-digit code"
        placeholder={'·'.repeat(CODE_LENGTH)}
        inputMode="numeric"
        autoComplete="one-time-code"
        maxFontSizeMultiplier={1.3}
        value={field.value}
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
        error={isCodeRefused ? 'Code invalid or expired' : fieldState.error?.message}
        style={styles.code}
      />
      <SignInError error={(!isCodeRefused && verifyCode.error) || requestCode.error} />
      <Button label="Sign in" isLoading={verifyCode.isPending} onPress={submitCode} />
      <View style={styles.links}>
        <TextLink label="Change address" onPress={onChangeEmail} />
        <TextLink
          label={remainingSeconds > 0 ? `Resend in ${remainingSeconds} s` : 'Resend code'}
          disabled={remainingSeconds > 0 || requestCode.isPending}
          onPress={resendCode}
        />
      </View>
    </SignInCard>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.mono, fontSize: 24, letterSpacing: 10, textAlign: 'center' },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xxl,
    marginTop: spacing.xs,
  },
});
