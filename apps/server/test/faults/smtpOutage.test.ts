import { requestCodeEndpoint, signInEndpoint } from '@coached/api/endpoints/auth';
import { expect, test } from 'vitest';
import { createLogger } from '../../src/logger.ts';
import { createTeammatePost, reportContent } from '../feedFixtures.ts';
import { readSignInCode } from '../readSignInCode.ts';
import { setUpTestServer } from '../testServer.ts';
import { createTestEmail } from '../testUsers.ts';
import { retryFailedJobs } from './retryFailedJobs.ts';
import { setUpInbox } from './setUpInbox.ts';

const inbox = await setUpInbox();
const server = await setUpTestServer({ mailer: inbox.mailer, logger: createLogger('silent') });

function requestCode(email: string) {
  return server.call(requestCodeEndpoint, { body: { email } });
}

function signIn(email: string, code: string) {
  return server.call(signInEndpoint, { body: { email, code } });
}

test('a code request during the outage is a 503', async () => {
  const request = inbox.runDuringOutage(() => requestCode(createTestEmail()));

  await expect(request).rejects.toMatchObject({ status: 503, code: 'unavailable' });
});

test('five requests during the outage do not stop the member from signing in after it', async () => {
  const email = createTestEmail();
  await inbox.runDuringOutage(() => Promise.allSettled(Array(5).fill(email).map(requestCode)));

  await requestCode(email);
  const code = await readSignInCode(inbox.webUrl, email);

  expect(await signIn(email, code)).toHaveProperty('accessToken');
});

test('a request during the outage leaves the delivered code valid', async () => {
  const email = createTestEmail();
  await requestCode(email);
  const code = await readSignInCode(inbox.webUrl, email);

  await inbox.runDuringOutage(() => Promise.allSettled([requestCode(email)]));

  expect(await signIn(email, code)).toHaveProperty('accessToken');
});

test('a report from the outage reaches the operator after it', async () => {
  const { viewer, logId } = await createTeammatePost(server);
  await inbox.runDuringOutage(async () => {
    await reportContent(viewer, 'post', logId);
    await server.runQueuedJobs();
  });

  await retryFailedJobs(server);

  expect(await inbox.listEmailsContaining(logId)).toHaveLength(1);
});
