import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../test/testServer.ts';
import { generateTableTypes, TABLE_TYPES_PATH } from './tableTypes.ts';

const server = await setUpTestServer();

test('tables.ts is what the codegen script writes for the current migrations', async () => {
  expect(await readFile(TABLE_TYPES_PATH, 'utf8')).toBe(
    await generateTableTypes(server.services.pool),
  );
});
