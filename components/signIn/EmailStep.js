import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import { useRequestCode } from '../../hooks/useSignIn';
import { INVALID_EMAIL_MESSAGE, emailFormSchema } from '../../utils/signInSchemas';
import { Button } from '../buttons';
import { Banner } from '../common';
import { Input } from '../inputs';
import { SignInCard } from './SignInCard';
import { SignInError } from './SignInError';

export function EmailStep({ defaultEmail, isExpired, onCodeSent }) {
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: defaultEmail },
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const isAddressRefused = requestCode.error?.code === 'invalid_request';

  const submitEmail = handleSubmit(({ email }) => {
    if (!requestCode.isPending) requestCode.mutate(email, { onSuccess: onCodeSent });
  });

  function changeEmail(text) {
    if (requestCode.isError) requestCode.reset();
    field.onChange(text);
  }

  return (
    <SignInCard title="Sign in" description="We send a six-digit code. No password.">
      {isExpired && (
        <Banner
          tone="warning"
          icon="time-outline"
          title="Your session expired"
          message="Sign in again. Unsent notes are still on this device."
        />
      )}
      <Input
        label="E-mail address"
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={field.value}
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
        error={isAddressRefused ? INVALID_EMAIL_MESSAGE : fieldState.error?.message}
      />
      {!isAddressRefused && <SignInError error={requestCode.error} />}
      <Button
        label={requestCode.isPending ? 'Sending…' : 'Send code'}
        trailingIcon="arrow-forward"
        isLoading={requestCode.isPending}
        onPress={submitEmail}
      />
    </SignInCard>
  );
}
