import { addAccountRoutes } from './features/account/routes.ts';
import { addAnnouncementRoutes } from './features/announcement/routes.ts';
import { addAuthRoutes } from './features/auth/routes.ts';
import { addChallengeRoutes } from './features/challenges/routes.ts';
import { addCoachRoutes } from './features/coaches/routes.ts';
import { addCoachMessageRoutes } from './features/coachMessages/routes.ts';
import { addFeedRoutes } from './features/feed/routes.ts';
import { addFriendChallengeRoutes } from './features/friendChallenges/routes.ts';
import { addFriendRoutes } from './features/friends/routes.ts';
import { addGeneratedWorkoutRoutes } from './features/generatedWorkouts/routes.ts';
import { addHealthRoutes } from './features/health/routes.ts';
import { addLeaderboardRoutes } from './features/leaderboard/routes.ts';
import { addLogRoutes } from './features/logs/routes.ts';
import { addModerationRoutes } from './features/moderation/routes.ts';
import { addMovementRoutes } from './features/movements/routes.ts';
import { addPickRoutes } from './features/picks/routes.ts';
import { addProfileRoutes } from './features/profile/routes.ts';
import { addPushRoutes } from './features/push/routes.ts';
import { addRecordRoutes } from './features/records/routes.ts';
import { addScheduleRoutes } from './features/schedule/routes.ts';
import { addStreakRoutes } from './features/streaks/routes.ts';
import { addStudioRoutes } from './features/studio/routes.ts';
import { addSubscriptionRoutes } from './features/subscriptions/routes.ts';
import { addWorkoutRoutes } from './features/workouts/routes.ts';
import type { Router } from './http/router.ts';
import type { Services } from './services.ts';

const FEATURE_REGISTRATIONS: ((router: Router, services: Services) => void)[] = [
  addAccountRoutes,
  addAnnouncementRoutes,
  addAuthRoutes,
  addChallengeRoutes,
  addCoachMessageRoutes,
  addCoachRoutes,
  addFeedRoutes,
  addFriendChallengeRoutes,
  addFriendRoutes,
  addGeneratedWorkoutRoutes,
  addHealthRoutes,
  addLeaderboardRoutes,
  addLogRoutes,
  addModerationRoutes,
  addMovementRoutes,
  addPickRoutes,
  addProfileRoutes,
  addPushRoutes,
  addRecordRoutes,
  addScheduleRoutes,
  addStreakRoutes,
  addStudioRoutes,
  addSubscriptionRoutes,
  addWorkoutRoutes,
];

export function addRoutes(router: Router, services: Services): void {
  for (const addFeatureRoutes of FEATURE_REGISTRATIONS) {
    addFeatureRoutes(router, services);
  }
}
