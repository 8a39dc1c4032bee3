import { createTeammatePost } from '@coached/server/test/feedFixtures';
import { screen } from '@testing-library/react-native';
import { enterText, pressButton, waitUntilSynced } from './actions.ts';
import { launchIntoPost } from './feedActions.ts';
import { server } from './server.ts';

test('a teammate sees HTML and SQL in a name and a comment as they were typed', async () => {
  const displayName = "<b>Rob</b>'); drop table users; --";
  const comment = "<img src=x onerror=alert(1)> &amp; '); delete from reactions; --";
  const { coach, viewer } = await createTeammatePost(server);
  const commenter = await server.createMember({ coachId: coach.coachId, displayName });
  const phone = await launchIntoPost(commenter);
  await enterText('Comment', comment);
  await pressButton('Post');
  await screen.findByText(comment);
  await waitUntilSynced(phone, commenter);
  await phone.killApp();

  await launchIntoPost(viewer);

  expect(await screen.findByText(comment)).toBeOnTheScreen();
  expect(screen.getByText(displayName)).toBeOnTheScreen();
});
