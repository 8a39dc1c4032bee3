import type { MainPart } from '../estimateWorkoutSeconds.ts';
import type { MovementById } from '../movement.ts';
import { getWorkoutTiming, listRungReps, type FormatParams } from '../workoutTiming.ts';
import { hasAllowedTotalReps } from './sessionRules.ts';

/** Removes the last minute, round or rung. Returns null when `mainPart` cannot be shorter. */
function shortenTiming(mainPart: MainPart): FormatParams | null {
  const { format, formatParams } = getWorkoutTiming(mainPart);
  switch (format) {
    case 'amrap':
      return formatParams.capSec >= 120 ? { capSec: formatParams.capSec - 60 } : null;
    case 'ladder': {
      const ladderEnd = formatParams.ladderEnd - formatParams.ladderStep;
      return listRungReps(formatParams).length > 2 ? { ...formatParams, ladderEnd } : null;
    }
    case 'emom':
    case 'for_time':
    case 'circuit': {
      const rounds = formatParams.rounds - (format === 'emom' ? mainPart.blocks.length : 1);
      return rounds >= 1 ? { ...mainPart.formatParams, rounds } : null;
    }
  }
}

/** Shortens `mainPart` until the total reps of each movement are within the limit of its level. */
export function limitTotalReps(mainPart: MainPart, movementById: MovementById): MainPart {
  if (hasAllowedTotalReps(mainPart, movementById)) {
    return mainPart;
  }
  const formatParams = shortenTiming(mainPart);
  return formatParams ? limitTotalReps({ ...mainPart, formatParams }, movementById) : mainPart;
}
