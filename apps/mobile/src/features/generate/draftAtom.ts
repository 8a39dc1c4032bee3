import type { Focus, Setup } from '@coached/domain/trainingOptions';
import type { Workout } from '@coached/domain/workout';
import { createStoredAtom } from '../../sync/createStoredAtom.ts';

export type GenerationRequest = { focus: Focus; durationMinutes: number; setup: Setup };

export type Draft = {
  request: GenerationRequest;
  workout: Workout;
  isWidenedToBodyweight: boolean;
};

/** The latest generated workout. It reaches the server only through `saveGeneratedWorkout`. */
export const draftAtom = createStoredAtom<Draft | null>('generatedDraft', null);
