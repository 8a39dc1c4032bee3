import { searchMembersEndpoint } from '@coached/api/endpoints/friends';
import { expect, test } from 'vitest';
import { blockMember } from '../../../test/feedFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = await setUpTestServer();
const caller = await server.createMember({ displayName: 'Caller' });

await server.insertRows('users', [
  { displayName: 'José García-López' },
  { displayName: 'Søren O’Brien' },
  { displayName: 'Ольга Иванова' },
]);

async function searchNames(search: string, member = caller) {
  const { items } = await member.call(searchMembersEndpoint, { query: { search } });
  return items.map(({ displayName }) => displayName);
}

test.each([
  ['jose', 'José García-López'],
  ['  GARCÍA,  jo ', 'José García-López'],
  ['lop', 'José García-López'],
  ["soren o'brien", 'Søren O’Brien'],
  ['obrien', 'Søren O’Brien'],
  ['ИВАН', 'Ольга Иванова'],
])('"%s" finds %s', async (search, name) => {
  expect(await searchNames(search)).toEqual([name]);
});

test('every word must match', async () => {
  expect(await searchNames('jose obrien')).toEqual([]);
});

test.each(['', '%', '_', '\\', "':* | !x"])('"%s" is text and matches nobody', async (search) => {
  expect(await searchNames(search)).toEqual([]);
});

test('an email address finds nobody', async () => {
  const member = await server.createVisitor({ displayName: 'Emil' });

  expect(await searchNames(member.email)).toEqual([]);
});

test('omits the caller', async () => {
  expect(await searchNames('Caller')).toEqual([]);
});

test('omits suspended users', async () => {
  await server.insertRows('users', [
    { displayName: 'Kim Active', suspendedAt: null },
    { displayName: 'Kim Suspended', suspendedAt: '2027-01-01T00:00:00Z' },
  ]);

  expect(await searchNames('kim')).toEqual(['Kim Active']);
});

test('a block hides both members from each other', async () => {
  const blocker = await server.createMember({ displayName: 'Noor' });
  await blockMember(blocker, caller);

  expect([await searchNames('noor'), await searchNames('caller', blocker)]).toEqual([[], []]);
});

test('a teammate comes first, also when more than 20 names match', async () => {
  await server.insertRows('users', Array(30).fill({ displayName: 'Alex Adams' }));
  const { coachId } = await server.createCoach();
  await server.createVisitor({ displayName: 'Alex Young', coachId });

  const names = await searchNames('alex', await server.createMember({ coachId }));

  expect(names).toEqual(['Alex Young', ...Array(19).fill('Alex Adams')]);
});

test('needs a subscription', async () => {
  const visitor = await server.createVisitor();

  await expect(searchNames('jose', visitor)).rejects.toMatchObject({ status: 402 });
});
