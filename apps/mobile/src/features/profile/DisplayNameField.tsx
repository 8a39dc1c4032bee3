import type { ReactElement } from 'react';
import { bindTextField, type TextForm } from '../../forms/useForm.ts';
import { TextField } from '../../ui/TextField.tsx';

type DisplayNameFieldProps = {
  form: TextForm<'displayName'> & { submit: () => void };
  returnKeyType: 'next' | 'done';
};

export function DisplayNameField({ form, returnKeyType }: DisplayNameFieldProps): ReactElement {
  return (
    <TextField
      {...bindTextField(form, 'displayName')}
      label="Your name"
      hint="Other members see this name, never your email."
      autoComplete="name"
      autoCapitalize="words"
      autoFocus
      returnKeyType={returnKeyType}
      onSubmitEditing={form.submit}
    />
  );
}
