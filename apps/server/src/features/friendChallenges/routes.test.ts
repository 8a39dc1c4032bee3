import {
  acceptFriendChallengeEndpoint,
  declineFriendChallengeEndpoint,
} from '@coached/api/endpoints/friendChallenges';
import { getWorkoutEndpoint } from '@coached/api/endpoints/workouts';
import { libraryWorkouts } from '@coached/content/libraryWorkouts';
import { describe, expect, test } from 'vitest';
import {
  addFriend,
  createFriendPair,
  createMemberPair,
  deleteEntitlement,
  listFriendChallenges,
  removeFriend,
  sendFriendChallenge,
} from '../../../test/friendFixtures.ts';
import { deleteLog, editLog } from '../../../test/logFixtures.ts';
import { registerTestDevice } from '../../../test/pushFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = await setUpTestServer();

const [workout, otherWorkout] = libraryWorkouts.filter(({ format }) => format === 'amrap');
const workoutId = workout.id;

/** Ana has challenged Ben on 2027-01-13 at 12:00. */
async function createChallenge() {
  const { ana, ben } = await createFriendPair(server);
  const { id } = await sendFriendChallenge(ana, ben, workoutId);
  return { ana, ben, id, input: { params: { friendChallengeId: id } } };
}

async function getOnlyChallenge(member) {
  const challenges = await listFriendChallenges(member);
  expect(challenges).toHaveLength(1);
  return challenges[0];
}

describe('sending', () => {
  test('gives the recipient 168 hours', async () => {
    const { ben } = await createChallenge();

    expect(await getOnlyChallenge(ben)).toMatchObject({
      status: 'sent',
      friend: { displayName: 'Ana Silva' },
      workout: { id: workoutId },
      expiresAt: '2027-01-20T12:00:00.000Z',
    });
  });

  test('notifies once, also after a retry and a repetition with a new id', async () => {
    const { ana, ben } = await createFriendPair(server);
    await server.runQueuedJobs();
    const token = await registerTestDevice(ben);

    const { id } = await sendFriendChallenge(ana, ben, workoutId);
    await sendFriendChallenge(ana, ben, workoutId, id);
    await sendFriendChallenge(ana, ben, workoutId.toUpperCase());
    await server.runQueuedJobs();

    expect(server.takePushMessages(token)).toMatchObject([
      { type: 'friend_challenge', id, title: 'New challenge' },
    ]);
  });

  test('again with the same id does not reopen a declined challenge', async () => {
    const { ana, ben, id, input } = await createChallenge();
    await ben.call(declineFriendChallengeEndpoint, input);

    expect(await sendFriendChallenge(ana, ben, workoutId, id)).toMatchObject({
      status: 'declined',
    });
  });

  test('with the id of another challenge is a conflict', async () => {
    const { id } = await createChallenge();
    const { ana, ben } = await createFriendPair(server);

    await expect(sendFriendChallenge(ana, ben, workoutId, id)).rejects.toMatchObject({
      status: 409,
    });
  });

  test('to a non-friend is refused and saves nothing', async () => {
    const { ana, ben } = await createMemberPair(server);
    await addFriend(ana, ben);

    await expect(sendFriendChallenge(ana, ben, workoutId)).rejects.toMatchObject({
      status: 403,
      code: 'not_friends',
    });
    expect(
      await server.runSql('select id from friend_challenges where to_id = $1', [ben.userId]),
    ).toEqual([]);
  });

  test('lets the recipient read a private workout', async () => {
    const { ana, ben } = await createFriendPair(server);
    const { id } = await server.insertWorkout({ ownerId: ana.userId, generated: true });

    await sendFriendChallenge(ana, ben, id);

    expect(await ben.call(getWorkoutEndpoint, { params: { workoutId: id } })).toMatchObject({ id });
  });

  test('a workout that the sender cannot read is not found', async () => {
    const { ana, ben } = await createFriendPair(server);
    const { id } = await server.insertWorkout({ ownerId: ben.userId, generated: true });

    await expect(sendFriendChallenge(ana, ben, id)).rejects.toMatchObject({ status: 404 });
  });

  test('an eleventh challenge to one friend within 7 days is refused', async () => {
    const { ana, ben } = await createFriendPair(server);
    await Promise.all(
      libraryWorkouts.slice(0, 10).map(({ id }) => sendFriendChallenge(ana, ben, id)),
    );

    await expect(sendFriendChallenge(ana, ben, libraryWorkouts[10].id)).rejects.toMatchObject({
      code: 'friend_challenge_limit_reached',
    });
  });
});

describe('answering', () => {
  test.each([
    ['accepted', acceptFriendChallengeEndpoint],
    ['declined', declineFriendChallengeEndpoint],
  ])('shows the sender that the challenge is %s', async (status, endpoint) => {
    const { ana, ben, input } = await createChallenge();

    await ben.call(endpoint, input);

    expect(await getOnlyChallenge(ana)).toMatchObject({ status });
  });

  test('is forbidden to the sender', async () => {
    const { ana, input } = await createChallenge();

    await expect(ana.call(acceptFriendChallengeEndpoint, input)).rejects.toMatchObject({
      status: 403,
    });
  });

  test('the challenge of other members is not found', async () => {
    const { input } = await createChallenge();
    const stranger = await server.createMember();

    await expect(stranger.call(declineFriendChallengeEndpoint, input)).rejects.toMatchObject({
      status: 404,
    });
  });

  test('after 168 hours leaves the challenge expired', async () => {
    const { ben, input } = await createChallenge();
    server.clock.setTime('2027-01-20T12:00:00Z');

    expect(await ben.call(declineFriendChallengeEndpoint, input)).toMatchObject({
      status: 'expired',
    });
  });

  test('after completion leaves the challenge completed', async () => {
    const { ben, input } = await createChallenge();
    await ben.saveLog({ workoutId });

    expect(await ben.call(acceptFriendChallengeEndpoint, input)).toMatchObject({
      status: 'completed',
    });
  });
});

