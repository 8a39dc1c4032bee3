import { z } from 'zod';
import { localDateSchema } from './localDate.ts';
import { createTextSchema } from './text.ts';
import { focusSchema, workoutFormatSchema } from './trainingOptions.ts';
import { roundForStorage } from './units.ts';
import { blockSchema, loadKgSchema, MAX_BLOCK_COUNT } from './workout.ts';
import { formatParamsSchema } from './workoutTiming.ts';
import { timestampSchema, timezoneSchema } from './zonedTime.ts';

export const MAX_LOG_DURATION_SEC = 600 * 60;
const MIN_ACTIVITY_DURATION_SEC = 60;
const DURATION_MESSAGE = 'Enter a duration from 1 to 600 minutes.';
const DISTANCE_MESSAGE = 'Enter a distance above 0 and at most 300 km (186 mi).';
const TIME_MESSAGE = 'Enter a time from 1 second to 600 minutes.';
const COUNT_MESSAGE = 'Enter a whole number from 0 to 9999.';

export const activityTypeSchema = z.enum(['run', 'ride', 'swim', 'walk', 'other']);
export type ActivityType = z.infer<typeof activityTypeSchema>;

export const ACTIVITY_LABELS: Record<ActivityType, string> = {
  run: 'Run',
  ride: 'Ride',
  swim: 'Swim',
  walk: 'Walk',
  other: 'Other activity',
};

const loadSchema = z.object({ movementId: z.uuid().toLowerCase(), loadKg: loadKgSchema });
export type Load = z.infer<typeof loadSchema>;

/** The main part as the member performed it, after "Adapt for me". */
const adaptationSchema = z.object({
  blocks: z.array(blockSchema).min(1).max(MAX_BLOCK_COUNT),
  formatParams: formatParamsSchema,
});
export type Adaptation = z.infer<typeof adaptationSchema>;

const countSchema = z.int(COUNT_MESSAGE).min(0, COUNT_MESSAGE).max(9999, COUNT_MESSAGE);

const editableFields = {
  activityType: activityTypeSchema.nullable(),
  startedAt: timestampSchema,
  timezone: timezoneSchema,
  /** Excludes pauses. */
  durationSec: z
    .int(DURATION_MESSAGE)
    .min(1, DURATION_MESSAGE)
    .max(MAX_LOG_DURATION_SEC, DURATION_MESSAGE),
  distanceKm: z
    .number()
    .overwrite(roundForStorage)
    .positive(DISTANCE_MESSAGE)
    .max(300, DISTANCE_MESSAGE)
    .nullable(),
  /** Completed rounds of an AMRAP or a circuit, or completed intervals of an EMOM. */
  rounds: countSchema.nullable(),
  extraReps: countSchema.nullable(),
  timeSec: z
    .int(TIME_MESSAGE)
    .min(1, TIME_MESSAGE)
    .max(MAX_LOG_DURATION_SEC, TIME_MESSAGE)
    .nullable(),
  /** False excludes `timeSec` and `rounds` from personal records. */
  isAsPrescribed: z.boolean(),
  isShared: z.boolean(),
  rpe: z.int().min(1).max(10).nullable(),
  loads: z.array(loadSchema).max(MAX_BLOCK_COUNT),
  note: createTextSchema(2000).nullable(),
};

const identityFields = {
  clientId: z.uuid(),
  kind: z.enum(['workout', 'activity']),
  workoutId: z.uuid().nullable(),
  adaptation: adaptationSchema.nullable(),
};

/** The fields of a log that the client supplies. */
export const logInputSchema = z
  .object({
    ...identityFields,
    ...editableFields,
    workoutId: identityFields.workoutId.default(null),
    adaptation: identityFields.adaptation.default(null),
    activityType: editableFields.activityType.default(null),
    distanceKm: editableFields.distanceKm.default(null),
    rounds: editableFields.rounds.default(null),
    extraReps: editableFields.extraReps.default(null),
    timeSec: editableFields.timeSec.default(null),
    isAsPrescribed: editableFields.isAsPrescribed.default(true),
    isShared: editableFields.isShared.default(true),
    rpe: editableFields.rpe.default(null),
    loads: editableFields.loads.default([]),
    note: editableFields.note.default(null),
  })
  .refine((log) => (log.kind === 'workout') === (log.workoutId !== null), {
    path: ['workoutId'],
    error: 'Required when kind is "workout", and not allowed otherwise',
  })
  .refine((log) => (log.kind === 'activity') === (log.activityType !== null), {
    path: ['activityType'],
    error: 'Required when kind is "activity", and not allowed otherwise',
  })
  .refine((log) => log.kind === 'workout' || log.durationSec >= MIN_ACTIVITY_DURATION_SEC, {
    path: ['durationSec'],
    error: DURATION_MESSAGE,
  });
export type LogInput = z.infer<typeof logInputSchema>;

/** An omitted field keeps its value. The edited log must still satisfy `logInputSchema`. */
export const logChangesSchema = z.object(editableFields).partial();
export type LogChanges = z.infer<typeof logChangesSchema>;

/** A log with the fields that `buildLog` derives. The server adds its `id`. */
export const workoutLogSchema = z.object({
  ...identityFields,
  ...editableFields,
  localDate: localDateSchema,
  /** The title of the workout when it was logged, or the name of the activity. */
  title: z.string(),
  workoutFormat: workoutFormatSchema.nullable(),
  focusTags: z.array(focusSchema),
});
export type WorkoutLog = z.infer<typeof workoutLogSchema>;

type LogOrder = Pick<WorkoutLog, 'startedAt' | 'clientId'>;

/** Orders logs from oldest to newest. `clientId` breaks ties, so every device has one order. */
export function compareLogs(first: LogOrder, second: LogOrder): number {
  if (first.startedAt !== second.startedAt) {
    return first.startedAt < second.startedAt ? -1 : 1;
  }
  return first.clientId < second.clientId ? -1 : 1;
}
