import { signInToStudioEndpoint } from '@coached/api/endpoints/studioSession';
import { getErrorText } from '@coached/api/getErrorText';
import { sendRequest } from '@coached/api/sendRequest';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@coached/domain/signIn';
import { Button, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { connection } from '../../api/apiClient.ts';
import { useSchemaForm } from '../../forms/useSchemaForm.ts';

export type SignedInUser = { email: string; accessToken: string };

type CodeFormProps = {
  email: string;
  onSignedIn: (user: SignedInUser) => void;
  onBack: () => void;
};

export function CodeForm({ email, onSignedIn, onBack }: CodeFormProps): ReactElement {
  const signIn = useMutation({
    mutationFn: (code: string) =>
      sendRequest(connection, signInToStudioEndpoint, { body: { email, code } }),
    onSuccess: ({ accessToken }) => onSignedIn({ email, accessToken }),
  });
  const { form, handleSubmit } = useSchemaForm({
    schema: signInToStudioEndpoint.body,
    initialValues: { email, code: '' },
    onSubmit: ({ code }) => signIn.mutate(code),
  });

  return (
    <form noValidate onSubmit={handleSubmit}>
      <TextInput
        label="6-digit code"
        description={`Sent to ${email}. It expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        size="md"
        autoFocus
        {...form.getInputProps('code')}
        error={form.errors.code ?? (signIn.error && getErrorText(signIn.error))}
      />
      <Button type="submit" size="md" mt="md" fullWidth loading={signIn.isPending}>
        Sign in
      </Button>
      <Button variant="subtle" mt="xs" fullWidth onClick={onBack}>
        Request a new code
      </Button>
    </form>
  );
}
