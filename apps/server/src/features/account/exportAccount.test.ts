import { exportAccountEndpoint } from '@coached/api/endpoints/account';
import { expect, test } from 'vitest';
import { createUsersOfEveryFeature } from '../../../test/accountFixtures.ts';
import { blockMember } from '../../../test/feedFixtures.ts';
import { addFriend, createMemberPair, removeFriend } from '../../../test/friendFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = await setUpTestServer();

async function exportData(user) {
  return (await user.call(exportAccountEndpoint, {})).data;
}

test('includes a log with its private fields', async () => {
  const member = await server.createMember();
  const { clientId } = await member.saveLog({ distanceKm: 5.25, rpe: 7, note: 'Windy' });

  expect(await exportData(member)).toMatchObject({
    workoutLogs: [{ clientId, distanceKm: 5.25 }],
    privateLogFields: [{ clientId, rpe: 7, note: 'Windy' }],
  });
});

test('holds only the own account of a visitor who joined an active community', async () => {
  const { coach } = await createUsersOfEveryFeature(server);
  const visitor = await server.createVisitor({ coachId: coach.coachId });

  const rows = Object.values(await exportData(visitor)).flat();

  expect(new Set(rows.map(({ id, userId }) => userId ?? id))).toEqual(new Set([visitor.userId]));
});

test.each([
  ['coach', 'member'],
  ['member', 'coach'],
])('gives a %s no address, note, comment or report of their %s', async (role, otherRole) => {
  const users = await createUsersOfEveryFeature(server);
  const { email, userId } = users[otherRole];

  const json = JSON.stringify(await exportData(users[role]));

  expect(json).not.toContain(email);
  expect(json).not.toContain(`Private note of ${userId}`);
  expect(json).not.toContain(`Comment by ${userId}`);
  expect(json).not.toContain(`Report by ${userId}`);
});

test('does not reveal that a friend request was declined', async () => {
  const { ana, ben } = await createMemberPair(server);
  await addFriend(ana, ben);
  const dataBeforeDecline = await exportData(ana);

  await removeFriend(ben, ana);

  expect(await exportData(ana)).toEqual(dataBeforeDecline);
});

test('does not reveal who has blocked the member', async () => {
  const { ana, ben } = await createMemberPair(server);

  await blockMember(ben, ana);

  expect(JSON.stringify(await exportData(ana))).not.toContain(ben.userId);
});
