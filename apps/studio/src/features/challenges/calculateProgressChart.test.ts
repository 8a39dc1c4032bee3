import { expect, test } from 'vitest';
import { calculateProgressChart } from './calculateProgressChart.ts';

const CHALLENGE = { startDate: '2027-01-04', weeks: 4, goalTarget: 200, snapshots: [] };

function calculateChartAt(timestamp: string, fields) {
  return calculateProgressChart(
    { ...CHALLENGE, ...fields },
    { nowMs: Date.parse(timestamp), timezone: 'UTC' },
  );
}

test('the line runs from 0 through each snapshot to the current total', () => {
  const snapshots = [{ takenAt: '2027-01-11T00:00:00Z', progressTotal: 20 }];

  const { totalPoints } = calculateChartAt('2027-01-18T00:00:00Z', {
    snapshots,
    progressTotal: 80,
  });

  expect(totalPoints).toEqual([
    { x: 0, y: 100 },
    { x: 25, y: 90 },
    { x: 50, y: 60 },
  ]);
});

test('a total above the target stays inside the chart', () => {
  expect(calculateChartAt('2027-01-18T00:00:00Z', { progressTotal: 400 })).toMatchObject({
    currentPoint: { y: 0 },
    goalPoint: { y: 50 },
  });
});

test.each([
  ['2027-01-03T00:00:00Z', 0],
  ['2027-01-18T00:00:00Z', 100],
  ['2027-03-01T00:00:00Z', 200],
])('at %s an even pace has reached %i', (timestamp, expected) => {
  expect(calculateChartAt(timestamp, { progressTotal: 1 }).paceTotal).toBe(expected);
});
