import type { LocalDate } from '@coached/domain/localDate';
import { numberTextSchema } from '@coached/domain/numberText';
import { convertFromMetric, type DistanceUnit } from '@coached/domain/units';
import {
  activityTypeSchema,
  logInputSchema,
  workoutLogSchema,
  type ActivityType,
  type LogInput,
} from '@coached/domain/workoutLog';
import { getLocalDate } from '@coached/domain/zonedTime';
import round from 'lodash/round';
import { z } from 'zod';
import { convertEditedValue } from '../logs/convertEditedValue.ts';
import { noteFormSchema } from '../logs/resultForm.ts';
import { createLogDateSchema, type LogDateContext } from './logDateForm.ts';

const logFields = workoutLogSchema.shape;

/** The fields have the names of the log's fields, so that each issue of `logInputSchema` finds its field. */
type ActivityValues = {
  activityType: ActivityType;
  date: LocalDate;
  /** Text in minutes. */
  durationSec: string;
  /** Text in the member's distance unit. */
  distanceKm: string;
  note: string;
  isShared: boolean;
};

type ActivityContext = LogDateContext & { clientId: string; distanceUnit: DistanceUnit };

export function getInitialActivityValues({
  log,
  nowMs,
  timezone,
  distanceUnit,
}: ActivityContext): ActivityValues {
  if (!log) {
    return {
      activityType: 'run',
      date: getLocalDate(nowMs, timezone),
      durationSec: '',
      distanceKm: '',
      note: '',
      isShared: true,
    };
  }
  return {
    activityType: log.activityType ?? 'other',
    date: log.localDate,
    durationSec: String(round(log.durationSec / 60, 2)),
    distanceKm:
      log.distanceKm === null ? '' : String(convertFromMetric(log.distanceKm, distanceUnit)),
    note: log.note ?? '',
    isShared: log.isShared,
  };
}

/** Converts `ActivityValues` to a log, and validates it with the schema that the server uses. */
export function createActivitySchema(context: ActivityContext): z.ZodType<LogInput> {
  const { clientId, distanceUnit, log } = context;
  return z
    .object({
      activityType: activityTypeSchema,
      date: createLogDateSchema(context),
      durationSec: numberTextSchema
        .transform((minuteCount) => Math.round((minuteCount ?? 0) * 60))
        .pipe(logFields.durationSec),
      distanceKm: numberTextSchema
        .transform((distance) =>
          distance === null
            ? null
            : convertEditedValue(distance, distanceUnit, log?.distanceKm ?? null),
        )
        .pipe(logFields.distanceKm),
      note: noteFormSchema,
      isShared: logFields.isShared,
    })
    .transform(({ date: logStart, ...fields }): z.input<typeof logInputSchema> => ({
      ...log,
      ...fields,
      ...logStart,
      clientId,
      kind: 'activity',
    }))
    .pipe(logInputSchema);
}
