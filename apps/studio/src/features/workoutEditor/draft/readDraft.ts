import { estimateWorkoutMinutes } from '@coached/domain/estimateWorkoutSeconds';
import type { Movement, MovementById } from '@coached/domain/movement';
import { numberTextSchema } from '@coached/domain/numberText';
import { suggestWorkoutDetails, type WorkoutDetails } from '@coached/domain/suggestWorkoutDetails';
import { convertToMetric } from '@coached/domain/units';
import { workoutContentSchema, type Block, type Workout } from '@coached/domain/workout';
import type { FormatParams } from '@coached/domain/workoutTiming';
import type { z } from 'zod';
import type { BlockDraft } from './blockDraft.ts';
import { listSettingFields, parseSettingText, type TimingDraft } from './timingDraft.ts';
import type { BlockListName, WorkoutDraft } from './workoutDraft.ts';

/** Messages by the path of their field in `WorkoutContent`, such as `blocks.0.reps`. */
export type FieldErrors = Partial<Record<string, string>>;

export type DraftReading = {
  /** Null unless `fieldErrors` is empty. */
  workout: Workout | null;
  fieldErrors: FieldErrors;
  suggestions: WorkoutDetails;
};

/** Supplies the messages of the rules that `workoutContentSchema` states without one. */
const describeIssue: z.core.$ZodErrorMap = (issue) => {
  switch (issue.code) {
    case 'too_small':
      return `Enter ${issue.minimum} or more.`;
    case 'too_big':
      return issue.origin === 'array'
        ? `Use at most ${issue.maximum} movements.`
        : `Enter at most ${issue.maximum}.`;
    case 'invalid_value':
      return 'Choose a format.';
    default:
      return 'Enter a whole number.';
  }
};

function readNumber(
  result: z.ZodSafeParseResult<number | null>,
  path: string,
  errors: FieldErrors,
): number | undefined {
  for (const { message } of result.error?.issues ?? []) {
    errors[path] ??= message;
  }
  return result.data ?? undefined;
}

function readFormatParams({ format, settings }: TimingDraft, errors: FieldErrors): FormatParams {
  const formatParams: FormatParams = {};
  for (const field of listSettingFields(format)) {
    const result = parseSettingText(field, settings[field.name] ?? '');
    formatParams[field.name] = readNumber(result, `formatParams.${field.name}`, errors);
  }
  const { ladderStart, ladderStep, ladderEnd } = formatParams;
  if (ladderStart && ladderStep && ladderEnd) {
    // The first and last rung give the direction, so "6" is as good as "-6" for 21-15-9.
    formatParams.ladderStep = Math.abs(ladderStep) * Math.sign(ladderEnd - ladderStart);
  }
  return formatParams;
}

function readBlock(block: BlockDraft, path: string, errors: FieldErrors): Block {
  const readText = (text: string, name: keyof Block): number | undefined =>
    readNumber(numberTextSchema.safeParse(text), `${path}.${name}`, errors);
  const readLoad = (text: string, name: keyof Block): number | undefined => {
    const load = readText(text, name);
    return load === undefined ? undefined : convertToMetric(load, block.loadUnit);
  };
  return {
    movementId: block.movementId,
    [block.quantityUnit]: readText(block.quantity, block.quantityUnit),
    isPerSide: block.isPerSide || undefined,
    loadKg: readLoad(block.load, 'loadKg'),
    scaledLoadKg: readLoad(block.scaledLoad, 'scaledLoadKg'),
    note: block.note.trim() || undefined,
  };
}

function readBlocks(draft: WorkoutDraft, listName: BlockListName, errors: FieldErrors): Block[] {
  const { format } = draft.timing;
  const isQuantityRequired =
    format === 'for_time' || (format === 'amrap' && draft.blocks.length > 1);
  return draft[listName].map((block, index) => {
    const path = `${listName}.${index}`;
    // A note such as "max reps" can stand in for the quantity.
    if (isQuantityRequired && block.quantity.trim() === '' && block.note.trim() === '') {
      errors[`${path}.${block.quantityUnit}`] = 'Enter an amount.';
    }
    return readBlock(block, path, errors);
  });
}

function suggestDetails(draft: WorkoutDraft, movementById: MovementById): WorkoutDetails {
  const listMovements = (blocks: BlockDraft[]): Movement[] =>
    blocks.flatMap(({ movementId }) => movementById.get(movementId) ?? []);
  return suggestWorkoutDetails({
    format: draft.timing.format,
    mainMovements: listMovements(draft.blocks),
    drillMovements: listMovements([...draft.warmUpBlocks, ...draft.coolDownBlocks]),
  });
}

/** Converts the typed values of `draft`, and validates them with the schema that the server uses. */
export function readDraft(draft: WorkoutDraft, movementById: MovementById): DraftReading {
  const fieldErrors: FieldErrors = {};
  const suggestions = suggestDetails(draft, movementById);
  const { data: content, error } = workoutContentSchema.safeParse(
    {
      title: draft.title.trim() || suggestions.title,
      description: draft.description,
      focus: draft.focus ?? suggestions.focus,
      level: draft.level ?? suggestions.level,
      setup: draft.setup ?? suggestions.setup,
      format: draft.timing.format,
      formatParams: readFormatParams(draft.timing, fieldErrors),
      warmUpBlocks: readBlocks(draft, 'warmUpBlocks', fieldErrors),
      blocks: readBlocks(draft, 'blocks', fieldErrors),
      coolDownBlocks: readBlocks(draft, 'coolDownBlocks', fieldErrors),
    },
    { error: describeIssue },
  );
  for (const { path, message } of error?.issues ?? []) {
    fieldErrors[path.join('.')] ??= message;
  }
  if (!content || Object.keys(fieldErrors).length > 0) {
    return { workout: null, fieldErrors, suggestions };
  }

  const estMinutes = estimateWorkoutMinutes({ movementById, workout: content });
  const identity = { id: draft.workoutId, coachId: null, ownerId: null, generated: false };
  return { workout: { ...content, ...identity, estMinutes }, fieldErrors, suggestions };
}
