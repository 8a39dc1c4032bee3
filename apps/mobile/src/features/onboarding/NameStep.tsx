import { displayNameSchema } from '@coached/domain/profile';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useAccount } from '../../account/account.ts';
import { useForm } from '../../forms/useForm.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Button } from '../../ui/Button.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/scrolling.tsx';
import { DisplayNameField } from '../profile/DisplayNameField.tsx';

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
        <DisplayNameField form={form} returnKeyType="next" />
        <Button variant="text" label="Use a different email" onPress={signOut} />
      </ScrollContent>
    </Screen>
  );
}
