import type { GoalUnit } from '@coached/domain/challenge';
import type { Goal, Level, Setup } from '@coached/domain/trainingOptions';
import type { Workout } from '@coached/domain/workout';
import type { ActivityType } from '@coached/domain/workoutLog';

export type MemberDefinition = {
  name: string;
  level: Level;
  daysPerWeek: number;
  /** The consecutive weeks at the goal, up to the last complete week in which the member trained. */
  streakWeekCount: number;
  /** The most recent weeks without a log, including the current one. */
  idleWeekCount?: number;
  /** `insertMember` chooses a value for each omitted field below. */
  joinedDaysAgo?: number;
  email?: string;
  goal?: Goal;
  activityTypes?: ActivityType[];
};

export type ChallengeDefinition = {
  title: string;
  status: 'draft' | 'active';
  /** The challenge starts on the Monday of this week, where 0 is the current week. */
  startWeekOffset: number;
  goalUnit: GoalUnit;
  goalTarget: number;
  workoutsByWeek: Workout[][];
};

export type CommunityDefinition = {
  coach: { email: string; name: string; bio: string; inviteCode: string };
  setup: Setup;
  announcement: string;
  /** Members repeat it every third week, so their records improve. */
  benchmark: Workout;
  /** Newest first. */
  picks: Workout[];
  /** Visible only in the studio. */
  draftWorkout: Workout;
  challenges: ChallengeDefinition[];
  members: MemberDefinition[];
};
