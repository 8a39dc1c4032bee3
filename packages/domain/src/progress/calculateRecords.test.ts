import { describe, expect, test } from 'vitest';
import { buildWorkoutLog } from '../../test/fixtures.ts';
import { addDays } from '../localDate.ts';
import { calculateRecords, listCurrentRecords } from './calculateRecords.ts';
import { formatImprovement, formatRecord } from './formatRecord.ts';

/** Returns one log per day, oldest first. */
function buildLogs(...logFields) {
  return logFields.map((fields, dayIndex) =>
    buildWorkoutLog({ localDate: addDays('2027-01-04', dayIndex), ...fields }),
  );
}

function buildTime(timeSec: number, fields = {}) {
  return { workoutFormat: 'for_time', timeSec, ...fields };
}

function buildLoad(loadKg: number, fields = {}) {
  return { loads: [{ movementId: 'deadlift', loadKg }], ...fields };
}

describe('order', () => {
  test('records the first time and each faster one', () => {
    const logs = buildLogs(buildTime(600), buildTime(620), buildTime(540));

    expect(calculateRecords(logs)).toMatchObject([
      { metric: 'best_time', value: 600, previousResult: null },
      { metric: 'best_time', value: 540, previousResult: { value: 600 } },
    ]);
  });

  test('leaves a tied record with the earlier log', () => {
    const [firstLog, secondLog] = buildLogs(buildTime(600), buildTime(600));

    expect(calculateRecords([secondLog, firstLog])).toMatchObject([{ log: firstLog }]);
  });

  test('compares the logs with the best earlier result', () => {
    const earlierResults = calculateRecords(buildLogs(buildTime(600), buildTime(540)));

    expect(
      calculateRecords(buildLogs(buildTime(570), buildTime(500)), earlierResults),
    ).toMatchObject([{ value: 500 }]);
  });

  test('lists only the unbeaten records as current, newest first', () => {
    const records = calculateRecords(buildLogs(buildLoad(60), buildTime(600), buildTime(540)));

    expect(listCurrentRecords(records)).toMatchObject([{ value: 540 }, { value: 60 }]);
  });
});

describe('scores', () => {
  test('records the rounds and no load for a bodyweight AMRAP', () => {
    expect(
      calculateRecords(buildLogs({ workoutFormat: 'amrap', rounds: 7, loads: [] })),
    ).toMatchObject([{ metric: 'max_rounds', value: 7 }]);
  });

  test('uses extra reps only to break a tie of rounds', () => {
    const logs = buildLogs(
      { rounds: 7 },
      { rounds: 6, extraReps: 30 },
      { rounds: 7, extraReps: 2 },
    );

    expect(calculateRecords(logs)).toMatchObject([
      { value: 7, extraReps: 0 },
      { value: 7, extraReps: 2 },
    ]);
  });

  test('records the time of a ladder', () => {
    expect(calculateRecords(buildLogs({ workoutFormat: 'ladder', timeSec: 300 }))).toMatchObject([
      { metric: 'best_time', value: 300 },
    ]);
  });

  test('keeps a separate record for each workout', () => {
    const logs = buildLogs(
      buildTime(300, { workoutId: 'short' }),
      buildTime(900, { workoutId: 'long' }),
    );

    expect(calculateRecords(logs)).toMatchObject([{ value: 300 }, { value: 900 }]);
  });

  test.each([
    ['a time that is not as prescribed', buildTime(600, { isAsPrescribed: false })],
    ['a For Time without a time', { workoutFormat: 'for_time', rounds: 3 }],
    ['the intervals of an EMOM', { workoutFormat: 'emom', rounds: 10 }],
    ['the rounds of a circuit', { workoutFormat: 'circuit', rounds: 4 }],
    ['an AMRAP without a single rep', { workoutFormat: 'amrap', rounds: 0 }],
    ['a load of 0', buildLoad(0)],
  ])('records nothing for %s', (_description, fields) => {
    expect(calculateRecords(buildLogs(fields))).toEqual([]);
  });
});

describe('loads', () => {
  test('compares the loads of a movement across workouts', () => {
    const logs = buildLogs(
      buildLoad(60, { workoutId: 'heavy' }),
      buildLoad(40, { workoutId: 'light' }),
    );

    expect(calculateRecords(logs)).toMatchObject([
      { metric: 'max_load', movementId: 'deadlift', value: 60 },
    ]);
  });

  test('records the heaviest load of a repeated movement once', () => {
    const loads = [40, 60, 50].map((loadKg) => ({ movementId: 'deadlift', loadKg }));

    expect(calculateRecords(buildLogs({ loads }))).toMatchObject([{ value: 60 }]);
  });

  test('records only the load of an adapted workout', () => {
    const adaptation = {
      blocks: [{ movementId: 'deadlift', reps: 5 }],
      formatParams: { capSec: 600 },
    };

    expect(calculateRecords(buildLogs(buildLoad(60, { rounds: 7, adaptation })))).toMatchObject([
      { metric: 'max_load' },
    ]);
  });
});

test.each([
  ['9:00', 'First result', [buildTime(540)]],
  ['9:00', '1:00 faster', [buildTime(600), buildTime(540)]],
  ['140 lb', '+5 lb', [buildLoad(61.235), buildLoad(63.503)]],
  ['8 rounds', '+1 round', [{ rounds: 7, extraReps: 9 }, { rounds: 8 }]],
  [
    '7 rounds + 12',
    '+3 reps',
    [
      { rounds: 7, extraReps: 9 },
      { rounds: 7, extraReps: 12 },
    ],
  ],
])('formats a record as "%s, %s"', (recordText, improvementText, logFields) => {
  const record = calculateRecords(buildLogs(...logFields)).at(-1);

  expect([formatRecord(record, 'lb'), formatImprovement(record, 'lb')]).toEqual([
    recordText,
    improvementText,
  ]);
});

test('treats 12 kg that was saved again as 26.46 lb as a tie', () => {
  const logs = buildLogs(buildLoad(12), buildLoad(12.002));

  expect(calculateRecords(logs)).toMatchObject([{ value: 12 }]);
});
