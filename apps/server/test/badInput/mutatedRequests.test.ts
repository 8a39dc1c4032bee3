import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildRequests } from '../access/buildRequests.ts';
import { createScenario } from '../access/createScenario.ts';
import { EXPECTED_STATUSES } from '../access/expectedStatuses.ts';
import { getEndpointName, injectRequest } from '../access/injectRequest.ts';
import { setUpTestServer } from '../testServer.ts';
import { applyMutation, listMutations } from './mutations.ts';

const SEED = 1;
const RANDOM_RUN_COUNT = 25;

const server = await setUpTestServer();

/** A repeated id would return the stored row before the handler reads the other fields. */
function buildValidRequest(scenario, endpoint) {
  const options = { otherUserId: scenario.partner.userId, newId: randomUUID() };
  return buildRequests(scenario, options)[getEndpointName(endpoint)];
}

function sendMutatedRequest(scenario, endpoint, mutations) {
  const sender = endpoint.access === 'coach' ? scenario.coach : scenario.owner;
  const request = mutations.reduce(applyMutation, buildValidRequest(scenario, endpoint));
  return injectRequest(server, sender, getEndpointName(endpoint), request);
}

/** Generates one to three mutations, each with a listed bad value or a random one. */
function createMutationsArbitrary(listedMutations) {
  const listedMutation = fc.constantFrom(...listedMutations);
  const randomMutation = fc.record({
    path: listedMutation.map(({ path }) => path),
    value: fc.oneof(fc.string({ unit: 'binary' }), fc.nat(1000), fc.jsonValue()),
  });
  return fc.array(fc.oneof(listedMutation, randomMutation), { minLength: 1, maxLength: 3 });
}

/** The requests to public endpoints are well-formed, but some have wrong credentials. */
async function assertRequestReachesHandler(scenario, endpoint) {
  const { noToken: publicStatus } = EXPECTED_STATUSES[getEndpointName(endpoint)];
  const response = await sendMutatedRequest(scenario, endpoint, []);
  expect(response.statusCode, response.body).toBe(
    endpoint.access === 'public' ? publicStatus : 200,
  );
  expect(response.json().code).not.toBe('invalid_input');
}

/** Sends the valid request, then every listed mutation of it, then random combinations. */
async function assertNoMutationCauses5xx(scenario, endpoint) {
  await assertRequestReachesHandler(scenario, endpoint);

  const listedMutations = listMutations(buildValidRequest(scenario, endpoint));
  const examples = listedMutations.map((mutation) => [[mutation]]);
  await fc.assert(
    fc.asyncProperty(createMutationsArbitrary(listedMutations), async (mutations) => {
      const response = await sendMutatedRequest(scenario, endpoint, mutations);
      expect(response.statusCode).toBeLessThan(500);
    }),
    { seed: SEED, examples, numRuns: examples.length + RANDOM_RUN_COUNT },
  );
}

async function listFailingReads(scenario) {
  const reads = server.endpoints.filter(({ method }) => method === 'GET');
  const responses = await Promise.all(reads.map((read) => sendMutatedRequest(scenario, read, [])));
  return reads.filter((_, index) => responses[index].statusCode >= 500).map(getEndpointName);
}

function listEndpointCases(isIncluded) {
  return server.endpoints
    .filter(isIncluded)
    .map((endpoint) => [getEndpointName(endpoint), endpoint]);
}

const unchangedScenario = await createScenario(server);

test.each(listEndpointCases(({ method, params, query }) => method === 'GET' && (params ?? query)))(
  'no bad value in the URL of %s causes a 5xx',
  async (_name, endpoint) => {
    await assertNoMutationCauses5xx(unchangedScenario, endpoint);
  },
);

test.each(
  listEndpointCases(
    ({ method, params, query, body }) => method !== 'GET' && !body && (params ?? query),
  ),
)('no bad value in the URL of %s causes a 5xx', async (_name, endpoint) => {
  await assertNoMutationCauses5xx(await createScenario(server), endpoint);
});

test.each(listEndpointCases(({ body }) => body))(
  'no bad value in %s causes a 5xx, at once or in a later read',
  async (_name, endpoint) => {
    const scenario = await createScenario(server);

    await assertNoMutationCauses5xx(scenario, endpoint);

    expect(await listFailingReads(scenario)).toEqual([]);
  },
);

test.each(listEndpointCases(({ body }) => body))(
  '%s refuses a body over 256 KB',
  async (_name, endpoint) => {
    const padding = { path: ['body', 'padding'], value: 'x'.repeat(256 * 1024) };

    const response = await sendMutatedRequest(unchangedScenario, endpoint, [padding]);

    expect(response.statusCode).toBe(413);
  },
);
