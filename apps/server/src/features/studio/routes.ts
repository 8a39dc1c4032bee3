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

const AREA_REGISTRATIONS: ((router: Router, services: Services) => void)[] = [
  addStudioChallengeRoutes,
  addStudioHomeRoutes,
  addStudioMemberRoutes,
  addStudioMovementRoutes,
  addStudioPickRoutes,
  addStudioProfileRoutes,
  addStudioReportRoutes,
  addStudioSessionRoutes,
  addStudioWorkoutRoutes,
];

export function addStudioRoutes(router: Router, services: Services): void {
  for (const addAreaRoutes of AREA_REGISTRATIONS) {
    addAreaRoutes(router, services);
  }
}
