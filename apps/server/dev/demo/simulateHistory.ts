import { builtInMovements } from '@coached/content/builtInMovements';
import { libraryWorkouts } from '@coached/content/libraryWorkouts';
import { buildLog, createWorkoutSnapshot, type WorkoutSnapshot } from '@coached/domain/buildLog';
import { MINUTE_MS, SECOND_MS } from '@coached/domain/duration';
import { drawBoolean, drawInteger, drawUuid, type Random } from '@coached/domain/generator/random';
import { addWeeks, getWeekStart, listDates, type LocalDate } from '@coached/domain/localDate';
import type { Workout } from '@coached/domain/workout';
import { logInputSchema, type WorkoutLog } from '@coached/domain/workoutLog';
import { getInstantMs, toTimestamp, type LocalTime } from '@coached/domain/zonedTime';
import type { CommunityDefinition, MemberDefinition } from './content/communityDefinition.ts';
import { DEMO_MEMBER } from './demoAccounts.ts';
import type { DemoContext } from './demoContext.ts';
import { drawItem, drawItems } from './sampling.ts';
import { simulateActivity, simulateWorkout, type Fitness } from './simulateResults.ts';

const HISTORY_WEEK_COUNT = 12;
/** The demo member trains early in the current week, so that Today rarely shows an empty one. */
const DEMO_MEMBER_DAY_INDEXES = [0, 1, 3, 5];
const USUAL_TIMES = ['06:00', '06:30', '07:15', '09:00', '12:00', '17:30', '18:30', '20:00'];
const PRIVATE_NOTES = [
  'Slept badly, but felt better after the first five minutes.',
  'Went out too fast. Hold back at the start next time.',
  'Felt strong today.',
  'Left hip a bit tight. Longer warm-up next time.',
  'Squeezed in before dinner.',
];

type Member = Required<MemberDefinition>;

/** A session without a `workout` is an activity. */
type Session = { date: LocalDate; time: LocalTime; weeksAgo: number; workout: Workout | undefined };

export function getLogEndMs({ startedAt, durationSec }: WorkoutLog): number {
  return Date.parse(startedAt) + durationSec * SECOND_MS;
}

function drawTrainingDayCount(random: Random, member: Member, weeksAgo: number): number {
  if (weeksAgo < member.idleWeekCount) {
    return 0;
  }
  const lastMissWeeksAgo = Math.max(member.idleWeekCount, 1) + member.streakWeekCount;
  const meetsGoal =
    weeksAgo < lastMissWeeksAgo || (weeksAgo > lastMissWeeksAgo && drawBoolean(random, 0.6));
  return meetsGoal
    ? member.daysPerWeek + Number(drawBoolean(random, 0.25))
    : member.daysPerWeek - drawInteger(random, 1, 2);
}

/** The order is random, so that teammates do an assigned workout on different days. */
function drawTrainingDates(
  { random, today }: DemoContext,
  member: Member,
  weeksAgo: number,
): LocalDate[] {
  const weekDates = listDates(addWeeks(getWeekStart(today), -weeksAgo), 7);
  return weeksAgo === 0 && member.email === DEMO_MEMBER.email
    ? weekDates.filter((_, dayIndex) => DEMO_MEMBER_DAY_INDEXES.includes(dayIndex))
    : drawItems(random, weekDates, drawTrainingDayCount(random, member, weeksAgo));
}

/** Returns the week's challenge workouts and, every third week, the benchmark. */
function listAssignedWorkouts(community: CommunityDefinition, weeksAgo: number): Workout[] {
  const challengeWorkouts = community.challenges.flatMap(
    ({ workoutsByWeek, startWeekOffset }) => workoutsByWeek[-weeksAgo - startWeekOffset] ?? [],
  );
  const benchmarks = weeksAgo % 3 === 2 ? [community.benchmark] : [];
  return [...new Set([...benchmarks, ...challengeWorkouts])];
}

function createSnapshot(workout: Workout): WorkoutSnapshot {
  const movementIds = workout.blocks.map(({ movementId }) => movementId);
  return createWorkoutSnapshot(
    workout,
    builtInMovements.filter(({ id }) => movementIds.includes(id)),
  );
}

function simulateLog(
  { random, timezone }: DemoContext,
  member: Member,
  session: Session,
): WorkoutLog {
  const { workout, weeksAgo } = session;
  const fitness: Fitness = { level: member.level, weeksAgo };
  const results = workout
    ? simulateWorkout(random, workout, fitness)
    : simulateActivity(random, drawItem(random, member.activityTypes), fitness);
  const startedAtMs = getInstantMs(session, timezone) + drawInteger(random, 0, 60) * MINUTE_MS;
  const input = logInputSchema.parse({
    ...results,
    clientId: drawUuid(random),
    startedAt: toTimestamp(startedAtMs),
    timezone,
    isShared: drawBoolean(random, 0.95),
    note: drawBoolean(random, 0.3) ? drawItem(random, PRIVATE_NOTES) : null,
  });
  return buildLog(input, workout ? createSnapshot(workout) : null);
}

/** Returns the logs of `member` from `joinedAtMs` until now, oldest first. */
export function simulateHistory(
  context: DemoContext,
  community: CommunityDefinition,
  member: Member & { joinedAtMs: number },
): WorkoutLog[] {
  const { random, nowMs } = context;
  const time = drawItem(random, USUAL_TIMES);
  const suitableWorkouts = libraryWorkouts.filter(
    ({ level, setup }) => level === member.level && setup === community.setup,
  );
  const favorites = [...community.picks, ...drawItems(random, suitableWorkouts, 3)];

  const sessions: Session[] = [];
  for (let weeksAgo = HISTORY_WEEK_COUNT; weeksAgo >= 0; weeksAgo--) {
    const dates = drawTrainingDates(context, member, weeksAgo);
    const assignedWorkouts = listAssignedWorkouts(community, weeksAgo);
    const otherWorkouts = drawItems(
      random,
      favorites.filter((workout) => !assignedWorkouts.includes(workout)),
      dates.length,
    );
    for (const [index, date] of dates.entries()) {
      const prefersActivity = drawBoolean(random, 0.35);
      const workout =
        assignedWorkouts[index] ?? (prefersActivity ? undefined : otherWorkouts[index]);
      sessions.push({ date, time, weeksAgo, workout });
    }
  }
  return sessions
    .toSorted((first, second) => first.date.localeCompare(second.date))
    .map((session) => simulateLog(context, member, session))
    .filter((log) => Date.parse(log.startedAt) >= member.joinedAtMs && getLogEndMs(log) <= nowMs);
}
