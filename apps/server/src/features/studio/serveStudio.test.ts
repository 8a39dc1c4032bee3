import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/testServer.ts';

const studioDirectory = await mkdtemp(path.join(tmpdir(), 'coached-studio-'));
await mkdir(path.join(studioDirectory, 'assets'));
await writeFile(path.join(studioDirectory, 'index.html'), 'index page');
await writeFile(path.join(studioDirectory, 'assets/index-1234.js'), 'script');
const server = await setUpTestServer({ studioDirectory });

afterAll(() => rm(studioDirectory, { recursive: true }));

test.each(['/', '/workouts/new?from=1', '/join/ABCD2345'])(
  'serves the index page at %s',
  async (url) => {
    expect((await server.http.inject(url)).body).toBe('index page');
  },
);

test.each(['/v1', '/v1/unknown', '/assets/missing.js', '/demos/missing.mp4'])(
  'answers %s with a JSON 404',
  async (url) => {
    expect((await server.http.inject(url)).json().code).toBe('not_found');
  },
);

test.each([
  ['/', 'public, max-age=0'],
  ['/assets/index-1234.js', 'public, max-age=31536000, immutable'],
])('serves %s with the cache policy "%s"', async (url, expected) => {
  expect((await server.http.inject(url)).headers['cache-control']).toBe(expected);
});

test('the content security policy allows only own scripts, and https clips', async () => {
  const policy = (await server.http.inject('/')).headers['content-security-policy'];

  expect(policy.split(';')).toEqual(
    expect.arrayContaining(["default-src 'self'", "media-src 'self' https:"]),
  );
  expect(policy).not.toContain('script-src');
});

test('the content security policy does not upgrade the requests of a plain HTTP site', async () => {
  expect((await server.http.inject('/')).headers['content-security-policy']).not.toContain(
    'upgrade-insecure-requests',
  );
});
