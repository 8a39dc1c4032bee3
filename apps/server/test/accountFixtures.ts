import { randomUUID } from 'node:crypto';
import { requestCodeEndpoint } from '@coached/api/endpoints/auth';
import { snapshotChallengesJob } from '../src/features/studio/challenges/jobs.ts';
import { createTestChallenge } from './challengeFixtures.ts';
import { blockMember, reportContent, saveComment } from './feedFixtures.ts';
import { createFriendship, sendFriendChallenge } from './friendFixtures.ts';
import { deleteLog } from './logFixtures.ts';
import { registerTestDevice } from './pushFixtures.ts';
import { scheduleWorkout } from './scheduleFixtures.ts';
import { publishPick, saveCoachMovement, saveCoachWorkout } from './studioWorkoutFixtures.ts';

async function addPrivateRows(server, user, workout) {
  await server.call(requestCodeEndpoint, { body: { email: user.email } });
  await registerTestDevice(user);
  await scheduleWorkout(user, { workoutId: workout.id });
  await blockMember(user, await server.createVisitor());

  const generatedWorkout = await server.insertWorkout({ generated: true, ownerId: user.userId });
  await user.saveLog({ workoutId: generatedWorkout.id });
  await deleteLog(user, await user.saveLog());
}

async function addSharedRows(author, friend, workout) {
  const log = await author.saveLog({
    workoutId: workout.id,
    rounds: 5,
    note: `Private note of ${author.userId}`,
  });
  await sendFriendChallenge(author, friend, workout.id);
  await saveComment(friend, log.id, `Comment by ${friend.userId}`);
  await reportContent(friend, 'post', log.id, `Report by ${friend.userId}`);
}

/** Returns a coach and their member, who are friends and have rows in every feature. */
export async function createUsersOfEveryFeature(server) {
  const challenge = await createTestChallenge(server);
  const { coach, coachId } = challenge;
  const member = await challenge.createParticipant({ daysPerWeek: 1 });
  await challenge.insertWeekWorkout({ weekIndex: 0 });

  const movement = await saveCoachMovement(coach);
  const workout = await saveCoachWorkout(coach, { blocks: [{ movementId: movement.id, reps: 5 }] });
  await publishPick(coach, workout.id);
  await server.insertRows('announcements', { coachId, text: 'New week, new picks.' });
  await server.insertRows('coachMessages', {
    id: randomUUID(),
    coachId,
    userId: member.userId,
    text: 'Try this one.',
    workoutId: workout.id,
  });

  await addPrivateRows(server, coach, workout);
  await addPrivateRows(server, member, workout);
  await createFriendship(member, coach);
  await addSharedRows(coach, member, workout);
  await addSharedRows(member, coach, workout);
  await snapshotChallengesJob.run(server.services, {});
  return { coach, member, workout, movement };
}

/** Returns the names of the tables in which any column of any row contains one of `values`. */
export async function listTablesContaining(server, values: string[]) {
  const tables = await server.runSql(`select tablename from pg_tables where schemaname = 'public'`);
  const statements = tables.map(
    ({ tablename }) =>
      `select '${tablename}' as name from ${tablename} as t where t::text like any ($1)`,
  );
  const rows = await server.runSql(statements.join(' union '), [
    values.map((value) => `%${value}%`),
  ]);
  return rows.map(({ name }) => name);
}
