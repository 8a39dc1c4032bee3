import { displayNameSchema } from '@coached/domain/profile';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useAccount } from '../../account/account.ts';
import { bindTextField, useForm } from '../../forms/useForm.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Button } from '../../ui/Button.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/scrolling.tsx';
import { TextField } from '../../ui/TextField.tsx';

const nameFormSchema = z.object({ displayName: displayNameSchema });

type NameStepProps = { initialName: string; onContinue: (displayName: string) => void };

export function NameStep({ initialName, onContinue }: NameStepProps): ReactElement {
  const { signOut } = useAccount();
  const form = useForm({
    initialValues: { displayName: initialName },
    schema: nameFormSchema,
    onSubmit: ({ displayName }) => onContinue(displayName),
  });
  return (
    <Screen
      title="Welcome"
      footer={<Button variant="filled" label="Continue" onPress={form.submit} />}
    >
      <ScrollContent>
        <AppText color="muted">Tell us your name, then answer five quick questions.</AppText>
        <TextField
          {...bindTextField(form, 'displayName')}
          label="Your name"
          hint="Other members see this name, never your email."
          autoComplete="name"
          autoCapitalize="words"
          autoFocus
          returnKeyType="next"
          onSubmitEditing={form.submit}
        />
        <Button variant="text" label="Use a different email" onPress={signOut} />
      </ScrollContent>
    </Screen>
  );
}
