import { scheduleWrites } from '../features/calendar/scheduleWrites.ts';
import { challengeWrites } from '../features/challenges/challengeWrites.ts';
import { leaveCoachWrite } from '../features/coaches/communityState.ts';
import { dismissCoachMessageWrite } from '../features/coachMessages/coachMessageState.ts';
import { reactionWrites } from '../features/feed/reactionWrites.ts';
import { friendChallengeWrites } from '../features/friendChallenges/friendChallengeWrites.ts';
import { friendWrites } from '../features/friends/friendWrites.ts';
import { generatedWorkoutWrites } from '../features/generate/generatedWorkoutWrites.ts';
import { deleteLogWrite, editLogWrite, saveLogWrite } from '../features/logs/logWrites.ts';
import { moderationWrites } from '../features/moderation/moderationWrites.ts';
import { saveProfileWrite } from '../features/profile/profileState.ts';
import type { Write } from '../sync/write.ts';

/** Every kind of entry that the write queue can hold. */
export const WRITES: Write[] = [
  deleteLogWrite,
  dismissCoachMessageWrite,
  editLogWrite,
  leaveCoachWrite,
  saveLogWrite,
  saveProfileWrite,
  ...scheduleWrites,
  ...challengeWrites,
  ...reactionWrites,
  ...friendChallengeWrites,
  ...friendWrites,
  ...generatedWorkoutWrites,
  ...moderationWrites,
];
