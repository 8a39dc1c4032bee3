import { requestCodeEndpoint } from '@coached/api/endpoints/auth';
import { getErrorText } from '@coached/api/getErrorText';
import { sendRequest } from '@coached/api/sendRequest';
import { Button, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { connection } from '../../api/apiClient.ts';
import { useSchemaForm } from '../../forms/useSchemaForm.ts';

type EmailFormProps = { initialEmail: string; onCodeSent: (email: string) => void };

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactElement {
  const requestCode = useMutation({
    mutationFn: (email: string) =>
      sendRequest(connection, requestCodeEndpoint, { body: { email } }),
    onSuccess: (_response, email) => onCodeSent(email),
  });
  const { form, handleSubmit } = useSchemaForm({
    schema: requestCodeEndpoint.body,
    initialValues: { email: initialEmail },
    onSubmit: ({ email }) => requestCode.mutate(email),
  });

  return (
    <form noValidate onSubmit={handleSubmit}>
      <TextInput
        label="Email"
        type="email"
        autoComplete="email"
        size="md"
        autoFocus
        {...form.getInputProps('email')}
        error={form.errors.email ?? (requestCode.error && getErrorText(requestCode.error))}
      />
      <Button type="submit" size="md" mt="md" fullWidth loading={requestCode.isPending}>
        Email me a code
      </Button>
    </form>
  );
}
