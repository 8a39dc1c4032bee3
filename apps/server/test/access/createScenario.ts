import { randomUUID } from 'node:crypto';
import { listOpenReportsEndpoint } from '@coached/api/endpoints/studioReports';
import { createTestChallenge } from '../challengeFixtures.ts';
import { blockMember, reportContent, saveComment, saveReaction } from '../feedFixtures.ts';
import { createFriendship, sendFriendChallenge } from '../friendFixtures.ts';
import { deleteLog } from '../logFixtures.ts';
import { registerTestDevice } from '../pushFixtures.ts';
import { scheduleWorkout } from '../scheduleFixtures.ts';
import { sendCoachMessage } from '../studioCommunityFixtures.ts';
import {
  AIR_SQUAT,
  publishPick,
  saveCoachMovement,
  saveCoachWorkout,
} from '../studioWorkoutFixtures.ts';

async function createCommunity(server) {
  const challenge = await createTestChallenge(server);
  const { coach, coachId } = challenge;
  const pick = await saveCoachWorkout(coach);
  await publishPick(coach, pick.id);
  const draftWorkout = await saveCoachWorkout(coach, { title: 'Scheduled pick' });
  await publishPick(coach, draftWorkout.id, '2027-06-01T00:00:00Z');
  const lockedWorkout = await challenge.insertWeekWorkout({ weekIndex: 3, title: 'Locked week' });
  const movement = await saveCoachMovement(coach, { name: 'Unpublished movement' });
  const draftChallenge = await createTestChallenge(server, {
    coach,
    status: 'draft',
    title: 'Draft challenge',
  });
  await server.insertRows('announcements', { coachId, text: 'New week, new picks.' });
  await server.insertRows('challengeSnapshots', {
    challengeId: challenge.id,
    takenAt: '2027-01-12T00:00:00Z',
    progressTotal: 1,
  });

  const unpublishedValues = [
    draftWorkout.title,
    lockedWorkout.title,
    movement.name,
    draftChallenge.title,
  ];
  return {
    coach,
    coachId,
    challenge,
    pick,
    draftWorkout,
    movement,
    draftChallenge,
    unpublishedValues,
  };
}

async function createOwner(server, { coach, challenge, pick }) {
  const timezone = 'Atlantic/Reykjavik';
  const owner = await challenge.createParticipant({ displayName: 'Olga Owner', timezone });
  const sharedLog = await owner.saveLog({
    workoutId: pick.id,
    rounds: 5,
    rpe: 9,
    note: 'Sore left knee',
    loads: [{ movementId: AIR_SQUAT.id, loadKg: 187.125 }],
  });
  const generatedWorkout = await server.insertWorkout({
    generated: true,
    ownerId: owner.userId,
    title: 'Generated for the owner',
  });
  const unsharedLog = await owner.saveLog({ workoutId: generatedWorkout.id, isShared: false });
  await deleteLog(owner, await owner.saveLog());
  const scheduleEntry = await scheduleWorkout(owner, { workoutId: generatedWorkout.id });
  const pushToken = await registerTestDevice(owner);
  const message = { messageId: randomUUID(), text: 'A word for the owner' };
  await sendCoachMessage(coach, owner, message);
  await blockMember(owner, await server.createUser());

  const privateValues = [
    owner.email,
    timezone,
    sharedLog.note,
    '"rpe":9',
    '187.125',
    generatedWorkout.title,
    unsharedLog.id,
    pushToken,
  ];
  return { owner, sharedLog, generatedWorkout, scheduleEntry, pushToken, message, privateValues };
}

async function createPartner(server, { coach, coachId, pick }, { owner, sharedLog }) {
  const partner = await server.createMember({ coachId });
  await createFriendship(owner, partner);
  const friendChallenge = await sendFriendChallenge(partner, owner, pick.id);
  const partnerComment = await saveComment(partner, sharedLog.id, 'Nice pace');
  const ownerComment = await saveComment(owner, sharedLog.id, 'Thanks');
  await saveReaction(partner, { logId: sharedLog.id, type: 'kudos' });
  await reportContent(owner, 'comment', partnerComment.id, 'Reason of the owner');
  const [report] = (await coach.call(listOpenReportsEndpoint, { query: {} })).items;
  return { partner, friendChallenge, partnerComment, ownerComment, report };
}

/**
 * Creates a `coach`, their member `owner` and the owner's friend `partner`, with data in every
 * feature. Only the owner may read `privateValues`. No third party may read `restrictedValues`.
 */
export async function createScenario(server) {
  const community = await createCommunity(server);
  const ownerData = await createOwner(server, community);
  const partnerData = await createPartner(server, community, ownerData);
  const restrictedValues = [
    ...ownerData.privateValues,
    ...community.unpublishedValues,
    community.coach.email,
    ownerData.message.text,
    partnerData.report.reason,
  ];
  return { ...community, ...ownerData, ...partnerData, restrictedValues };
}
