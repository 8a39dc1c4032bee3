import { listPicksEndpoint } from '@coached/api/endpoints/picks';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = await setUpTestServer();
const visitor = await server.createVisitor();

async function listPickTitles(coachId: string) {
  const { items } = await visitor.call(listPicksEndpoint, { params: { coachId } });
  return items.map(({ workout }) => workout.title);
}

test('lists picks in the order that the coach chose', async () => {
  const { coachId } = await server.createCoach();
  await server.insertPick({ coachId, title: 'Second', position: 1 });
  await server.insertPick({ coachId, title: 'First', position: 0 });

  expect(await listPickTitles(coachId)).toEqual(['First', 'Second']);
});

test('hides a pick until its publication time', async () => {
  const { coachId } = await server.createCoach();
  await server.insertPick({ coachId, publishedAt: '2027-01-14T06:00:00Z' });

  expect(await listPickTitles(coachId)).toEqual([]);
});
