import { coachMovementInputSchema, type CoachMovementInput } from '@coached/domain/coachMovement';
import type { Movement } from '@coached/domain/movement';
import { z } from 'zod';

type MovementFormValues = Record<keyof CoachMovementInput, string>;

const { shape } = coachMovementInputSchema;

/** Reads one cue per line, and reports an invalid cue as an error of the whole field. */
const cuesTextSchema = z.string().transform((text, context) => {
  const cues = text
    .split('\n')
    .map((line) => line.replace(/^\s*[-*•]/, '').trim())
    .filter(Boolean);
  for (const { path, message } of shape.cues.safeParse(cues).error?.issues ?? []) {
    context.addIssue(path.length === 0 ? message : `Cue ${Number(path[0]) + 1}: ${message}`);
  }
  return cues;
});

/** A name must differ from those of `otherMovements`, because workout text finds movements by name. */
export function createMovementFormSchema(
  otherMovements: readonly Movement[],
): z.ZodType<CoachMovementInput, MovementFormValues> {
  const otherNames = otherMovements.map(({ name }) => name.toLowerCase());
  return coachMovementInputSchema.extend({
    name: shape.name.refine(
      (name) => !otherNames.includes(name.toLowerCase()),
      'You already have a movement with this name.',
    ),
    cues: cuesTextSchema,
  });
}

export function toMovementFormValues(
  movement: Movement | undefined,
  builtInMovements: readonly Movement[],
): MovementFormValues {
  if (!movement) {
    return { sourceMovementId: '', name: '', cues: '', clipUrl: '' };
  }
  const source = builtInMovements.find(({ demoSlug }) => demoSlug === movement.demoSlug);
  return {
    sourceMovementId: source?.id ?? '',
    name: movement.name,
    cues: movement.cues.join('\n'),
    clipUrl: movement.demoUrl === source?.demoUrl ? '' : movement.demoUrl,
  };
}
