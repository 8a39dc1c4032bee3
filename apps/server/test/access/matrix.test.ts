import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { setUpTestServer } from '../testServer.ts';
import { buildRequests } from './buildRequests.ts';
import { CREATE_CALLER_BY_ROLE } from './callers.ts';
import { createScenario } from './createScenario.ts';
import { EXPECTED_STATUSES } from './expectedStatuses.ts';
import { getEndpointName, injectRequest } from './injectRequest.ts';
import { createOwnedRowReader } from './ownedRows.ts';

const server = await setUpTestServer();
const listOwnedRows = await createOwnedRowReader(server);
const scenario = await createScenario(server);
const requestOptions = { otherUserId: scenario.owner.userId };

const endpointNames = server.endpoints.map(getEndpointName).sort();
const readNames = endpointNames.filter((name) => name.startsWith('GET '));
const writeNames = endpointNames.filter((name) => !name.startsWith('GET '));

function sendAs(caller, endpointName: string) {
  const request = buildRequests(scenario, requestOptions)[endpointName];
  return injectRequest(server, caller, endpointName, request);
}

/** Keeps the owner's community small, and with it the rows that each test compares. */
function deleteUser({ userId }) {
  return server.runSql('delete from users where id = $1', [userId]);
}

function listRestrictedValues({ body }) {
  return scenario.restrictedValues.filter((value) => body.includes(value));
}

/** Returns the names of the reads whose response to `caller` contains any of `values`. */
async function listReadsContaining(caller, values: string[]) {
  const responses = await Promise.all(readNames.map((name) => sendAs(caller, name)));
  return readNames.filter(
    (_, index) =>
      responses[index].statusCode === 200 &&
      values.some((value) => responses[index].body.includes(value)),
  );
}

test('every endpoint has a request in buildRequests.ts', () => {
  expect(Object.keys(buildRequests(scenario, requestOptions)).sort()).toEqual(endpointNames);
});

test('every endpoint has a row in expectedStatuses.ts', () => {
  expect(Object.keys(EXPECTED_STATUSES).sort()).toEqual(endpointNames);
});

test('the exports of the owner and the coach hold every restricted value but the push token', async () => {
  const ownerExport = await sendAs(scenario.owner, 'GET /v1/account/export');
  const coachExport = await sendAs(scenario.coach, 'GET /v1/account/export');

  const body = ownerExport.body + coachExport.body + scenario.pushToken;

  expect(listRestrictedValues({ body })).toEqual(scenario.restrictedValues);
});

test('the owner’s coach reads no private value of the owner', async () => {
  expect(await listReadsContaining(scenario.coach, scenario.privateValues)).toEqual([]);
});

const POST_READS = ['GET /v1/feed', 'GET /v1/posts/:logId', 'GET /v1/posts/:logId/comments'];

test.each([
  ['visitor', POST_READS],
  ['stranger', ['GET /v1/members']],
  ['teammate', [...POST_READS, 'GET /v1/members', 'GET /v1/leaderboard']],
  ['friend', [...POST_READS, 'GET /v1/members', 'GET /v1/friendships', 'GET /v1/account/export']],
  ['blockedMember', []],
  ['otherCoach', ['GET /v1/members']],
])('%s finds the owner only in %j', async (role, expectedNames) => {
  const caller = await CREATE_CALLER_BY_ROLE[role](server, scenario);

  const names = await listReadsContaining(caller, [scenario.owner.userId, 'Olga Owner']);

  expect(names).toEqual(expectedNames.toSorted());
});

test('a blocked member cannot lift the owner’s block', async () => {
  const caller = await CREATE_CALLER_BY_ROLE.blockedMember(server, scenario);

  await sendAs(caller, 'DELETE /v1/blocks/:userId');

  expect(await sendAs(caller, 'GET /v1/posts/:logId')).toMatchObject({ statusCode: 404 });
});

describe.each(Object.entries(CREATE_CALLER_BY_ROLE))('%s', (role, createCaller) => {
  let reader;

  beforeAll(async () => {
    reader = await createCaller(server, scenario);
  });

  test.each(readNames)('receives only what is allowed from %s', async (name) => {
    const response = await sendAs(reader, name);

    expect(response.statusCode, response.body).toBe(EXPECTED_STATUSES[name][role]);
    expect(listRestrictedValues(response)).toEqual([]);
  });

  test.each(writeNames)('neither reads nor changes the owner’s data with %s', async (name) => {
    const writer = await createCaller(server, scenario);
    onTestFinished(() => deleteUser(writer));
    const previousRows = await listOwnedRows(scenario, writer);

    const response = await sendAs(writer, name);

    expect(response.statusCode, response.body).toBe(EXPECTED_STATUSES[name][role]);
    expect(listRestrictedValues(response)).toEqual([]);
    expect(await listOwnedRows(scenario, writer)).toEqual(previousRows);
  });
});
