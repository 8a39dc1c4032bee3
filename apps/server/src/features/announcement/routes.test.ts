import {
  getAnnouncementEndpoint,
  pinAnnouncementEndpoint,
  unpinAnnouncementEndpoint,
} from '@coached/api/endpoints/announcement';
import { expect, test } from 'vitest';
import { createCoachedMember } from '../../../test/studioCommunityFixtures.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = await setUpTestServer();

async function createAnnouncement(text: string) {
  const community = await createCoachedMember(server);
  await community.coach.call(pinAnnouncementEndpoint, { body: { text } });
  return community;
}

async function getAnnouncement(member) {
  return (await member.call(getAnnouncementEndpoint, {})).announcement;
}

test('a new announcement replaces the previous one', async () => {
  const { coach, member } = await createAnnouncement('First');

  await coach.call(pinAnnouncementEndpoint, { body: { text: 'Second' } });

  expect(await getAnnouncement(member)).toMatchObject({ text: 'Second', coachName: coach.name });
});

test('an unpinned announcement is gone', async () => {
  const { coach, member } = await createAnnouncement('Park session on Saturday');

  await coach.call(unpinAnnouncementEndpoint, {});

  expect(await getAnnouncement(member)).toBeNull();
});

test('another community does not see the announcement', async () => {
  await createAnnouncement('Park session on Saturday');
  const { member } = await createCoachedMember(server);

  expect(await getAnnouncement(member)).toBeNull();
});
