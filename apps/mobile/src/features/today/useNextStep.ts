import { isPickCompleted } from '@coached/domain/isPickCompleted';
import type { Workout } from '@coached/domain/workout';
import { useAtomValue } from 'jotai';
import { useCommunity, usePicks } from '../coaches/communityState.ts';
import { logsAtom } from '../logs/logsAtom.ts';

type NextStep = { reason: string; workout: Workout };

function useNextPick(): NextStep | null {
  const logs = useAtomValue(logsAtom);
  const { data } = usePicks(useCommunity().community?.coach?.id);
  const pick = data?.items.find((candidate) => !isPickCompleted(candidate, logs));
  return pick ? { reason: 'Coach’s pick', workout: pick.workout } : null;
}

/** Returns null when nothing is left to do, which prompts the member to generate a session. */
export function useNextStep(): NextStep | null {
  return useNextPick();
}
