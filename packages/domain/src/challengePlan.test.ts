import { expect, test } from 'vitest';
import { suggestGoalTarget } from './challengePlan.ts';

test.each([
  { memberCount: 2000, weeklyGoal: 4, weeks: 6, goalUnit: 'workouts', expected: 24_000 },
  { memberCount: 2000, weeklyGoal: 4, weeks: 6, goalUnit: 'minutes', expected: 720_000 },
  { memberCount: 137, weeklyGoal: 3.4, weeks: 6, goalUnit: 'workouts', expected: 1400 },
  { memberCount: 1, weeklyGoal: 1, weeks: 2, goalUnit: 'workouts', expected: 1 },
])(
  'suggests $expected $goalUnit for $memberCount members, $weeklyGoal days a week and $weeks weeks',
  ({ expected, ...input }) => {
    expect(suggestGoalTarget(input)).toBe(expected);
  },
);
