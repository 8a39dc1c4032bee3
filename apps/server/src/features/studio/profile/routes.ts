import {
  getCoachProfileEndpoint,
  rotateInviteCodeEndpoint,
  saveCoachProfileEndpoint,
} from '@coached/api/endpoints/studioProfile';
import type { Router } from '../../../http/router.ts';
import { createInviteCode } from '../../coaches/createInviteCode.ts';
import { getCoachProfile, updateCoachProfile } from './queries.ts';

export function addStudioProfileRoutes(router: Router): void {
  router.addRoute(getCoachProfileEndpoint, ({ transaction, coachId }) =>
    getCoachProfile(transaction, coachId),
  );

  router.addRoute(saveCoachProfileEndpoint, ({ transaction, coachId, body }) =>
    updateCoachProfile(transaction, coachId, body),
  );

  router.addRoute(rotateInviteCodeEndpoint, ({ transaction, coachId }) =>
    updateCoachProfile(transaction, coachId, { inviteCode: createInviteCode() }),
  );
}
