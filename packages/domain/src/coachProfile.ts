import { z } from 'zod';
import { displayNameSchema } from './profile.ts';
import { createTextSchema } from './text.ts';
import { loadUnitSchema } from './units.ts';

export const coachProfileInputSchema = z.object({
  name: displayNameSchema,
  bio: createTextSchema(1000),
  /** The unit of a load that the coach writes without one. When null, the studio asks. */
  defaultLoadUnit: loadUnitSchema.nullable(),
});
export type CoachProfileInput = z.infer<typeof coachProfileInputSchema>;
