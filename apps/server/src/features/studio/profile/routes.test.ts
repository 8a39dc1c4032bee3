import { getCoachEndpoint, searchCoachesEndpoint } from '@coached/api/endpoints/coaches';
import {
  rotateInviteCodeEndpoint,
  saveCoachProfileEndpoint,
} from '@coached/api/endpoints/studioProfile';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/testServer.ts';

const server = await setUpTestServer();
const visitor = await server.createVisitor();

async function searchCoaches(search: string) {
  return (await visitor.call(searchCoachesEndpoint, { query: { search } })).items;
}

test('members see the saved name and bio', async () => {
  const coach = await server.createCoach();

  await coach.call(saveCoachProfileEndpoint, {
    body: { name: ' Ines ', bio: 'Kettlebells.', defaultLoadUnit: null },
  });

  expect(
    await visitor.call(getCoachEndpoint, { params: { coachId: coach.coachId } }),
  ).toMatchObject({ name: 'Ines', bio: 'Kettlebells.' });
});

test('after a rotation only the new invite code finds the coach', async () => {
  const coach = await server.createCoach();

  const { inviteCode } = await coach.call(rotateInviteCodeEndpoint, {});

  expect(await searchCoaches(coach.inviteCode)).toEqual([]);
  expect(await searchCoaches(inviteCode)).toMatchObject([{ id: coach.coachId }]);
});
