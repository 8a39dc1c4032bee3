import {
  getAnnouncementEndpoint,
  pinAnnouncementEndpoint,
  unpinAnnouncementEndpoint,
} from '@coached/api/endpoints/announcement';
import type { Router } from '../../http/router.ts';
import { deleteAnnouncement, findAnnouncement, upsertAnnouncement } from './queries.ts';

export function addAnnouncementRoutes(router: Router): void {
  router.addRoute(getAnnouncementEndpoint, async ({ transaction }) => ({
    announcement: await findAnnouncement(transaction),
  }));

  router.addRoute(pinAnnouncementEndpoint, async ({ transaction, coachId, body }) => {
    await upsertAnnouncement(transaction, coachId, body.text);
    return {};
  });

  router.addRoute(unpinAnnouncementEndpoint, async ({ transaction, coachId }) => {
    await deleteAnnouncement(transaction, coachId);
    return {};
  });
}
