import {
  getCoachEndpoint,
  getCommunityEndpoint,
  joinCoachEndpoint,
  leaveCoachEndpoint,
  searchCoachesEndpoint,
} from '@coached/api/endpoints/coaches';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = await setUpTestServer();
const coachJose = await server.createCoach({ name: 'José Álvarez' });

async function searchCoachNames(search: string) {
  const { items } = await coachJose.call(searchCoachesEndpoint, { query: { search } });
  return items.map(({ name }) => name);
}

test.each(['jose', ' ÁLVAREZ  josé ', 'alv'])('finds José Álvarez by %j', async (search) => {
  expect(await searchCoachNames(search)).toEqual(['José Álvarez']);
});

test('finds a coach by a lower-case invite code with a space', async () => {
  const code = coachJose.inviteCode.toLowerCase();

  expect(await searchCoachNames(`${code.slice(0, 4)} ${code.slice(4)}`)).toEqual(['José Álvarez']);
});

test('does not treat % as a wildcard', async () => {
  expect(await searchCoachNames('%')).toEqual([]);
});

test('counts a member who joins twice once', async () => {
  const { coachId } = await server.createCoach();
  const visitor = await server.createVisitor({ coachId });

  const community = await visitor.call(joinCoachEndpoint, { params: { coachId } });

  expect(community.coach).toMatchObject({ id: coachId, memberCount: 1 });
});

test('leaves the first coach when the member joins another', async () => {
  const firstCoach = await server.createCoach();
  const visitor = await server.createVisitor({ coachId: firstCoach.coachId });

  await visitor.call(joinCoachEndpoint, { params: { coachId: coachJose.coachId } });

  expect(
    await visitor.call(getCoachEndpoint, { params: { coachId: firstCoach.coachId } }),
  ).toMatchObject({ memberCount: 0 });
});

test('has no community after leaving', async () => {
  const { coachId } = await server.createCoach();
  const visitor = await server.createVisitor({ coachId });

  await visitor.call(leaveCoachEndpoint, { params: { coachId } });

  expect(await visitor.call(getCommunityEndpoint, {})).toMatchObject({ coach: null });
});

test('lets a member rejoin after leaving', async () => {
  const { coachId } = await server.createCoach();
  const visitor = await server.createVisitor({ coachId });
  await visitor.call(leaveCoachEndpoint, { params: { coachId } });

  const community = await visitor.call(joinCoachEndpoint, { params: { coachId } });

  expect(community.coach).toMatchObject({ id: coachId, memberCount: 1 });
});

test('gives a coach their own community', async () => {
  expect(await coachJose.call(getCommunityEndpoint, {})).toMatchObject({
    coach: { id: coachJose.coachId },
    isOwnCommunity: true,
  });
});
