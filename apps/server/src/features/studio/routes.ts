import type { Router } from '../../http/router.ts';
import type { Services } from '../../services.ts';
import { addStudioChallengeRoutes } from './challenges/routes.ts';
import { addStudioHomeRoutes } from './home/routes.ts';
import { addStudioMemberRoutes } from './members/routes.ts';
import { addStudioMovementRoutes } from './movements/routes.ts';
import { addStudioPickRoutes } from './picks/routes.ts';
import { addStudioProfileRoutes } from './profile/routes.ts';
import { addStudioReportRoutes } from './reports/routes.ts';
import { addStudioSessionRoutes } from './session/routes.ts';
import { addStudioWorkoutRoutes } from './workouts/routes.ts';

export function addStudioRoutes(router: Router, services: Services): void {
  addStudioChallengeRoutes(router);
  addStudioHomeRoutes(router);
  addStudioMemberRoutes(router);
  addStudioMovementRoutes(router);
  addStudioPickRoutes(router);
  addStudioProfileRoutes(router);
  addStudioReportRoutes(router);
  addStudioSessionRoutes(router, services);
  addStudioWorkoutRoutes(router);
}
