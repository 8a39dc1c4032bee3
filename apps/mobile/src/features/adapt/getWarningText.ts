import type { AdaptationWarning } from '@coached/domain/adaptWorkout';
import { roundToMinutes } from '@coached/domain/duration';
import type { MovementById } from '@coached/domain/movement';
import { getMovementName } from '../movements/useMovements.ts';

export function getWarningText(warning: AdaptationWarning, movementById: MovementById): string {
  switch (warning.code) {
    case 'pattern_changed':
      return `Nothing like ${getMovementName(movementById, warning.movementId)} fits, so a different kind of movement takes its place.`;
    case 'movement_removed':
      return `Nothing fits in place of ${getMovementName(movementById, warning.movementId)}, so it’s left out.`;
    case 'duration_changed': {
      const { originalSec, adaptedSec } = warning;
      const comparison = adaptedSec > originalSec ? 'longer' : 'shorter';
      return `At about ${roundToMinutes(adaptedSec)} min, this version is ${comparison} than the original.`;
    }
  }
}
