import { expect, onTestFinished, test } from 'vitest';
import { spawnEntryPoint } from '../../test/spawnEntryPoint.ts';
import { createPlainOwnerDatabase } from '../../test/testDatabase.ts';

test('creates a coach in an empty database with only DATABASE_URL', async () => {
  const database = await createPlainOwnerDatabase();
  onTestFinished(database.drop);
  const commandLine = ['create-coach', '--email', 'maya@example.com', '--name', 'Maya Okafor'];

  const admin = spawnEntryPoint('admin/main.ts', { DATABASE_URL: database.url }, commandLine);

  expect(await admin.waitForExit()).toEqual({
    exitCode: 0,
    stdout: expect.stringMatching(/^Created the coach "Maya Okafor".*\nInvite code: \w{8}\n$/),
    stderr: '',
  });
});

test('exits with code 1 and names DATABASE_URL when it is missing', async () => {
  expect(await spawnEntryPoint('admin/main.ts', {}, ['list-reports']).waitForExit()).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('DATABASE_URL'),
  });
});

test('prints the usage without a database', async () => {
  expect(await spawnEntryPoint('admin/main.ts', {}, ['--help']).waitForExit()).toMatchObject({
    exitCode: 0,
    stdout: expect.stringMatching(/^Usage: /),
  });
});
