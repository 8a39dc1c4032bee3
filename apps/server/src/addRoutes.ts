import { addAccountRoutes } from './features/account/routes.ts';
import { addAuthRoutes } from './features/auth/routes.ts';
import { addCoachRoutes } from './features/coaches/routes.ts';
import { addHealthRoutes } from './features/health/routes.ts';
import { addLogRoutes } from './features/logs/routes.ts';
import { addMovementRoutes } from './features/movements/routes.ts';
import { addPickRoutes } from './features/picks/routes.ts';
import { addProfileRoutes } from './features/profile/routes.ts';
import { addStreakRoutes } from './features/streaks/routes.ts';
import { addSubscriptionRoutes } from './features/subscriptions/routes.ts';
import { addWorkoutRoutes } from './features/workouts/routes.ts';
import type { Router } from './http/router.ts';
import type { Services } from './services.ts';

export function addRoutes(router: Router, services: Services): void {
  addAccountRoutes(router);
  addAuthRoutes(router, services);
  addCoachRoutes(router);
  addHealthRoutes(router);
  addLogRoutes(router);
  addMovementRoutes(router);
  addPickRoutes(router);
  addProfileRoutes(router);
  addStreakRoutes(router);
  addSubscriptionRoutes(router, services);
  addWorkoutRoutes(router);
}
