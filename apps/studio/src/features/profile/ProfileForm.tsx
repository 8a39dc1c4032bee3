import { saveCoachProfileEndpoint } from '@coached/api/endpoints/studioProfile';
import { coachProfileInputSchema } from '@coached/domain/coachProfile';
import { loadUnitSchema } from '@coached/domain/units';
import { Button, NativeSelect, Stack, Textarea, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useApiMutation } from '../../api/useApiMutation.ts';
import { listOptions } from '../../forms/listOptions.ts';
import { useSchemaForm } from '../../forms/useSchemaForm.ts';
import { useCoach } from '../session/useCoach.ts';

const LOAD_UNIT_OPTIONS = listOptions({ none: 'Ask me each time', kg: 'Kilograms', lb: 'Pounds' });

const profileFormSchema = coachProfileInputSchema.extend({
  defaultLoadUnit: z.union([loadUnitSchema, z.literal('none').transform(() => null)]),
});

export function ProfileForm(): ReactElement {
  const { name, bio, defaultLoadUnit } = useCoach();
  const saveProfile = useApiMutation(saveCoachProfileEndpoint, { successText: 'Profile saved.' });
  const { form, handleSubmit } = useSchemaForm({
    schema: profileFormSchema,
    initialValues: { name, bio, defaultLoadUnit: defaultLoadUnit ?? 'none' },
    onSubmit: (body) => saveProfile.mutate({ body }),
  });

  return (
    <form noValidate onSubmit={handleSubmit}>
      <Stack>
        <TextInput label="Name" autoComplete="name" {...form.getInputProps('name')} />
        <Textarea label="Bio" autosize minRows={5} {...form.getInputProps('bio')} />
        <NativeSelect
          label="Load unit"
          description="For loads that you write without a unit, like “95/65”."
          data={LOAD_UNIT_OPTIONS}
          {...form.getInputProps('defaultLoadUnit')}
        />
      </Stack>
      <Button type="submit" mt="lg" loading={saveProfile.isPending}>
        Save
      </Button>
    </form>
  );
}
