import { buildWorkoutLog, createTestUuid } from '@coached/domain/test/fixtures';
import { createActivitySchema, getInitialActivityValues } from './activityValues.ts';

function parseForm(values, contextOverrides = {}) {
  const context = {
    clientId: createTestUuid(1),
    nowMs: Date.parse('2027-01-13T12:00:00Z'),
    timezone: 'UTC',
    distanceUnit: 'km',
    log: null,
    ...contextOverrides,
  };
  return createActivitySchema(context).safeParse({
    ...getInitialActivityValues(context),
    ...values,
  });
}

function buildRun(fields) {
  return buildWorkoutLog({ kind: 'activity', activityType: 'run', workoutId: null, ...fields });
}

test.each([
  ['durationSec', '', '1 to 600 minutes'],
  ['durationSec', '0.5', '1 to 600 minutes'],
  ['durationSec', '601', '1 to 600 minutes'],
  ['durationSec', '1:30', 'digits only'],
  ['distanceKm', '0', 'above 0'],
  ['distanceKm', '300.1', 'at most 300 km'],
  ['distanceKm', '1,500', 'thousands or decimals'],
])('rejects %s "%s" with a message about %s', (fieldName, text, messagePart) => {
  expect(parseForm({ durationSec: '30', [fieldName]: text }).error.issues).toMatchObject([
    { path: [fieldName], message: expect.stringContaining(messagePart) },
  ]);
});

test.each([
  ['durationSec', '1', 60],
  ['durationSec', '600', 36_000],
  ['durationSec', '22,5', 1350],
  ['distanceKm', '300', 300],
  ['distanceKm', ' ', null],
])('reads %s "%s" as %s', (fieldName, text, expectedValue) => {
  expect(parseForm({ durationSec: '30', [fieldName]: text }).data[fieldName]).toBe(expectedValue);
});

test('keeps the stored values of unchanged fields that display rounded', () => {
  const log = buildRun({ durationSec: 1801, distanceKm: 5 });

  expect(parseForm({}, { log, distanceUnit: 'mi' }).data).toMatchObject({
    durationSec: 1801,
    distanceKm: 5,
  });
});

test('keeps an unchanged date that is still tomorrow where the member has flown', () => {
  const logStart = { startedAt: '2027-01-13T11:30:00.000Z', timezone: 'Pacific/Auckland' };
  const log = buildRun({ ...logStart, localDate: '2027-01-14' });

  expect(parseForm({}, { log, timezone: 'America/Los_Angeles' }).data).toMatchObject(logStart);
});
