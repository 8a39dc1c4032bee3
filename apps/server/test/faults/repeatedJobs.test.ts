import { submitPurchaseEndpoint } from '@coached/api/endpoints/subscription';
import { expect, test, vi } from 'vitest';
import { allJobs } from '../../src/jobs/allJobs.ts';
import { createLogger } from '../../src/logger.ts';
import { createTestChallenge } from '../challengeFixtures.ts';
import { createTeammatePost, reportContent } from '../feedFixtures.ts';
import { addFriend, createMemberPair } from '../friendFixtures.ts';
import { setUpLoopbackGooglePlay } from '../loopbackGooglePlay.ts';
import { registerTestDevice } from '../pushFixtures.ts';
import { setUpTestServer } from '../testServer.ts';
import { retryFailedJobs } from './retryFailedJobs.ts';

const googlePlay = await setUpLoopbackGooglePlay();
const failingPushSender = { sendMessage: vi.fn().mockRejectedValue(new Error('injected fault')) };
const server = await setUpTestServer({
  logger: createLogger('silent'),
  pushSenders: { apns: failingPushSender },
});
server.services.storeVerifiers.google_play = googlePlay.verifier;
const playSubscriptions = [];

async function createPlayPurchase() {
  const user = await server.createUser();
  const purchase = googlePlay.addSubscription({
    externalAccountIdentifiers: { obfuscatedExternalAccountId: user.userId },
  });
  playSubscriptions.push(purchase.subscription);
  await user.call(submitPurchaseEndpoint, {
    body: { store: 'google_play', purchaseToken: purchase.purchaseToken },
  });
  return purchase;
}

/** Creates a challenge from January 4 to 31 with one log, and moves the clock to `timestamp`. */
async function advanceChallengeTo(timestamp: string) {
  const challenge = await createTestChallenge(server);
  await (await challenge.createParticipant()).saveLog();
  server.clock.setTime(timestamp);
  return {};
}

/** Each function gives its job something to do, and returns the payload. */
const PREPARE_BY_JOB_NAME = {
  announce_challenge_weeks: () => advanceChallengeTo('2027-01-18T12:00:00Z'),
  snapshot_challenges: () => advanceChallengeTo('2027-01-14T00:00:00Z'),
  end_challenges: () => advanceChallengeTo('2027-02-02T00:00:00Z'),

  delete_coach: () => server.createCoach(),

  async delete_expired_credentials() {
    await server.createUser();
    server.clock.setTime('2030-01-01T00:00:00Z');
    return {};
  },

  async email_report() {
    const { viewer, logId } = await createTeammatePost(server);
    await reportContent(viewer, 'post', logId);
    const [{ id }] = await server.runSql('select id from reports where target_id = $1', [logId]);
    return { reportId: id };
  },

  async acknowledge_purchase() {
    return { purchaseId: (await createPlayPurchase()).purchaseToken };
  },

  async refresh_purchases() {
    const { lineItem } = await createPlayPurchase();
    lineItem.expiryTime = '2027-03-13T12:00:00Z';
    server.clock.setTime('2027-02-13T13:00:00Z');
    return {};
  },
};

/** Returns all that a job can change: every table, the job queue, sent email and the store. */
async function readJobEffects() {
  const tables = await server.runSql(
    `select query_to_xml(format('select t::text from %I as t order by 1', tablename), true, false, '')
     from pg_tables where schemaname = 'public' order by tablename`,
  );
  const queuedJobs = await server.runSql('select id from graphile_worker.jobs order by id');
  return structuredClone({ tables, queuedJobs, emails: server.sentEmails, playSubscriptions });
}

// send_push is not idempotent. It has a single attempt instead, which the last test covers.
const repeatableJobs = allJobs.filter(({ name }) => name !== 'send_push');

test.each(repeatableJobs)('a second run of $name changes nothing', async (job) => {
  expect(PREPARE_BY_JOB_NAME).toHaveProperty(job.name);
  const payload = await PREPARE_BY_JOB_NAME[job.name]();
  const initialEffects = await readJobEffects();

  await job.run(server.services, payload);
  const effectsOfFirstRun = await readJobEffects();
  await job.run(server.services, payload);

  expect(effectsOfFirstRun).not.toEqual(initialEffects);
  expect(await readJobEffects()).toEqual(effectsOfFirstRun);
});

test('the queue does not run send_push again after it failed', async () => {
  const { ana, ben } = await createMemberPair(server);
  await registerTestDevice(ben);
  await addFriend(ana, ben);
  await server.runQueuedJobs();

  await retryFailedJobs(server);

  expect(failingPushSender.sendMessage).toHaveBeenCalledOnce();
});
