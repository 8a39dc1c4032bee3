// The status that each role in callers.ts receives for the requests in buildRequests.ts, which name
// the owner's ids. A 200 for a write means that it acted on the caller's own data, or on nothing.

/** Every signed-in role receives `status`, unless `exceptions` names it. */
function forSignedIn(status: number, exceptions = {}) {
  return {
    noToken: 401,
    deletedUser: 401,
    visitor: status,
    stranger: status,
    teammate: status,
    friend: status,
    blockedMember: status,
    otherCoach: status,
    ...exceptions,
  };
}

function forEveryone(status: number) {
  return forSignedIn(status, { noToken: status, deletedUser: status });
}

function forSubscribers(status: number, exceptions = {}) {
  return forSignedIn(status, { visitor: 402, ...exceptions });
}

function forCoaches(status: number) {
  return forSignedIn(403, { otherCoach: status });
}

/** A post exists only for the friends and the community of its author. */
function forPostReaders(status: number, exceptions = {}) {
  return forSignedIn(404, { visitor: status, teammate: status, friend: status, ...exceptions });
}

export const EXPECTED_STATUSES = {
  'GET /health': forEveryone(200),
  'POST /v1/auth/codes': forEveryone(200),
  'POST /v1/auth/sessions': forEveryone(400),
  'POST /v1/auth/refresh': forEveryone(401),
  'POST /v1/auth/sign_out': forEveryone(200),
  'POST /v1/studio/session': forEveryone(400),
  'POST /v1/studio/session/refresh': forEveryone(401),
  'DELETE /v1/studio/session': forEveryone(200),
  'POST /v1/subscription/app_store/notifications': forEveryone(401),
  'POST /v1/subscription/google_play/notifications': forEveryone(401),

  'GET /v1/account': forSignedIn(200),
  'GET /v1/account/export': forSignedIn(200),
  'DELETE /v1/account': forSignedIn(200),
  'GET /v1/profile': forSignedIn(200),
  'PUT /v1/profile': forSignedIn(200),
  'PUT /v1/push_device': forSignedIn(200),
  'GET /v1/subscription': forSignedIn(200),
  'POST /v1/subscription/purchases': forSignedIn(200),
  'POST /v1/subscription/app_store/trial_denials': forSignedIn(200),

  'GET /v1/movements': forSignedIn(200),
  'GET /v1/workouts': forSignedIn(200),
  'GET /v1/workouts/:workoutId': forSignedIn(404),
  'PUT /v1/generated_workouts/:workoutId': forSubscribers(409),
  'POST /v1/logs': forSubscribers(200),
  'GET /v1/logs': forSignedIn(200),
  'PATCH /v1/logs/:clientId': forSignedIn(404),
  'DELETE /v1/logs/:clientId': forSignedIn(404),
  'GET /v1/log_revisions': forSignedIn(200),
  'GET /v1/personal_records': forSubscribers(200),
  'GET /v1/streak_for/:userId': forSignedIn(403),
  'GET /v1/scheduled_workouts': forSignedIn(200),
  'PUT /v1/scheduled_workouts/:entryId': forSubscribers(403),
  'DELETE /v1/scheduled_workouts/:entryId': forSignedIn(200),

  'GET /v1/coaches': forSignedIn(200),
  'GET /v1/coaches/:coachId': forSignedIn(200),
  'GET /v1/coaches/:coachId/picks': forSignedIn(200),
  'GET /v1/coaches/:coachId/challenges': forSignedIn(200),
  'PUT /v1/coaches/:coachId/membership': forSignedIn(200, { otherCoach: 403 }),
  'DELETE /v1/coaches/:coachId/membership': forSignedIn(200),
  'GET /v1/community': forSignedIn(200),
  'GET /v1/announcement': forSignedIn(200),
  'GET /v1/coach_messages/latest': forSignedIn(200),
  'PUT /v1/coach_messages/:messageId/dismissal': forSignedIn(200),
  'GET /v1/challenges/:challengeId': forSignedIn(200),
  'PUT /v1/challenges/:challengeId/entry': forSubscribers(403, {
    teammate: 200,
    blockedMember: 200,
  }),
  'GET /v1/challenge_progress/:challengeId': forSignedIn(200),

  'GET /v1/feed': forSignedIn(200),
  'GET /v1/posts/:logId': forPostReaders(200),
  'GET /v1/posts/:logId/comments': forPostReaders(200),
  'DELETE /v1/posts/:logId/reactions/:symbol': forSignedIn(200),
  'PUT /v1/reactions/:reactionId': forPostReaders(409, { visitor: 402 }),
  'DELETE /v1/reactions/:reactionId': forSignedIn(200, {
    visitor: 403,
    teammate: 403,
    friend: 403,
  }),
  'POST /v1/reports': forPostReaders(200),

  'GET /v1/members': forSubscribers(200),
  'GET /v1/leaderboard': forSubscribers(200),
  'GET /v1/friendships': forSignedIn(200),
  'PUT /v1/friendships/:userId': forSubscribers(200, { blockedMember: 404 }),
  'DELETE /v1/friendships/:userId': forSignedIn(200),
  'GET /v1/blocks': forSignedIn(200),
  'PUT /v1/blocks/:userId': forSignedIn(200),
  'DELETE /v1/blocks/:userId': forSignedIn(200),
  'GET /v1/friend_challenges': forSignedIn(200),
  'PUT /v1/friend_challenges/:friendChallengeId': forSubscribers(403, { friend: 409 }),
  'POST /v1/friend_challenges/:friendChallengeId/accept': forSubscribers(404),
  'POST /v1/friend_challenges/:friendChallengeId/decline': forSignedIn(404),

  'GET /v1/studio/workouts': forCoaches(200),
  'GET /v1/studio/workouts/:workoutId': forCoaches(404),
  'PUT /v1/studio/workouts/:workoutId': forCoaches(409),
  'PATCH /v1/studio/workouts/:workoutId': forCoaches(404),
  'GET /v1/studio/picks': forCoaches(200),
  'PATCH /v1/studio/picks': forCoaches(200),
  'PUT /v1/studio/picks/:workoutId': forCoaches(404),
  'DELETE /v1/studio/picks/:workoutId': forCoaches(200),
  'PUT /v1/studio/movements/:movementId': forCoaches(403),
  'GET /v1/studio/challenges': forCoaches(200),
  'GET /v1/studio/challenges/:challengeId': forCoaches(404),
  'PUT /v1/studio/challenges/:challengeId': forCoaches(403),
  'DELETE /v1/studio/challenges/:challengeId': forCoaches(404),

  'GET /v1/studio/home': forCoaches(200),
  'GET /v1/studio/mean_weekly_goal': forCoaches(200),
  'GET /v1/studio/profile': forCoaches(200),
  'PUT /v1/studio/profile': forCoaches(200),
  'POST /v1/studio/profile/invite_code': forCoaches(200),
  'PUT /v1/studio/announcement': forCoaches(200),
  'DELETE /v1/studio/announcement': forCoaches(200),
  'GET /v1/studio/members': forCoaches(200),
  'DELETE /v1/studio/members/:userId': forCoaches(404),
  'PUT /v1/studio/messages/:messageId': forCoaches(404),
  'GET /v1/studio/reports': forCoaches(200),
  'PATCH /v1/studio/reports/:reportId': forCoaches(404),
};
