import { z } from 'zod';
import { getWeekStart, localDateSchema, type LocalDate } from './localDate.ts';
import { avoidTagSchema } from './movement.ts';
import { notificationTypeSchema } from './notification.ts';
import { createTextSchema } from './text.ts';
import { goalSchema, levelSchema, setupSchema } from './trainingOptions.ts';
import { distanceUnitSchema, loadUnitSchema } from './units.ts';
import { timezoneSchema } from './zonedTime.ts';

export const DAYS_PER_WEEK_OPTIONS = [1, 2, 3, 4, 5, 6, 7];
export const SESSION_MINUTES_OPTIONS = [10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60];

export const displayNameSchema = createTextSchema(40).min(1, 'Enter your name.');

const weeklyGoalChangeSchema = z.object({ weekStart: localDateSchema, weeklyGoal: z.int() });
export type WeeklyGoalChange = z.infer<typeof weeklyGoalChangeSchema>;

/** An omitted optional field keeps its stored value. */
export const profileInputSchema = z.object({
  displayName: displayNameSchema,
  goal: goalSchema,
  daysPerWeek: z.int().min(1).max(7),
  sessionMinutes: z.int().min(10).max(60).multipleOf(5),
  setups: z.array(setupSchema).min(1, 'Choose at least one setup.').max(setupSchema.options.length),
  level: levelSchema,
  timezone: timezoneSchema,
  loadUnit: loadUnitSchema.optional(),
  distanceUnit: distanceUnitSchema.optional(),
  avoidTags: z.array(avoidTagSchema).max(avoidTagSchema.options.length).optional(),
  mutedNotificationTypes: z
    .array(notificationTypeSchema)
    .max(notificationTypeSchema.options.length)
    .optional(),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const profileSchema = profileInputSchema.required().extend({
  userId: z.uuid(),
  weeklyGoal: z.int(),
  /** Ordered by `weekStart`. Each goal applies from its week. */
  weeklyGoalHistory: z.array(weeklyGoalChangeSchema),
});
export type Profile = z.infer<typeof profileSchema>;

function appendGoalChange(
  history: WeeklyGoalChange[],
  change: WeeklyGoalChange,
): WeeklyGoalChange[] {
  const earlierChanges = history.filter(({ weekStart }) => weekStart < change.weekStart);
  const isUnchanged = earlierChanges.at(-1)?.weeklyGoal === change.weeklyGoal;
  return isUnchanged ? earlierChanges : [...earlierChanges, change];
}

type ProfileChange = { userId: string; input: ProfileInput; changeDate: LocalDate };

/** Returns the profile after `input`. `profile` is null during onboarding. */
export function applyProfileChange(
  profile: Profile | null,
  { userId, input, changeDate }: ProfileChange,
): Profile {
  return {
    ...input,
    userId,
    loadUnit: input.loadUnit ?? profile?.loadUnit ?? 'kg',
    distanceUnit: input.distanceUnit ?? profile?.distanceUnit ?? 'km',
    avoidTags: input.avoidTags ?? profile?.avoidTags ?? [],
    mutedNotificationTypes: input.mutedNotificationTypes ?? profile?.mutedNotificationTypes ?? [],
    weeklyGoal: input.daysPerWeek,
    weeklyGoalHistory: appendGoalChange(profile?.weeklyGoalHistory ?? [], {
      weekStart: getWeekStart(changeDate),
      weeklyGoal: input.daysPerWeek,
    }),
  };
}
