import { deleteAccountEndpoint } from '@coached/api/endpoints/account';
import { deleteLogEndpoint, editLogEndpoint } from '@coached/api/endpoints/logs';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestChallenge } from '../../../test/challengeFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = await setUpTestServer();

const MEMBER_COUNT = 3;

const operationArbitrary = fc.record({
  name: fc.oneof(
    { arbitrary: fc.constant('saveLog'), weight: 4 },
    { arbitrary: fc.constantFrom('editLog', 'deleteLog', 'joinChallenge'), weight: 8 },
    { arbitrary: fc.constant('deleteAccount'), weight: 1 },
  ),
  challengeIndex: fc.constantFrom(0, 1),
  logFields: fc.record({
    // Depending on the time zone, each of these is inside or outside one of the challenges.
    startedAt: fc.constantFrom(
      '2026-12-29T20:00:00Z',
      '2027-01-04T03:00:00Z',
      '2027-01-13T03:00:00Z',
    ),
    timezone: fc.constantFrom('UTC', 'Pacific/Auckland', 'America/Los_Angeles'),
    durationSec: fc.integer({ min: 60, max: 7200 }),
  }),
});

/** Returns the operations of one member. After an account deletion, a new member continues. */
async function createMemberOperations(challenges) {
  const { coachId } = challenges[0];
  let member = await server.createMember({ coachId });
  let clientIds = [];
  return {
    joinChallenge: ({ challengeIndex }) => challenges[challengeIndex].addParticipant(member),
    saveLog: async ({ logFields }) => clientIds.push((await member.saveLog(logFields)).clientId),
    editLog: ({ logFields }) =>
      clientIds.length > 0 &&
      member.call(editLogEndpoint, { params: { clientId: clientIds[0] }, body: logFields }),
    deleteLog: () =>
      clientIds.length > 0 &&
      member.call(deleteLogEndpoint, { params: { clientId: clientIds.pop() } }),
    async deleteAccount() {
      await member.call(deleteAccountEndpoint, {});
      member = await server.createMember({ coachId });
      clientIds = [];
    },
  };
}

/** Counts from the logs alone, without the counters or the domain functions. */
async function recountProgress({ id }) {
  const [progress] = await server.runSql(
    `select count(distinct entries.user_id) as participant_count,
       case goal_unit
         when 'workouts' then count(logs.id)
         else round(coalesce(sum(logs.duration_sec), 0) / 60.0)
       end as progress_total
     from challenges
     left join challenge_entries entries on challenge_id = challenges.id
     left join workout_logs logs on logs.user_id = entries.user_id
       and local_date >= start_date and local_date < start_date + 7 * weeks
     where challenges.id = $1
     group by goal_unit`,
    [id],
  );
  return progress;
}

/** In each round, all members perform one operation concurrently. */
async function expectRecountAfterEveryRound(rounds) {
  const coach = await server.createCoach();
  const challenges = [
    await createTestChallenge(server, {
      coach,
      startDate: '2026-12-30',
      weeks: 2,
      goalUnit: 'minutes',
    }),
    await createTestChallenge(server, {
      coach,
      startDate: '2027-01-04',
      weeks: 4,
      goalUnit: 'workouts',
    }),
  ];
  const members = await Promise.all(
    Array.from({ length: MEMBER_COUNT }, () => createMemberOperations(challenges)),
  );
  for (const round of rounds) {
    await Promise.all(round.map((operation, index) => members[index][operation.name](operation)));

    expect(await Promise.all(challenges.map(({ getProgress }) => getProgress()))).toMatchObject(
      await Promise.all(challenges.map(recountProgress)),
    );
  }
}

test('totals equal a recount after any saves, edits, deletions, late joins and account deletions', async () => {
  const roundArbitrary = fc.array(operationArbitrary, {
    minLength: MEMBER_COUNT,
    maxLength: MEMBER_COUNT,
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(roundArbitrary, { minLength: 25, maxLength: 25 }),
      expectRecountAfterEveryRound,
    ),
    { seed: 1, numRuns: 4, endOnFailure: true },
  );
});
