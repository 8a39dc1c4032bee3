import type { MovementPattern } from '../movement.ts';
import type { Focus, Goal } from '../trainingOptions.ts';
import { REQUIRED_PATTERNS } from './sessionRules.ts';

/** The patterns that may fill one position of a round. */
export type PatternSlot = readonly MovementPattern[];

/** Each sequence repeats as needed. Adjacent slots load different muscles. */
const SLOT_SEQUENCES: Record<Focus, PatternSlot[]> = {
  upper: [['push'], ['pull']],
  lower: [['squat'], ['hinge'], ['lunge'], ['hinge']],
  full_body: [
    ['squat'],
    ['push'],
    ['hinge'],
    ['pull'],
    ['lunge'],
    ['core', 'carry'],
    ['push'],
    ['pull'],
    ['hinge'],
    ['core', 'cardio'],
  ],
  core: [['core'], ['core', 'carry']],
  conditioning: [
    ['cardio'],
    ['squat', 'hinge'],
    ['cardio'],
    ['push', 'pull', 'core'],
    ['cardio'],
    ['lunge', 'hinge'],
  ],
};

/** Ends a round of odd length, whose last movement would otherwise resemble the first. */
const CLOSING_SLOTS: Record<Focus, PatternSlot> = {
  upper: ['core', 'carry'],
  lower: ['lunge', 'cardio'],
  full_body: ['core', 'carry', 'cardio'],
  core: ['core', 'carry'],
  conditioning: ['push', 'pull', 'core', 'carry'],
};

function listFocusSlots(focus: Focus, slotCount: number): PatternSlot[] {
  const slots = Array.from({ length: slotCount }, () => SLOT_SEQUENCES[focus]).flat();
  return slotCount % 2 === 0
    ? slots.slice(0, slotCount)
    : [...slots.slice(0, slotCount - 1), CLOSING_SLOTS[focus]];
}

/** For the mobility goal, drills alternate with the slots of the focus. */
export function listPatternSlots(focus: Focus, goal: Goal, slotCount: number): PatternSlot[] {
  if (goal !== 'mobility') {
    return listFocusSlots(focus, slotCount);
  }
  const focusSlotCount = Math.max(REQUIRED_PATTERNS[focus].length, Math.ceil(slotCount / 2));
  const drillCount = slotCount - focusSlotCount;
  return listFocusSlots(focus, focusSlotCount).flatMap((slot, index) =>
    index < drillCount ? [slot, ['mobility']] : [slot],
  );
}
