import { isPickCompleted } from '@coached/domain/isPickCompleted';
import { useAtomValue } from 'jotai';
import { useScheduledStep } from '../calendar/useScheduledStep.ts';
import { useChallengeStep } from '../challenges/useChallengeStep.ts';
import { useCommunity, usePicks } from '../coaches/communityState.ts';
import { logsAtom } from '../logs/logsAtom.ts';
import type { NextStep } from './nextStep.ts';

function usePickStep(): NextStep | null {
  const logs = useAtomValue(logsAtom);
  const { data } = usePicks(useCommunity().community?.coach?.id);
  const pick = data?.items.find((candidate) => !isPickCompleted(candidate, logs));
  return pick ? { reason: 'Coach’s pick', workout: pick.workout } : null;
}

/** Returns null when nothing is left to do, which prompts the member to generate a session. */
export function useNextStep(): NextStep | null {
  const scheduledStep = useScheduledStep();
  const challengeStep = useChallengeStep();
  const pickStep = usePickStep();
  return scheduledStep ?? challengeStep ?? pickStep;
}
