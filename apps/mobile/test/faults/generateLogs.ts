import { buildLog, createWorkoutSnapshot } from '@coached/domain/buildLog';
import { MINUTE_MS } from '@coached/domain/duration';
import {
  createRandom,
  drawBoolean,
  drawInteger,
  drawUuid,
  type Random,
} from '@coached/domain/generator/random';
import type { Workout } from '@coached/domain/workout';
import { logInputSchema } from '@coached/domain/workoutLog';
import { toTimestamp } from '@coached/domain/zonedTime';
import { TEST_START_TIME } from '@coached/server/test/testClock';
import { buildLogInput } from '@coached/server/test/testUsers';

/** With 1,000 logs in 700 days, most weeks have four training days and some do not. */
const MAX_AGE_MINUTES = 700 * 24 * 60;
const TIMEZONES = ['UTC', 'America/Los_Angeles', 'Asia/Kolkata'];

function drawItem<Item>(random: Random, items: Item[]) {
  return items[drawInteger(random, 0, items.length - 1)];
}

function drawResult(random: Random, { id, format, blocks }: Workout) {
  const { movementId } = drawItem(random, blocks);
  const score =
    format === 'amrap'
      ? { rounds: drawInteger(random, 0, 30), extraReps: drawInteger(random, 0, 19) }
      : { timeSec: drawInteger(random, 120, 1200) };
  return { ...score, workoutId: id, loads: [{ movementId, loadKg: drawInteger(random, 0, 200) }] };
}

/** Returns a run when `workout` is null. */
function drawLog(random: Random, workout: Workout | null) {
  const ageMs = drawInteger(random, 0, MAX_AGE_MINUTES) * MINUTE_MS;
  const input = buildLogInput({
    clientId: drawUuid(random),
    startedAt: toTimestamp(Date.parse(TEST_START_TIME) - ageMs),
    timezone: drawItem(random, TIMEZONES),
    durationSec: drawInteger(random, 60, 3600),
    isShared: drawBoolean(random, 0.8),
    ...(workout && drawResult(random, workout)),
  });
  return buildLog(logInputSchema.parse(input), workout && createWorkoutSnapshot(workout, []));
}

/** Returns runs and logs of `workouts` in random order of `startedAt`, so most are back-dated. */
export function generateLogs({ workouts, logCount, seed }) {
  const random = createRandom(seed);
  return Array.from({ length: logCount }, () =>
    drawLog(random, drawItem(random, [null, ...workouts])),
  );
}
