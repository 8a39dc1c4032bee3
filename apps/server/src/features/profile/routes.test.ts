import { getProfileEndpoint, saveProfileEndpoint } from '@coached/api/endpoints/profile';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/testServer.ts';
import { TEST_PROFILE } from '../../../test/testUsers.ts';

const server = await setUpTestServer();

function saveProfile(user, overrides) {
  return user.call(saveProfileEndpoint, { body: { ...TEST_PROFILE, ...overrides } });
}

test('has no profile before onboarding', async () => {
  const user = await server.createUser();

  await expect(user.call(getProfileEndpoint, {})).rejects.toMatchObject({ status: 404 });
});

test('sets the weekly goal to the days per week', async () => {
  const visitor = await server.createVisitor({ daysPerWeek: 3 });

  expect(await visitor.call(getProfileEndpoint, {})).toMatchObject({ weeklyGoal: 3 });
});

test('keeps the units when a request omits them', async () => {
  const visitor = await server.createVisitor({ loadUnit: 'lb' });

  expect(await saveProfile(visitor, {})).toMatchObject({ loadUnit: 'lb' });
});

test('applies a goal that was changed offline from the week of the change', async () => {
  const visitor = await server.createVisitor({ daysPerWeek: 4 });
  server.clock.setTime('2027-01-26T12:00:00Z');

  const profile = await saveProfile(visitor, { daysPerWeek: 2, changedAt: '2027-01-24T12:00:00Z' });

  expect(profile.weeklyGoalHistory).toEqual([
    { weekStart: '2027-01-11', weeklyGoal: 4 },
    { weekStart: '2027-01-18', weeklyGoal: 2 },
  ]);
});

test('ignores a role in the request', async () => {
  const user = await server.createUser();

  await saveProfile(user, { role: 'coach' });

  expect(await server.runSql('select role from users where id = $1', [user.userId])).toEqual([
    { role: 'member' },
  ]);
});

test.each([
  ['displayName', '   '],
  ['displayName', 'x'.repeat(41)],
  ['displayName', 'a\0b'],
  ['daysPerWeek', 8],
  ['sessionMinutes', 22],
  ['setups', []],
  ['timezone', 'Mars/Olympus'],
])('rejects %s %j and names the field', async (field, value) => {
  const user = await server.createUser();

  await expect(saveProfile(user, { [field]: value })).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining(field),
  });
});
