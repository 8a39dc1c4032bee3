import { generateWorkout, type GenerationFailure } from '@coached/domain/generateWorkout';
import { swapMovement } from '@coached/domain/swapMovement';
import { useSetAtom } from 'jotai';
import { useAccount } from '../../account/account.ts';
import { useMovementsQuery } from '../movements/useMovements.ts';
import { useProfile } from '../profile/profileState.ts';
import { draftAtom, type Draft, type GenerationRequest } from './draftAtom.ts';

type Generator = {
  /** Replaces the draft and returns null, or keeps it and returns why nothing fits. */
  generateDraft: (request: GenerationRequest, previousDraft?: Draft) => GenerationFailure | null;
  /** Returns false, and keeps the draft, when no other movement fits at `blockIndex`. */
  swapDraftMovement: (draft: Draft, blockIndex: number) => boolean;
};

function toSeed(uuid: string): number {
  return Number.parseInt(uuid.slice(0, 7), 16);
}

/** Every change gives the draft a new id, so a workout that was saved under its id never changes. */
export function useGenerator(): Generator {
  const { userId, platform } = useAccount();
  const { level, goal, avoidTags } = useProfile();
  const setDraft = useSetAtom(draftAtom);
  const movements = useMovementsQuery().data?.items.filter(({ isBuiltIn }) => isBuiltIn) ?? [];

  return {
    generateDraft(request, previousDraft) {
      const id = platform.createUuid();
      const { workout, failure, isWidenedToBodyweight } = generateWorkout({
        ...request,
        movements,
        level,
        goal,
        avoidTags,
        seed: toSeed(id),
        previousWorkout: previousDraft?.workout,
      });
      if (workout) {
        setDraft({ request, isWidenedToBodyweight, workout: { ...workout, id, ownerId: userId } });
      }
      return failure;
    },

    swapDraftMovement(draft, blockIndex) {
      const id = platform.createUuid();
      const workout = swapMovement({
        movements,
        workout: draft.workout,
        blockIndex,
        avoidTags,
        seed: toSeed(id),
      });
      if (workout) {
        setDraft({ ...draft, workout: { ...workout, id } });
      }
      return workout !== null;
    },
  };
}
