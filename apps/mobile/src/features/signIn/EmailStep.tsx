import { requestCodeEndpoint } from '@coached/api/endpoints/auth';
import type { ReactElement } from 'react';
import { bindTextField, useForm } from '../../forms/useForm.ts';
import { Button } from '../../ui/Button.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/scrolling.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { getSignInErrorText } from './getSignInErrorText.ts';
import { useCodeRequest } from './useCodeRequest.ts';
import { WelcomeHero } from './WelcomeHero.tsx';

type EmailStepProps = { initialEmail: string; onCodeSent: (email: string) => void };

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const codeRequest = useCodeRequest();
  const form = useForm({
    initialValues: { email: initialEmail },
    schema: requestCodeEndpoint.body,
    onSubmit: ({ email }) => codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) }),
  });

  const footer = (
    <>
      <TextField
        {...bindTextField(form, 'email')}
        label="Email"
        hint="New or returning, we’ll email you a 6-digit code."
        error={form.getError('email') ?? getSignInErrorText(codeRequest.error)}
        placeholder="name@example.com"
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <Button
        variant="filled"
        label="Email me a code"
        isBusy={codeRequest.isPending}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <ScrollContent>
        <WelcomeHero />
      </ScrollContent>
    </Screen>
  );
}
