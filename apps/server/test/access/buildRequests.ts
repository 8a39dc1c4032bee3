import { randomUUID } from 'node:crypto';
import { AIR_SQUAT } from '../studioWorkoutFixtures.ts';
import { TEST_START_TIME } from '../testClock.ts';
import { createTestEmail, TEST_PROFILE } from '../testUsers.ts';
import { BLOCK, FIRST_PAGE, LOG_FIELDS, WORKOUT } from './requestFields.ts';

function buildPublicRequests({ owner }) {
  const wrongCode = { body: { email: owner.email, code: '000000' } };
  const unknownToken = { body: { refreshToken: 'unknown' } };
  return {
    'GET /health': {},
    'POST /v1/auth/codes': { body: { email: createTestEmail() } },
    'POST /v1/auth/sessions': wrongCode,
    'POST /v1/auth/refresh': unknownToken,
    'POST /v1/auth/sign_out': unknownToken,
    'POST /v1/studio/session': wrongCode,
    'POST /v1/studio/session/refresh': {},
    'DELETE /v1/studio/session': {},
    'POST /v1/subscription/app_store/notifications': { body: { signedPayload: 'unsigned' } },
    'POST /v1/subscription/google_play/notifications': { body: { message: { data: 'e30=' } } },
  };
}

function buildAccountRequests() {
  return {
    'GET /v1/account': {},
    'GET /v1/account/export': {},
    'DELETE /v1/account': {},
    'GET /v1/profile': {},
    'PUT /v1/profile': {
      body: { ...TEST_PROFILE, avoidTags: ['jumping'], changedAt: TEST_START_TIME },
    },
    'PUT /v1/push_device': { body: { service: 'apns', token: 'device-token' } },
    'GET /v1/subscription': {},
    'POST /v1/subscription/purchases': {
      body: { store: 'app_store', purchaseToken: `test:annual:${randomUUID()}` },
    },
    'POST /v1/subscription/app_store/trial_denials': {
      body: { plan: 'annual', appTransactionId: '1' },
    },
  };
}

function buildTrainingRequests(
  { owner, pick, sharedLog, generatedWorkout, scheduleEntry },
  { newId },
) {
  const logParams = { clientId: sharedLog.clientId };
  return {
    'GET /v1/movements': {},
    'GET /v1/workouts': {
      query: { ...FIRST_PAGE, focus: 'lower', minMinutes: 5, search: 'squat' },
    },
    'GET /v1/workouts/:workoutId': { params: { workoutId: generatedWorkout.id } },
    'PUT /v1/generated_workouts/:workoutId': {
      params: { workoutId: newId ?? generatedWorkout.id },
      body: WORKOUT,
    },
    'POST /v1/logs': {
      body: {
        ...LOG_FIELDS,
        clientId: newId ?? sharedLog.clientId,
        kind: 'workout',
        workoutId: pick.id,
        adaptation: { blocks: [BLOCK], formatParams: { capSec: 600 } },
      },
    },
    'GET /v1/logs': { query: FIRST_PAGE },
    'PATCH /v1/logs/:clientId': { params: logParams, body: LOG_FIELDS },
    'DELETE /v1/logs/:clientId': { params: logParams },
    'GET /v1/log_revisions': { query: { afterRevision: 0 } },
    'GET /v1/personal_records': {},
    'GET /v1/streak_for/:userId': {
      params: { userId: owner.userId },
      query: { today: '2027-01-13' },
    },
    'GET /v1/scheduled_workouts': {
      query: { ...FIRST_PAGE, startsFrom: TEST_START_TIME, startsBefore: '2028-01-01T00:00:00Z' },
    },
    'PUT /v1/scheduled_workouts/:entryId': {
      params: { entryId: newId ?? scheduleEntry.id },
      body: { workoutId: pick.id, startsAt: TEST_START_TIME, reminderMin: 30 },
    },
    'DELETE /v1/scheduled_workouts/:entryId': { params: { entryId: scheduleEntry.id } },
  };
}

function buildCommunityRequests({ coachId, challenge, message }) {
  const params = { coachId };
  return {
    'GET /v1/coaches': { query: { search: 'Maya' } },
    'GET /v1/coaches/:coachId': { params },
    'GET /v1/coaches/:coachId/picks': { params },
    'GET /v1/coaches/:coachId/challenges': { params, query: FIRST_PAGE },
    'PUT /v1/coaches/:coachId/membership': { params },
    'DELETE /v1/coaches/:coachId/membership': { params },
    'GET /v1/community': {},
    'GET /v1/announcement': {},
    'GET /v1/coach_messages/latest': {},
    'PUT /v1/coach_messages/:messageId/dismissal': { params: { messageId: message.messageId } },
    'GET /v1/challenges/:challengeId': { params: challenge.params },
    'PUT /v1/challenges/:challengeId/entry': { params: challenge.params },
    'GET /v1/challenge_progress/:challengeId': { params: challenge.params },
  };
}

