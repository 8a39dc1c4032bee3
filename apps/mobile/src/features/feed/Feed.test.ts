import { deleteLogEndpoint } from '@coached/api/endpoints/logs';
import {
  createTeammatePost,
  getPost,
  insertComments,
  listCommentTexts,
  listFeedLogIds,
  saveComment,
  saveReaction,
} from '@coached/server/test/feedFixtures';
import { screen } from '@testing-library/react-native';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  waitUntilCached,
  waitUntilSynced,
} from '../../../test/actions.ts';
import { launchIntoFeed, launchIntoPost } from '../../../test/feedActions.ts';
import { server } from '../../../test/server.ts';

function toggleKudos() {
  return pressControl('checkbox', /^Kudos/);
}

async function postComment(text: string) {
  await enterText('Comment', text);
  await pressButton('Post');
  await screen.findByText(text);
}

describe('posts', () => {
  test('a distance is shown in the unit of the viewer', async () => {
    const { coach } = await createTeammatePost(server, { distanceKm: 5 });

    await launchIntoFeed(
      await server.createVisitor({ coachId: coach.coachId, distanceUnit: 'mi' }),
    );

    expect(screen.getByText('3.11 mi')).toBeOnTheScreen();
  });

  test('an offline launch shows the cached posts and a notice', async () => {
    const { viewer } = await createTeammatePost(server);
    const phone = await launchIntoFeed(viewer);
    await waitUntilCached(phone, viewer, 'Ana Silva');
    await phone.killApp();

    await phone.setOnline(false);
    await phone.launchApp();
    await openTab('Community');

    expect(await screen.findByText('Ana Silva')).toBeOnTheScreen();
    expect(screen.getByText(/These are saved posts/)).toBeOnTheScreen();
  });
});

describe('reactions', () => {
  test('an emoji shows at once while offline', async () => {
    const { viewer } = await createTeammatePost(server);
    const phone = await launchIntoFeed(viewer);
    await phone.setOnline(false);

    await pressButton('Add an emoji');
    await pressControl('checkbox', 'Fire');

    expect(screen.getByRole('checkbox', { name: 'Fire, 1' })).toBeChecked();
  });

  test('toggling kudos three times offline saves one after reconnecting', async () => {
    const { viewer, logId } = await createTeammatePost(server);
    const phone = await launchIntoFeed(viewer);
    await phone.setOnline(false);

    await toggleKudos();
    await toggleKudos();
    await toggleKudos();
    await phone.setOnline(true);
    await waitUntilSynced(phone, viewer);

    expect(screen.getByRole('checkbox', { name: 'Kudos, 1' })).toBeChecked();
    expect((await getPost(viewer, logId)).reactionCounts).toMatchObject([{ count: 1 }]);
  });

  test('kudos from a second device can be repeated and taken back', async () => {
    const { viewer, logId } = await createTeammatePost(server);
    const phone = await launchIntoFeed(viewer);
    await phone.setOnline(false);
    await toggleKudos();
    await toggleKudos();
    await saveReaction(viewer, { logId, type: 'kudos' });

    await phone.setOnline(true);
    await waitUntilSynced(phone, viewer);

    expect((await getPost(viewer, logId)).reactionCounts).toEqual([]);
  });

  test('kudos without a subscription opens the Paywall', async () => {
    const { coach } = await createTeammatePost(server);
    await launchIntoFeed(await server.createVisitor({ coachId: coach.coachId }));

    await toggleKudos();

    expect(await screen.findByText('Subscribe to cheer on your teammates')).toBeOnTheScreen();
  });
});

describe('comments', () => {
  test('a comment that is posted offline counts in the feed', async () => {
    const { viewer } = await createTeammatePost(server);
    const phone = await launchIntoFeed(viewer);
    await phone.setOnline(false);

    await pressButton('0 comments');
    await postComment('Nice pace');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: '1 comment' })).toBeOnTheScreen();
  });

  test('a comment on a post that was deleted meanwhile keeps its text', async () => {
    const { author, viewer, clientId } = await createTeammatePost(server);
    const phone = await launchIntoPost(viewer);
    await phone.setOnline(false);
    await postComment('Nice pace');

    await author.call(deleteLogEndpoint, { params: { clientId } });
    await phone.setOnline(true);

    await screen.findByText('Not posted');
    expect(screen.getByText('Nice pace')).toBeOnTheScreen();
  });

  test('earlier comments load on request', async () => {
    const { author, viewer, logId } = await createTeammatePost(server);
    await insertComments(server, { logId, userId: author.userId, commentCount: 21 });
    await launchIntoPost(viewer);

    await pressButton('Show earlier comments');

    expect(await screen.findByText('Comment 1')).toBeOnTheScreen();
  });

  test('a member deletes their own comment', async () => {
    const { viewer, logId } = await createTeammatePost(server);
    await saveComment(viewer, logId, 'Nice pace');
    const phone = await launchIntoPost(viewer);

    await pressButton('Delete your comment');
    await pressButton('Delete comment');

    expect(screen.queryByText('Nice pace')).toBeNull();
    await waitUntilSynced(phone, viewer);
    expect(await listCommentTexts(viewer, logId)).toEqual([]);
  });
});

describe('moderation', () => {
  async function blockAuthor() {
    await pressButton('Options for Ana Silva’s post');
    await pressButton('Block');
    await pressButton('Block member');
  }

  test('a report hides the post and needs no subscription', async () => {
    const { coach } = await createTeammatePost(server);
    const visitor = await server.createVisitor({ coachId: coach.coachId });
    const phone = await launchIntoFeed(visitor);

    await pressButton('Options for Ana Silva’s post');
    await pressButton('Report');
    await pressControl('radio', 'Spam or scam');
    await pressButton('Send report');

    expect(screen.getByText('No posts yet')).toBeOnTheScreen();
    await waitUntilSynced(phone, visitor);
    expect(await listFeedLogIds(visitor)).toEqual([]);
  });

  test('blocking the author of the open post returns to a feed without their posts', async () => {
    const { viewer } = await createTeammatePost(server);
    await launchIntoPost(viewer);

    await blockAuthor();

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });

  test('Unblock on the Blocked members screen lifts the block', async () => {
    const { viewer, logId } = await createTeammatePost(server);
    const phone = await launchIntoFeed(viewer);
    await blockAuthor();
    await pressButton(/Ana Silva is blocked/);
    await waitUntilSynced(phone, viewer);

    await pressButton('Unblock Ana Silva');

    expect(screen.getByText('Nobody is blocked')).toBeOnTheScreen();
    await waitUntilSynced(phone, viewer);
    expect(await listFeedLogIds(viewer)).toEqual([logId]);
  });
});
