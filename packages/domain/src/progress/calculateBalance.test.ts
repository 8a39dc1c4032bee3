import { expect, test } from 'vitest';
import { buildWorkoutLog } from '../../test/fixtures.ts';
import { calculateBalance } from './calculateBalance.ts';

const today = '2027-01-28';

function buildFourLogs(fields) {
  return Array.from({ length: 4 }, () => buildWorkoutLog({ localDate: today, ...fields }));
}

test('has no result for three logs', () => {
  expect(calculateBalance({ logs: buildFourLogs({}).slice(1), goal: 'fitness', today })).toBeNull();
});

test.each(['2026-12-31', '2027-01-29'])(
  'ignores logs on %s, outside the last 28 days',
  (localDate) => {
    expect(
      calculateBalance({ logs: buildFourLogs({ localDate }), goal: 'fitness', today }),
    ).toBeNull();
  },
);

test('counts logs on the first of the last 28 days', () => {
  expect(
    calculateBalance({ logs: buildFourLogs({ localDate: '2027-01-01' }), goal: 'fitness', today }),
  ).toHaveLength(5);
});

test.each([
  ['strength', ['upper', 'lower', 'full_body', 'core']],
  ['mobility', ['upper', 'lower', 'full_body', 'core']],
  ['fat_loss', ['lower', 'full_body', 'core', 'conditioning']],
  ['fitness', ['upper', 'lower', 'full_body', 'core', 'conditioning']],
])('compares the focuses that are relevant to %s', (goal, expectedFocuses) => {
  const balance = calculateBalance({ logs: buildFourLogs({}), goal, today });

  expect(balance.map(({ focus }) => focus)).toEqual(expectedFocuses);
});

test('splits the minutes of a log equally among its tags', () => {
  const logs = [
    ...buildFourLogs({ focusTags: ['upper', 'lower'] }),
    ...buildFourLogs({ focusTags: ['core'] }),
  ];

  expect(calculateBalance({ logs, goal: 'strength', today }).map(({ share }) => share)).toEqual([
    0.25, 0.25, 0, 0.5,
  ]);
});

test('leaves the minutes of an irrelevant focus out of the shares', () => {
  const logs = buildFourLogs({ focusTags: ['upper', 'conditioning'] });

  expect(calculateBalance({ logs, goal: 'strength', today })[0]).toMatchObject({
    focus: 'upper',
    share: 1,
  });
});

test('marks every focus as skipping when no minutes are relevant', () => {
  const logs = buildFourLogs({ focusTags: ['conditioning'] });

  expect(calculateBalance({ logs, goal: 'strength', today })).toMatchObject(
    Array(4).fill({ share: 0, status: 'skipping' }),
  );
});

test.each([
  [99, 'skipping'],
  [100, 'balanced'],
  [300, 'balanced'],
  [301, 'overtrained'],
])('rates %i of 1,000 seconds as %s when the even split is 200', (durationSec, status) => {
  const logs = [
    ...buildFourLogs({ focusTags: ['upper'], durationSec }),
    ...buildFourLogs({
      focusTags: ['lower', 'full_body', 'core'],
      durationSec: 1000 - durationSec,
    }),
  ];

  expect(calculateBalance({ logs, goal: 'fitness', today })[0]).toMatchObject({
    focus: 'upper',
    status,
  });
});
