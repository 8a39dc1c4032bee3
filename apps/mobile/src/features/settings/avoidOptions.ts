import type { AvoidTag } from '@coached/domain/movement';
import { toOptions } from '../../ui/option.ts';

export const AVOID_LABELS: Record<AvoidTag, string> = {
  jumping: 'Jumping',
  deep_knee_bend: 'Deep knee bends',
  kneeling: 'Kneeling',
  overhead: 'Overhead',
  wrist_load: 'Weight on the wrists',
};

export const AVOID_OPTIONS = toOptions(AVOID_LABELS, {
  jumping: 'Such as burpees and box jumps',
  deep_knee_bend: 'Such as squats and lunges',
  kneeling: 'A knee on the floor',
  overhead: 'Such as presses and pull-ups',
  wrist_load: 'Such as push-ups and mountain climbers',
});