function buildFeedRequests({ sharedLog, ownerComment, partnerComment }, { newId }) {
  const logId = sharedLog.id;
  return {
    'GET /v1/feed': { query: FIRST_PAGE },
    'GET /v1/posts/:logId': { params: { logId } },
    'GET /v1/posts/:logId/comments': { params: { logId }, query: FIRST_PAGE },
    'DELETE /v1/posts/:logId/reactions/:symbol': { params: { logId, symbol: 'kudos' } },
    'PUT /v1/reactions/:reactionId': {
      params: { reactionId: newId ?? ownerComment.id },
      body: { logId, type: 'comment', text: 'Well done' },
    },
    'DELETE /v1/reactions/:reactionId': { params: { reactionId: ownerComment.id } },
    'POST /v1/reports': {
      body: { targetType: 'comment', targetId: partnerComment.id, reason: 'Spam' },
    },
  };
}

function buildFriendRequests({ pick, friendChallenge }, { newId, otherUserId }) {
  const otherUser = { params: { userId: otherUserId } };
  const receivedChallenge = { params: { friendChallengeId: friendChallenge.id } };
  return {
    'GET /v1/members': { query: { search: 'Olga' } },
    'GET /v1/leaderboard': { query: { scope: 'teammates' } },
    'GET /v1/friendships': {},
    'PUT /v1/friendships/:userId': otherUser,
    'DELETE /v1/friendships/:userId': otherUser,
    'GET /v1/blocks': { query: FIRST_PAGE },
    'PUT /v1/blocks/:userId': otherUser,
    'DELETE /v1/blocks/:userId': otherUser,
    'GET /v1/friend_challenges': {},
    'PUT /v1/friend_challenges/:friendChallengeId': {
      params: { friendChallengeId: newId ?? friendChallenge.id },
      body: { toId: otherUserId, workoutId: pick.id },
    },
    'POST /v1/friend_challenges/:friendChallengeId/accept': receivedChallenge,
    'POST /v1/friend_challenges/:friendChallengeId/decline': receivedChallenge,
  };
}

function buildStudioContentRequests({ pick, draftWorkout, movement, draftChallenge }, { newId }) {
  const params = { workoutId: draftWorkout.id };
  return {
    'GET /v1/studio/workouts': { query: { ...FIRST_PAGE, search: 'pick', status: 'active' } },
    'GET /v1/studio/workouts/:workoutId': { params },
    'PUT /v1/studio/workouts/:workoutId': { params, body: WORKOUT },
    'PATCH /v1/studio/workouts/:workoutId': { params, body: { isArchived: true } },
    'GET /v1/studio/picks': {},
    'PATCH /v1/studio/picks': { body: { workoutIds: [pick.id, draftWorkout.id] } },
    'PUT /v1/studio/picks/:workoutId': { params, body: { publishAt: '2027-07-01T00:00:00Z' } },
    'DELETE /v1/studio/picks/:workoutId': { params },
    'PUT /v1/studio/movements/:movementId': {
      params: { movementId: movement.id },
      body: {
        sourceMovementId: AIR_SQUAT.id,
        name: 'Box Squat',
        cues: ['Sit.', 'Stand.'],
        clipUrl: '',
      },
    },
    'GET /v1/studio/challenges': { query: FIRST_PAGE },
    'GET /v1/studio/challenges/:challengeId': { params: draftChallenge.params },
    'PUT /v1/studio/challenges/:challengeId': {
      params: { challengeId: newId ?? draftChallenge.id },
      body: {
        title: 'February Engine',
        status: 'active',
        startDate: '2027-02-01',
        goalUnit: 'minutes',
        goalTarget: 1000,
        workoutIdsByWeek: [[pick.id], []],
      },
    },
    'DELETE /v1/studio/challenges/:challengeId': { params: draftChallenge.params },
  };
}

function buildStudioCommunityRequests({ owner, pick, message, report }, { newId, otherUserId }) {
  return {
    'GET /v1/studio/home': {},
    'GET /v1/studio/mean_weekly_goal': {},
    'GET /v1/studio/profile': {},
    'PUT /v1/studio/profile': {
      body: { name: 'Ines', bio: 'Kettlebells.', defaultLoadUnit: 'kg' },
    },
    'POST /v1/studio/profile/invite_code': {},
    'PUT /v1/studio/announcement': { body: { text: 'Rest day tomorrow.' } },
    'DELETE /v1/studio/announcement': {},
    'GET /v1/studio/members': { query: { ...FIRST_PAGE, search: 'Olga' } },
    'DELETE /v1/studio/members/:userId': { params: { userId: owner.userId } },
    'PUT /v1/studio/messages/:messageId': {
      params: { messageId: newId ?? message.messageId },
      body: { userId: otherUserId, text: 'Try this one.', workoutId: pick.id },
    },
    'GET /v1/studio/reports': { query: FIRST_PAGE },
    'PATCH /v1/studio/reports/:reportId': {
      params: { reportId: report.id },
      body: { status: 'removed' },
    },
  };
}

type RequestOptions = {
  /** The user whom a request befriends, blocks, challenges or messages. */
  otherUserId: string;
  /** The id of the row that a request creates. Without it, the request reuses one of `scenario`. */
  newId?: string;
};

/** Returns a well-formed request about the data of `scenario` for each endpoint name. */
export function buildRequests(scenario, options: RequestOptions) {
  return {
    ...buildPublicRequests(scenario),
    ...buildAccountRequests(),
    ...buildTrainingRequests(scenario, options),
    ...buildCommunityRequests(scenario),
    ...buildFeedRequests(scenario, options),
    ...buildFriendRequests(scenario, options),
    ...buildStudioContentRequests(scenario, options),
    ...buildStudioCommunityRequests(scenario, options),
  };
}
