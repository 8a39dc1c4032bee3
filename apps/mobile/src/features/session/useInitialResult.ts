import { isLoadedMovement, type MovementById } from '@coached/domain/movement';
import {
  calculateSessionResult,
  estimateSessionResult,
} from '@coached/domain/timer/calculateSessionResult';
import type { Block } from '@coached/domain/workout';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { logsAtom } from '../logs/logsAtom.ts';
import { toResultValues, type ResultValues } from '../logs/resultForm.ts';
import { useMovementById } from '../movements/useMovements.ts';
import { useProfile } from '../profile/profileState.ts';
import { timerAtom, type ActiveSession } from './sessionAtoms.ts';

export function listLoadedMovementIds(
  blocks: readonly Block[],
  movementById: MovementById,
): string[] {
  const loadedBlocks = blocks.filter(({ movementId, loadKg }) => {
    const movement = movementById.get(movementId);
    return loadKg !== undefined || (movement !== undefined && isLoadedMovement(movement));
  });
  return [...new Set(loadedBlocks.map(({ movementId }) => movementId))];
}

/** Prefills the score from the timer, and each load from the last log of its movement. */
export function useInitialResult({ workout, isAdapted }: ActiveSession): ResultValues {
  const timer = useAtomValue(timerAtom);
  const logs = useAtomValue(logsAtom);
  const movementById = useMovementById(workout.blocks);
  const { loadUnit } = useProfile();

  const [initialValues] = useState(() => {
    const result = timer
      ? calculateSessionResult(workout, timer.state)
      : estimateSessionResult(workout);
    const loads = logs.flatMap((log) => log.loads);
    return toResultValues(
      {
        ...result,
        isAsPrescribed: result.isAsPrescribed && !isAdapted,
        loads,
        extraReps: null,
        rpe: null,
        note: null,
        isShared: true,
      },
      listLoadedMovementIds(workout.blocks, movementById),
      loadUnit,
    );
  });
  return initialValues;
}
