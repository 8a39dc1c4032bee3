import type { ParsedWorkout } from '@coached/domain/parseWorkoutText';
import { focusSchema, levelSchema, setupSchema } from '@coached/domain/trainingOptions';
import type { LoadUnit } from '@coached/domain/units';
import type { Block, WorkoutContent } from '@coached/domain/workout';
import { z } from 'zod';
import { blockDraftSchema, findLoadUnit, toBlockDraft, type BlockDraft } from './blockDraft.ts';
import { timingDraftSchema, toTimingDraft } from './timingDraft.ts';

/** The fields of the editor that workout text can fill. */
export const textFieldsSchema = z.object({
  title: z.string(),
  description: z.string(),
  timing: timingDraftSchema,
  warmUpBlocks: z.array(blockDraftSchema),
  blocks: z.array(blockDraftSchema),
  coolDownBlocks: z.array(blockDraftSchema),
});
export type TextFields = z.infer<typeof textFieldsSchema>;

/** Everything in the editor, as typed. An empty title, focus, level or setup takes the suggestion. */
export const workoutDraftSchema = textFieldsSchema.extend({
  workoutId: z.uuid(),
  focus: focusSchema.nullable(),
  level: levelSchema.nullable(),
  setup: setupSchema.nullable(),
  text: z.string(),
  /** What `text` yielded when it was last copied to the fields. */
  appliedTextFields: textFieldsSchema,
});
export type WorkoutDraft = z.infer<typeof workoutDraftSchema>;

export type BlockListName = 'warmUpBlocks' | 'blocks' | 'coolDownBlocks';

export function toTextFields(
  {
    title,
    description = '',
    format = null,
    formatParams = {},
    warmUpBlocks = [],
    blocks = [],
    coolDownBlocks = [],
  }: Partial<ParsedWorkout>,
  defaultLoadUnit: LoadUnit,
): TextFields {
  const loadUnit = blocks.map(findLoadUnit).find(Boolean) ?? defaultLoadUnit;
  const toDraft = (block: Block, index: number): BlockDraft => toBlockDraft(block, index, loadUnit);
  return {
    title: title ?? '',
    description,
    timing: toTimingDraft(format, formatParams),
    warmUpBlocks: warmUpBlocks.map(toDraft),
    blocks: blocks.map(toDraft),
    coolDownBlocks: coolDownBlocks.map(toDraft),
  };
}

/** Returns a draft of `content`, or an empty draft when `content` is null. */
export function createDraft(
  workoutId: string,
  content: WorkoutContent | null,
  defaultLoadUnit: LoadUnit,
): WorkoutDraft {
  return {
    ...toTextFields(content ?? {}, defaultLoadUnit),
    workoutId,
    focus: content?.focus ?? null,
    level: content?.level ?? null,
    setup: content?.setup ?? null,
    text: '',
    appliedTextFields: toTextFields({}, defaultLoadUnit),
  };
}
