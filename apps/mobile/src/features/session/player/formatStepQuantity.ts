import { formatBlockQuantity } from '@coached/domain/formatWorkout';
import type { TimerStep } from '@coached/domain/timer/timeline';
import type { Block } from '@coached/domain/workout';

const SIDE_LABELS = { left: 'Left side', right: 'Right side' };

/** A step with a `side` is one half of a per-side drill. */
export function formatStepQuantity(block: Block, side: TimerStep['side']): string {
  return side ? SIDE_LABELS[side] : formatBlockQuantity(block);
}
