import {
  dismissCoachMessageEndpoint,
  getCoachMessageEndpoint,
  sendCoachMessageEndpoint,
} from '@coached/api/endpoints/coachMessages';
import type { Router } from '../../http/router.ts';
import { dismissMessage, findLatestMessage } from './queries.ts';
import { sendCoachMessage } from './sendCoachMessage.ts';

export function addCoachMessageRoutes(router: Router): void {
  router.addRoute(
    sendCoachMessageEndpoint,
    async ({ transaction, coachId, params, body, nowMs }) => {
      await sendCoachMessage(transaction, { ...body, id: params.messageId, coachId }, nowMs);
      return {};
    },
  );

  router.addRoute(getCoachMessageEndpoint, async ({ transaction, userId }) => ({
    message: await findLatestMessage(transaction, userId),
  }));

  router.addRoute(dismissCoachMessageEndpoint, async ({ transaction, userId, params }) => {
    await dismissMessage(transaction, { id: params.messageId, userId });
    return {};
  });
}
