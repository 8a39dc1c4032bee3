import { getCoachMessageEndpoint } from '@coached/api/endpoints/coachMessages';
import {
  createCoachedMember,
  sendCoachMessage,
} from '@coached/server/test/studioCommunityFixtures';
import { screen } from '@testing-library/react-native';
import { launchAs, pressButton, waitUntilSynced } from '../../../test/actions.ts';
import { server } from '../../../test/server.ts';

async function dismissMessageOffline(text: string) {
  const { coach, member } = await createCoachedMember(server);
  await sendCoachMessage(coach, member, { text });
  const phone = await launchAs(member);
  await screen.findByText(text);
  await phone.setOnline(false);
  await pressButton('Dismiss message');
  return { phone, member };
}

test('a message that is dismissed offline leaves Today at once', async () => {
  await dismissMessageOffline('We miss you!');

  expect(screen.queryByText('We miss you!')).not.toBeOnTheScreen();
});

test('the message stays dismissed after reconnecting', async () => {
  const { phone, member } = await dismissMessageOffline('We miss you!');

  await phone.setOnline(true);
  await waitUntilSynced(phone, member);

  expect(screen.queryByText('We miss you!')).not.toBeOnTheScreen();
  expect(await member.call(getCoachMessageEndpoint, {})).toEqual({ message: null });
});
