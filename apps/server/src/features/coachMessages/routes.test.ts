import { randomUUID } from 'node:crypto';
import { joinCoachEndpoint } from '@coached/api/endpoints/coaches';
import {
  dismissCoachMessageEndpoint,
  getCoachMessageEndpoint,
} from '@coached/api/endpoints/coachMessages';
import { getWorkoutEndpoint } from '@coached/api/endpoints/workouts';
import { describe, expect, test } from 'vitest';
import { blockMember } from '../../../test/feedFixtures.ts';
import { registerTestDevice } from '../../../test/pushFixtures.ts';
import { createCoachedMember, sendCoachMessage } from '../../../test/studioCommunityFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = await setUpTestServer();

async function getMessage(member) {
  return (await member.call(getCoachMessageEndpoint, {})).message;
}

test('a message sends one push, also when the request is repeated', async () => {
  const { coach, member } = await createCoachedMember(server);
  const deviceToken = await registerTestDevice(member);
  const message = { messageId: randomUUID(), text: 'We miss you!' };

  await sendCoachMessage(coach, member, message);
  await sendCoachMessage(coach, member, message);
  await server.runQueuedJobs();

  expect(server.takePushMessages(deviceToken)).toEqual([
    { type: 'coach_message', id: message.messageId, title: coach.name, body: 'We miss you!' },
  ]);
});

describe('a message with an unpublished workout', async () => {
  const { coach, member } = await createCoachedMember(server);
  const teammate = await server.createMember({ coachId: coach.coachId });
  const { id: workoutId } = await server.insertWorkout({ coachId: coach.coachId });
  const messageId = randomUUID();
  await sendCoachMessage(coach, member, { messageId, workoutId });

  test('lets the recipient log the workout', async () => {
    expect(await member.saveLog({ workoutId })).toMatchObject({ workoutId });
  });

  test('does not let a teammate read the workout', async () => {
    await expect(
      teammate.call(getWorkoutEndpoint, { params: { workoutId } }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  test('is not shown to a teammate', async () => {
    expect(await getMessage(teammate)).toBeNull();
  });

  test('cannot be dismissed by a teammate', async () => {
    await teammate.call(dismissCoachMessageEndpoint, { params: { messageId } });

    expect(await getMessage(member)).toMatchObject({ id: messageId, workout: { id: workoutId } });
  });
});

describe('the limit of one message in 7 days', () => {
  test('holds under concurrent requests', async () => {
    const { coach, member } = await createCoachedMember(server);

    const results = await Promise.allSettled(
      Array.from({ length: 8 }, () => sendCoachMessage(coach, member)),
    );

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('holds after a change of coach', async () => {
    const { coach, member } = await createCoachedMember(server);
    const newCoach = await server.createCoach();
    await sendCoachMessage(coach, member);
    await member.call(joinCoachEndpoint, { params: { coachId: newCoach.coachId } });

    await expect(sendCoachMessage(newCoach, member)).rejects.toMatchObject({
      code: 'coach_message_limit_reached',
    });
  });

  test('ends after 168 hours', async () => {
    const { coach, member } = await createCoachedMember(server);
    await sendCoachMessage(coach, member, { text: 'First' });

    server.clock.setTime('2027-01-20T12:00:00Z');
    await sendCoachMessage(coach, member, { text: 'Second' });

    expect(await getMessage(member)).toMatchObject({ text: 'Second' });
  });
});

describe('a message is refused', () => {
  test('when the member has muted coach messages', async () => {
    const { coach, member } = await createCoachedMember(server, {
      mutedNotificationTypes: ['coach_message'],
    });

    await expect(sendCoachMessage(coach, member)).rejects.toMatchObject({
      code: 'coach_messages_muted',
    });
  });

  test('in the same way when the member has blocked the coach', async () => {
    const { coach, member } = await createCoachedMember(server);
    await blockMember(member, coach);

    await expect(sendCoachMessage(coach, member)).rejects.toMatchObject({
      code: 'coach_messages_muted',
    });
  });

  test('for another coach’s member', async () => {
    const { member } = await createCoachedMember(server);

    await expect(sendCoachMessage(await server.createCoach(), member)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('with another coach’s workout', async () => {
    const { coach, member } = await createCoachedMember(server);
    const { id } = await server.insertWorkout({ coachId: (await server.createCoach()).coachId });

    await expect(sendCoachMessage(coach, member, { workoutId: id })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
