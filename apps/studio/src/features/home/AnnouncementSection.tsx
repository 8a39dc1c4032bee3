import {
  getAnnouncementEndpoint,
  pinAnnouncementEndpoint,
  unpinAnnouncementEndpoint,
} from '@coached/api/endpoints/announcement';
import { announcementInputSchema } from '@coached/domain/coachMessage';
import { Badge, Button, Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../api/useApiMutation.ts';
import { useApiQuery } from '../../api/useApiQuery.ts';
import { useSchemaForm } from '../../forms/useSchemaForm.ts';
import { QueryContent } from '../../ui/QueryContent.tsx';
import { Section } from '../../ui/Section.tsx';
import { MessageTextarea } from './MessageTextarea.tsx';

/** Unpinning keeps the text in the field, so that it can be pinned again. */
function AnnouncementForm({ pinnedText }: { pinnedText: string | undefined }): ReactElement {
  const pin = useApiMutation(pinAnnouncementEndpoint, { successText: 'Announcement pinned.' });
  const unpin = useApiMutation(unpinAnnouncementEndpoint, {
    successText: 'Announcement unpinned.',
  });
  const { form, handleSubmit } = useSchemaForm({
    schema: announcementInputSchema,
    initialValues: { text: pinnedText ?? '' },
    onSubmit: (body) => pin.mutate({ body }),
  });
  const isPinned = pinnedText !== undefined;

  return (
    <form noValidate onSubmit={handleSubmit}>
      <MessageTextarea label="Text" {...form.getInputProps('text')} />
      <Group justify="flex-end" gap="xs">
        {isPinned && (
          <Button variant="subtle" loading={unpin.isPending} onClick={() => unpin.mutate({})}>
            Unpin
          </Button>
        )}
        <Button type="submit" variant="default" loading={pin.isPending}>
          {isPinned ? 'Update' : 'Pin to the feed'}
        </Button>
      </Group>
    </form>
  );
}

export function AnnouncementSection(): ReactElement {
  const query = useApiQuery(getAnnouncementEndpoint, {});
  return (
    <Section
      title="Announcement"
      description="Every member sees it above the feed."
      actions={query.data?.announcement && <Badge color="success">Pinned</Badge>}
    >
      <QueryContent query={query}>
        {({ announcement }) => <AnnouncementForm pinnedText={announcement?.text} />}
      </QueryContent>
    </Section>
  );
}
