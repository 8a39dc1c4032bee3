// The write queue has no platform-specific code, so this slow file runs as one platform.
import { getLeaderboardEndpoint } from '@coached/api/endpoints/leaderboard';
import { getStreakEndpoint } from '@coached/api/endpoints/streaks';
import { calculateRecords } from '@coached/domain/progress/calculateRecords';
import { calculateStreak } from '@coached/domain/progress/calculateStreak';
import { createTestChallenge } from '@coached/server/test/challengeFixtures';
import { FOR_TIME_FIELDS } from '@coached/server/test/logFixtures';
import countBy from 'lodash/countBy';
import sumBy from 'lodash/sumBy';
import { server } from '../server.ts';
import { generateLogs } from './generateLogs.ts';
import { sendLogsThroughFaults } from './sendLogsThroughFaults.ts';

const SEED = 1;
const COUNT_BY_FAULT_NAME = {
  dropRequest: 50,
  dropResponse: 50,
  delayResponse: 50,
  delayRequestPastDisconnect: 50,
  return503BeforeSave: 50,
  return502AfterSave: 50,
  killServer: 4,
  killApp: 30,
};

function listClientIds(logs) {
  return logs.map(({ clientId }) => clientId).sort();
}

describe('after 1,000 logs are saved through network faults, server kills and app kills', () => {
  let challenge;
  let member;
  let logs;
  let result;

  beforeAll(async () => {
    challenge = await createTestChallenge(server, {
      startDate: '2026-11-02',
      weeks: 12,
      goalUnit: 'minutes',
    });
    member = await challenge.createParticipant({ daysPerWeek: 4 });
    const workouts = [
      await server.insertWorkout({ ownerId: member.userId }),
      await server.insertWorkout({ ownerId: member.userId, ...FOR_TIME_FIELDS }),
    ];
    logs = generateLogs({ workouts, logCount: 1000, seed: SEED });
    result = await sendLogsThroughFaults({
      member,
      logs,
      countByFaultName: COUNT_BY_FAULT_NAME,
      seed: SEED,
    });
  }, 300_000);

  function recountStreak() {
    return calculateStreak({
      logDates: logs.map(({ localDate }) => localDate),
      weeklyGoalHistory: [{ weekStart: '2027-01-11', weeklyGoal: 4 }],
      today: '2027-01-13',
    });
  }

  test('every scheduled fault has occurred', () => {
    expect(countBy(result.injectedFaultNames)).toEqual(COUNT_BY_FAULT_NAME);
  });

  test('the server has each log exactly once', async () => {
    const rows = await server.runSql('select client_id from workout_logs where user_id = $1', [
      member.userId,
    ]);

    expect(rows).toHaveLength(1000);
    expect(listClientIds(rows)).toEqual(listClientIds(logs));
  });

  test('the phone has stored each log exactly once', () => {
    expect(listClientIds(result.phoneLogs)).toEqual(listClientIds(logs));
  });

  test('no write is pending or marked as failed', () => {
    expect(result.queuedWrites).toEqual([]);
  });

  test('streak_for equals a recount', async () => {
    const { streakWeekCount, trainingDayCount } = recountStreak();

    const streak = await member.call(getStreakEndpoint, {
      params: { userId: member.userId },
      query: {},
    });

    expect(streakWeekCount).toBeGreaterThan(1);
    expect(streak).toMatchObject({ streakWeekCount, trainingDayCount });
  });

  test('the stored streak on the leaderboard equals a recount', async () => {
    const { items } = await member.call(getLeaderboardEndpoint, { query: { scope: 'teammates' } });

    expect(items).toMatchObject([{ rank: 1, streakWeekCount: recountStreak().streakWeekCount }]);
  });

  test('the history of records equals a recount', async () => {
    const formatRecord = ({ clientId, metric, value }) => `${clientId} ${metric} ${value}`;
    const expectedRecords = calculateRecords(logs).map(({ log, metric, value }) =>
      formatRecord({ clientId: log.clientId, metric, value }),
    );

    const rows = await server.runSql(
      `select client_id, metric, value from personal_records
       join workout_logs on workout_logs.id = log_id where personal_records.user_id = $1`,
      [member.userId],
    );

    expect(expectedRecords.length).toBeGreaterThan(10);
    expect(rows.map(formatRecord).sort()).toEqual(expectedRecords.sort());
  });

  test('the challenge total equals a recount', async () => {
    const countedLogs = logs.filter(({ localDate }) => localDate >= challenge.startDate);

    const { progressTotal } = await challenge.getProgress();

    expect(progressTotal).toBe(Math.round(sumBy(countedLogs, 'durationSec') / 60));
  });
});
