import { announcementInputSchema } from '@coached/domain/coachMessage';
import { timestampSchema } from '@coached/domain/zonedTime';
import { z } from 'zod';
import { defineEndpoint, emptyResponseSchema } from '../endpoint.ts';

const announcementSchema = z.object({
  coachName: z.string(),
  text: z.string(),
  pinnedAt: timestampSchema,
});
export type Announcement = z.infer<typeof announcementSchema>;

export const getAnnouncementEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/announcement',
  summary: 'Get the pinned announcement of the caller’s community',
  access: 'signedIn',
  response: z.object({ announcement: announcementSchema.nullable() }),
});

export const pinAnnouncementEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/studio/announcement',
  summary: 'Pin an announcement above the feed, replacing the previous one',
  access: 'coach',
  body: announcementInputSchema,
  response: emptyResponseSchema,
});

export const unpinAnnouncementEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/v1/studio/announcement',
  summary: 'Remove the pinned announcement',
  access: 'coach',
  response: emptyResponseSchema,
});
