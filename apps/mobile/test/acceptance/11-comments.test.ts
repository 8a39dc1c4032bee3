import { listCommentTexts } from '@coached/server/test/feedFixtures';
import { createFriendPair } from '@coached/server/test/friendFixtures';
import { screen } from '@testing-library/react-native';
import { enterText, pressButton, waitUntilSynced } from '../actions.ts';
import { launchIntoPost } from '../feedActions.ts';
import { server } from '../server.ts';

async function openPostOfFriend() {
  const { ana: friend, ben: member } = await createFriendPair(server);
  const { id: logId } = await friend.saveLog();
  return { phone: await launchIntoPost(member), member, friend, logId };
}

test.each(['a', '💪'])('a comment of 281 × %s is blocked', async (character) => {
  await openPostOfFriend();

  await enterText('Comment', character.repeat(281));

  expect(screen.getByText('281/280')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
});

test.each(['a', '💪'])('a comment of 280 × %s posts', async (character) => {
  const { phone, member, friend, logId } = await openPostOfFriend();

  await enterText('Comment', character.repeat(280));
  await pressButton('Post');

  expect(await screen.findByText(character.repeat(280))).toBeOnTheScreen();
  await waitUntilSynced(phone, member);
  expect(await listCommentTexts(friend, logId)).toEqual([character.repeat(280)]);
});
