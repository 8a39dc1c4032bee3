import { localDateSchema } from '@coached/domain/localDate';
import { formatCount } from '@coached/domain/text';
import { getLocalDateTime, toTimestamp, type Timestamp } from '@coached/domain/zonedTime';
import { Button, Group, Radio, Stack, Text, TextInput } from '@mantine/core';
import { Users } from 'lucide-react';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useSchemaForm } from '../../forms/useSchemaForm.ts';
import { BROWSER_TIMEZONE } from '../../ui/browserTime.ts';
import { DialogActions } from '../../ui/DialogActions.tsx';
import { useCoach } from '../session/useCoach.ts';

/** `dateTime` is the value of a `datetime-local` input, which `Date` reads as local time. */
function isFutureDateTime(dateTime: string): boolean {
  return (
    localDateSchema.safeParse(dateTime.split('T')[0]).success && Date.parse(dateTime) > Date.now()
  );
}

const publishAtSchema = z
  .object({ timing: z.enum(['now', 'later']), dateTime: z.string() })
  .refine(({ timing, dateTime }) => timing === 'now' || isFutureDateTime(dateTime), {
    path: ['dateTime'],
    error: 'Choose a date and time in the future.',
  })
  .transform(({ timing, dateTime }) =>
    timing === 'now' ? null : toTimestamp(Date.parse(dateTime)),
  );

function toFormValues(scheduledAt: Timestamp | undefined): z.input<typeof publishAtSchema> {
  if (scheduledAt === undefined) {
    return { timing: 'now', dateTime: '' };
  }
  const { date, time } = getLocalDateTime(Date.parse(scheduledAt), BROWSER_TIMEZONE);
  return { timing: 'later', dateTime: `${date}T${time}` };
}

export type PublishFormProps = {
  scheduledAt?: Timestamp;
  isPending: boolean;
  /** `publishAt` is null to publish now. */
  onPublish: (publishAt: Timestamp | null) => void;
  onClose: () => void;
};

export function PublishForm({
  scheduledAt,
  isPending,
  onPublish,
  onClose,
}: PublishFormProps): ReactElement {
  const { memberCount } = useCoach();
  const { form, handleSubmit } = useSchemaForm({
    schema: publishAtSchema,
    initialValues: toFormValues(scheduledAt),
    onSubmit: onPublish,
  });
  const isLater = form.values.timing === 'later';

  return (
    <form noValidate onSubmit={handleSubmit}>
      <Stack mt="md">
        <Radio.Group label="When" {...form.getInputProps('timing')}>
          <Group mt={6} gap="xl">
            <Radio value="now" label="Now" />
            <Radio value="later" label="Later" />
          </Group>
        </Radio.Group>
        {isLater && (
          <TextInput
            type="datetime-local"
            label="Date and time"
            description={`In your time zone, ${BROWSER_TIMEZONE.replaceAll('_', ' ')}`}
            {...form.getInputProps('dateTime')}
          />
        )}
        <Group gap="xs" c="dimmed">
          <Users size={18} />
          <Text>Visible to {formatCount(memberCount, 'member')}</Text>
        </Group>
      </Stack>
      <DialogActions onCancel={onClose}>
        <Button type="submit" loading={isPending} data-autofocus>
          {isLater ? 'Schedule' : 'Publish'}
        </Button>
      </DialogActions>
    </form>
  );
}
