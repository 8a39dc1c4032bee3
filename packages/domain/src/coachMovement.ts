import { z } from 'zod';
import { movementSchema, type Movement } from './movement.ts';
import { createTextSchema } from './text.ts';

export const MAX_COACH_MOVEMENT_COUNT = 300;

const CLIP_URL_PATTERN = /^https:\/\/[^\s/\\?#@]+\/[^\s?#]+\.mp4(?:[?#]\S*)?$/i;

export const coachMovementInputSchema = z.object({
  /** The built-in movement that supplies the pace, equipment, level and default clip. */
  sourceMovementId: z.uuid('Choose the closest built-in movement.').toLowerCase(),
  name: movementSchema.shape.name,
  cues: movementSchema.shape.cues,
  /** Empty to keep the clip of the source movement. Only clients ever request this URL. */
  clipUrl: createTextSchema(2000)
    .overwrite((url) => url.replace(/^https:/i, 'https:'))
    .refine(
      (url) => url === '' || CLIP_URL_PATTERN.test(url),
      'Enter the https address of an .mp4 file. YouTube and Instagram pages can’t play in the app.',
    ),
});
export type CoachMovementInput = z.infer<typeof coachMovementInputSchema>;

export function buildCoachMovement(
  source: Movement,
  { id, coachId, name, cues, clipUrl }: CoachMovementInput & { id: string; coachId: string },
): Movement {
  const demoUrl = clipUrl === '' ? source.demoUrl : clipUrl;
  return { ...source, id, coachId, isBuiltIn: false, name, aliases: [], cues, demoUrl };
}
