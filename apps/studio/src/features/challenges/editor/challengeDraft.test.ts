import { buildWorkout } from '@coached/domain/test/fixtures';
import { expect, test } from 'vitest';
import { createDraft, listWeeks, readDraft, setWeekWorkouts } from './challengeDraft.ts';

const DRAFT = { ...createDraft(crypto.randomUUID(), null, '2027-01-13'), title: 'Engine' };
const OPTIONS = { suggestedTarget: 240, isPublishing: false, today: '2027-01-13' };

test('a new challenge starts next Monday', () => {
  expect(createDraft(DRAFT.id, null, '2027-01-13').startDate).toBe('2027-01-18');
});

test.each(['12500', ' 12,500 ', '12.500', '12 500'])(
  'reads the target "%s" as 12500',
  (goalTarget) => {
    expect(readDraft({ ...DRAFT, goalTarget }, OPTIONS).plan.goalTarget).toBe(12_500);
  },
);

test.each([
  ['', 'Enter a whole number.'],
  ['12,5', 'Enter a whole number.'],
  ['0', 'Enter a target of at least 1.'],
  ['lots', 'Enter a number, using digits only.'],
])('rejects the target "%s"', (goalTarget, expected) => {
  expect(readDraft({ ...DRAFT, goalTarget }, OPTIONS).errors).toEqual({ goalTarget: expected });
});

test('uses the suggested target until the coach enters one', () => {
  expect(readDraft(DRAFT, { ...OPTIONS, suggestedTarget: 1400 }).plan.goalTarget).toBe(1400);
});

test('a week that was cut off returns with its workouts', () => {
  const workout = buildWorkout();
  const shortened = { ...setWeekWorkouts(DRAFT, 5, [workout]), weeks: 2 };

  const edited = setWeekWorkouts(shortened, 0, []);

  expect(listWeeks({ ...edited, weeks: 6 })[5]).toEqual([workout]);
});
