import { expect, test } from 'vitest';
import { z } from 'zod';
import { getEndpointName } from '../access/injectRequest.ts';
import { setUpTestServer } from '../testServer.ts';

const server = await setUpTestServer();

/** True for an anchored pattern without `*`, `+` or `{n,}`. */
function isBoundedPattern(pattern = '') {
  return /^\^.*\$$/.test(pattern) && !/[*+]|,\}/.test(pattern);
}

function hasLimit(jsonSchema) {
  const type = [jsonSchema.type].flat().find((name) => name !== 'null');
  switch (type) {
    case 'string':
      return (
        ['maxLength', 'enum', 'const'].some((keyword) => keyword in jsonSchema) ||
        isBoundedPattern(jsonSchema.pattern)
      );
    case 'array':
      return 'maxItems' in jsonSchema;
    case 'object':
      return !jsonSchema.additionalProperties;
    default:
      return true;
  }
}

function listUnlimitedNodes(node: unknown, path: string): string[] {
  if (typeof node !== 'object' || node === null) {
    return [];
  }
  const nestedPaths = Object.entries(node).flatMap(([key, child]) =>
    listUnlimitedNodes(child, `${path}/${key}`),
  );
  return hasLimit(node) ? nestedPaths : [path, ...nestedPaths];
}

function listUnlimitedPaths(schema: z.ZodType) {
  return listUnlimitedNodes(z.toJSONSchema(schema, { io: 'input' }), '#');
}

test.each([
  ['string', z.string().nullable()],
  ['pattern', z.string().regex(/^\w+$/)],
  ['array', z.array(z.uuid())],
  ['array item', z.array(z.string()).max(5)],
  ['record', z.record(z.uuid(), z.int())],
])('the check finds an unlimited %s', (_kind, field) => {
  expect(listUnlimitedPaths(z.object({ field }))).toHaveLength(1);
});

test.each(server.endpoints.map((endpoint) => [getEndpointName(endpoint), endpoint]))(
  'every string and array of %s has a limit',
  (_name, { params, query, body }) => {
    expect([params, query, body].filter(Boolean).flatMap(listUnlimitedPaths)).toEqual([]);
  },
);
