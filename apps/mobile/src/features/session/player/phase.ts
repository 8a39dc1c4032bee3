import type { WorkoutFormat } from '@coached/domain/trainingOptions';
import type { ColorName } from '../../../ui/tokens.ts';
import type { TimerPosition } from '../sessionAtoms.ts';

const WORK_LABELS: Record<WorkoutFormat, string> = {
  amrap: 'ROUND',
  emom: 'WORK',
  for_time: 'ROUND',
  circuit: 'WORK',
  ladder: 'RUNG',
};

export function getPhaseColor({ isPaused, step }: TimerPosition): ColorName {
  if (isPaused) {
    return 'record';
  }
  return step.section === 'main' && step.phase === 'work' ? 'accent' : 'info';
}

/** Returns text such as "WORK 4/10". */
export function formatPhase(
  { isPaused, step, completedRoundCount }: TimerPosition,
  format: WorkoutFormat,
): string {
  const count = `${step.roundNumber}/${step.roundCount}`;
  if (isPaused) {
    return 'PAUSED';
  }
  if (step.phase === 'countdown') {
    return 'GET READY';
  }
  if (step.section !== 'main') {
    return `${step.section === 'warm_up' ? 'WARM-UP' : 'COOL-DOWN'} ${count}`;
  }
  if (step.phase === 'rest') {
    return `REST ${count}`;
  }
  return `${WORK_LABELS[format]} ${format === 'amrap' ? completedRoundCount + 1 : count}`;
}