describe('completion', () => {
  test.each([
    ['2027-01-13T11:59:59Z', 'expired'],
    ['2027-01-13T12:00:00Z', 'completed'],
    ['2027-01-20T11:59:59Z', 'completed'],
    ['2027-01-20T12:00:00Z', 'expired'],
  ])('a log started at %s and synced after the expiry leaves it %s', async (startedAt, status) => {
    const { ana, ben } = await createChallenge();
    server.clock.setTime('2027-01-22T12:00:00Z');

    await ben.saveLog({ workoutId, startedAt });

    expect(await getOnlyChallenge(ana)).toMatchObject({ status });
  });

  test('needs a log of that workout by the recipient', async () => {
    const { ana, ben } = await createChallenge();

    await ana.saveLog({ workoutId });
    await ben.saveLog({ workoutId: otherWorkout.id });

    expect(await getOnlyChallenge(ana)).toMatchObject({ status: 'sent', results: null });
  });

  test('does not apply to a declined challenge', async () => {
    const { ben, input } = await createChallenge();
    await ben.call(declineFriendChallengeEndpoint, input);

    await ben.saveLog({ workoutId });

    expect(await getOnlyChallenge(ben)).toMatchObject({ status: 'declined' });
  });

  test('is undone, back to accepted, by deleting the log', async () => {
    const { ben, input } = await createChallenge();
    await ben.call(acceptFriendChallengeEndpoint, input);
    const log = await ben.saveLog({ workoutId });

    await deleteLog(ben, log);

    expect(await getOnlyChallenge(ben)).toMatchObject({ status: 'accepted' });
  });

  test('is undone by moving the log out of the window', async () => {
    const { ben } = await createChallenge();
    const log = await ben.saveLog({ workoutId });

    await editLog(ben, log, { startedAt: '2027-01-12T12:00:00Z' });

    expect(await getOnlyChallenge(ben)).toMatchObject({ status: 'sent' });
  });
});

describe('results', () => {
  test('are the latest shared log of each member', async () => {
    const { ana, ben } = await createChallenge();
    await ana.saveLog({ workoutId, rounds: 7, startedAt: '2027-01-12T12:00:00Z' });
    await ana.saveLog({ workoutId, rounds: 5, startedAt: '2027-01-02T12:00:00Z' });
    await ben.saveLog({ workoutId, rounds: 8, extraReps: 3 });

    const { results } = await getOnlyChallenge(ben);

    expect(results).toMatchObject({ from: { rounds: 7 }, to: { rounds: 8, extraReps: 3 } });
  });

  test('omit an unshared log, which still completes the challenge', async () => {
    const { ana, ben } = await createChallenge();

    await ben.saveLog({ workoutId, rounds: 8, isShared: false });

    expect(await getOnlyChallenge(ana)).toMatchObject({
      status: 'completed',
      results: { to: null },
    });
  });
});

test('unfriending hides the challenges between the two members', async () => {
  const { ana, ben } = await createChallenge();

  await removeFriend(ben, ana);

  expect([await listFriendChallenges(ana), await listFriendChallenges(ben)]).toEqual([[], []]);
});

describe('without a subscription', () => {
  test('sending is refused', async () => {
    const { ana, ben } = await createChallenge();
    await deleteEntitlement(server, ben);

    await expect(sendFriendChallenge(ben, ana, workoutId)).rejects.toMatchObject({ status: 402 });
  });

  test('accepting is refused', async () => {
    const { ben, input } = await createChallenge();

    await deleteEntitlement(server, ben);

    await expect(ben.call(acceptFriendChallengeEndpoint, input)).rejects.toMatchObject({
      status: 402,
    });
  });

  test('declining works', async () => {
    const { ben, input } = await createChallenge();
    await deleteEntitlement(server, ben);

    expect(await ben.call(declineFriendChallengeEndpoint, input)).toMatchObject({
      status: 'declined',
    });
  });

  test('the list has no results', async () => {
    const { ana, ben } = await createChallenge();
    await ben.saveLog({ workoutId, rounds: 8 });
    await deleteEntitlement(server, ana);

    expect(await getOnlyChallenge(ana)).toMatchObject({ status: 'completed', results: null });
  });
});

// The typed client drops undeclared fields, so this test reads the raw response.
test.each([
  '/v1/friend_challenges',
  '/v1/friendships',
  '/v1/leaderboard?scope=friends',
  '/v1/members?search=ben',
])('%s contains no note, RPE, load or email address', async (path) => {
  const { ana, ben } = await createChallenge();
  const loads = [{ movementId: workout.blocks[0].movementId, loadKg: 61.125 }];
  await ben.saveLog({ workoutId, rounds: 8, note: 'Private note', rpe: 9, loads });

  const headers = { authorization: `Bearer ${ana.accessToken}` };
  const text = await (await fetch(`${server.url}${path}`, { headers })).text();

  expect(text).toContain('Ben Cole');
  expect(text).not.toMatch(/Private note|"rpe"|"loads"|61\.125|@example\.com/);
});
