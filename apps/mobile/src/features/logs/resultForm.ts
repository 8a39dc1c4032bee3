import {
  durationTextSchema,
  numberTextSchema,
  toDurationText,
  toNumberText,
  type DurationText,
} from '@coached/domain/numberText';
import { convertFromMetric, loadUnitSchema, type LoadUnit } from '@coached/domain/units';
import { loadKgSchema } from '@coached/domain/workout';
import { workoutLogSchema } from '@coached/domain/workoutLog';
import { z } from 'zod';
import type { Form } from '../../forms/useForm.ts';
import { convertEditedValue } from './convertEditedValue.ts';

const logFields = workoutLogSchema.shape;

export type LoadValues = {
  movementId: string;
  unit: LoadUnit;
  text: string;
  initialLoadKg: number | null;
};

/** The field values of Session Summary, and of the editor for a workout log. */
export type ResultValues = {
  durationSec: DurationText;
  timeSec: DurationText;
  rounds: string;
  extraReps: string;
  isAsPrescribed: boolean;
  loads: LoadValues[];
  rpe: number | null;
  note: string;
  isShared: boolean;
};

/** Any form that has the fields of `ResultValues`. It may have others too. */
export type ResultForm = Pick<Form<ResultValues>, 'values' | 'setValue' | 'getError'>;

const loadFormSchema = z
  .object({
    movementId: z.string(),
    unit: loadUnitSchema,
    text: numberTextSchema,
    initialLoadKg: z.number().nullable(),
  })
  .transform(({ movementId, unit, text: load, initialLoadKg }) => ({
    movementId,
    loadKg: convertEditedValue(load ?? 0, unit, initialLoadKg),
  }))
  .pipe(z.object({ movementId: z.string(), loadKg: loadKgSchema }));

export const noteFormSchema = z
  .string()
  .trim()
  .transform((note) => note || null)
  .pipe(logFields.note);

export const resultFormSchema = z.object({
  durationSec: durationTextSchema.pipe(logFields.durationSec),
  timeSec: durationTextSchema.pipe(logFields.timeSec),
  rounds: numberTextSchema.pipe(logFields.rounds),
  extraReps: numberTextSchema.pipe(logFields.extraReps),
  isAsPrescribed: logFields.isAsPrescribed,
  loads: z.array(loadFormSchema).transform((loads) => loads.filter(({ loadKg }) => loadKg > 0)),
  rpe: logFields.rpe,
  note: noteFormSchema,
  isShared: logFields.isShared,
});
export type WorkoutResult = z.infer<typeof resultFormSchema>;

/** Gives the form one load field for each of `loadedMovementIds`. */
export function toResultValues(
  result: WorkoutResult,
  loadedMovementIds: readonly string[],
  unit: LoadUnit,
): ResultValues {
  return {
    durationSec: toDurationText(result.durationSec),
    timeSec: toDurationText(result.timeSec),
    rounds: toNumberText(result.rounds),
    extraReps: toNumberText(result.extraReps),
    isAsPrescribed: result.isAsPrescribed,
    loads: loadedMovementIds.map((movementId) => {
      const initialLoadKg =
        result.loads.find((load) => load.movementId === movementId)?.loadKg ?? null;
      const text = initialLoadKg === null ? '' : String(convertFromMetric(initialLoadKg, unit));
      return { movementId, unit, text, initialLoadKg };
    }),
    rpe: result.rpe,
    note: result.note ?? '',
    isShared: result.isShared,
  };
}
