import { signInEndpoint, type Credentials } from '@coached/api/endpoints/auth';
import { sendRequest } from '@coached/api/sendRequest';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@coached/domain/signIn';
import { useMutation } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { bindTextField, useForm } from '../../forms/useForm.ts';
import { useAndroidBack } from '../../navigation/useAndroidBack.ts';
import { usePlatform } from '../../platform/platform.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Button } from '../../ui/Button.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/scrolling.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { getSignInErrorText } from './getSignInErrorText.ts';
import { useCodeRequest } from './useCodeRequest.ts';

type CodeStepProps = {
  email: string;
  onSignedIn: (credentials: Credentials) => Promise<void>;
  onBack: () => void;
};

export function CodeStep({ email, onSignedIn, onBack }: CodeStepProps): ReactElement {
  const { connection } = usePlatform();
  const codeRequest = useCodeRequest();
  const signIn = useMutation({
    mutationFn: async (code: string) =>
      onSignedIn(await sendRequest(connection, signInEndpoint, { body: { email, code } })),
  });
  const form = useForm({
    initialValues: { email, code: '' },
    schema: signInEndpoint.body,
    onSubmit: ({ code }) => signIn.mutate(code),
  });
  useAndroidBack(() => {
    onBack();
    return true;
  });

  const requestNewCode = (): void => {
    signIn.reset();
    codeRequest.mutate(email);
  };
  return (
    <Screen
      title="Check your email"
      leading={<IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
      footer={
        <Button variant="filled" label="Sign in" isBusy={signIn.isPending} onPress={form.submit} />
      }
    >
      <ScrollContent>
        <AppText color="muted">
          We sent a code to <AppText variant="strong">{email}</AppText>. It’s valid for{' '}
          {SIGN_IN_CODE_LIFETIME_MINUTES} minutes.
        </AppText>
        <TextField
          {...bindTextField(form, 'code')}
          label="6-digit code"
          hint={codeRequest.isSuccess ? 'A new code is on its way. Use the newest one.' : undefined}
          error={form.getError('code') ?? getSignInErrorText(signIn.error)}
          keyboardType="number-pad"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={form.submit}
        />
        <Button
          variant="text"
          label="Send a new code"
          isBusy={codeRequest.isPending}
          onPress={requestNewCode}
        />
        <ErrorText message={getSignInErrorText(codeRequest.error)} />
      </ScrollContent>
    </Screen>
  );
}
