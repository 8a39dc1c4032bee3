import { createTeammatePost } from '@coached/server/test/feedFixtures';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { enterText, launchAs, openTab, pressButton } from '../../../test/actions.ts';
import { launchIntoFeed, openFeed } from '../../../test/feedActions.ts';
import { saveAndSync } from '../../../test/progressActions.ts';
import { server } from '../../../test/server.ts';

/**
 * Opens the feed after the socket's initial `resync`, which would load a post without the button.
 * Its only post is the viewer's, because a late event for a teammate's would count as a new post.
 */
async function launchWithLiveUpdates() {
  const { coachId } = await server.createCoach();
  const teammate = await server.createMember({ coachId });
  const viewer = await server.createMember({ coachId });
  await viewer.saveLog({ activityType: 'run' });
  const dispatchEvent = jest.spyOn(WebSocket.prototype, 'dispatchEvent');
  const phone = await launchAs(viewer);
  await screen.findByLabelText('Trained on Wednesday');
  await waitFor(() =>
    expect(dispatchEvent).toHaveBeenCalledWith(expect.objectContaining({ type: 'message' })),
  );
  dispatchEvent.mockRestore();
  await openFeed();
  return { phone, teammate };
}

test('the new post of a teammate waits behind a button', async () => {
  const { teammate } = await launchWithLiveUpdates();

  await teammate.saveLog({ activityType: 'swim' });
  await screen.findByText('1 new');
  expect(screen.queryByText('Swim')).toBeNull();
  await pressButton('1 new');

  expect(await screen.findByText('Swim')).toBeOnTheScreen();
});

describe('a post from while the app was in the background', () => {
  async function missPostAtOffset(scrollOffset: number) {
    const { phone, teammate } = await launchWithLiveUpdates();
    await fireEvent.scroll(screen.getByTestId('feed'), {
      nativeEvent: {
        contentOffset: { x: 0, y: scrollOffset },
        contentSize: { width: 390, height: 2000 },
        layoutMeasurement: { width: 390, height: 600 },
      },
    });
    await phone.setForeground(false);
    // Sharing through SQL publishes no event, which could otherwise reach the next socket.
    const { id } = await teammate.saveLog({ activityType: 'swim', isShared: false });
    await server.runSql('update workout_logs set is_shared = true where id = $1', [id]);
    await phone.setForeground(true);
  }

  test('appears in a feed that is at its top', async () => {
    await missPostAtOffset(0);

    expect(await screen.findByText('Swim')).toBeOnTheScreen();
  });

  test('waits behind the button in a scrolled feed', async () => {
    await missPostAtOffset(300);

    expect(await screen.findByText('1 new')).toBeOnTheScreen();
    expect(screen.queryByText('Swim')).toBeNull();
  });
});

test('an own log appears once it has synced', async () => {
  const { viewer } = await createTeammatePost(server);
  await launchIntoFeed(viewer);

  await openTab('Today');
  await pressButton(/^Log activity/);
  await enterText('Duration', '47');
  await pressButton(/^Save/);
  await openTab('Community');

  expect(await screen.findByText('Ben Cole')).toBeOnTheScreen();
});

describe('a change to an own log', () => {
  /** Opens the member's swim in History, with the feed that shows it still mounted. */
  async function openOwnLog() {
    const member = await server.createMember();
    await member.saveLog({ activityType: 'swim' });
    const phone = await launchIntoFeed(member);
    await openTab('Progress');
    await pressButton('History');
    await pressButton(/Swim/);
    return { phone, member };
  }

  async function returnFromHistory() {
    await screen.findByRole('heading', { name: 'History' });
    await pressButton('Back');
    await openTab('Community');
  }

  test('an edit updates the post', async () => {
    const { phone, member } = await openOwnLog();

    await pressButton('Edit');
    await enterText('Duration', '47');
    await saveAndSync(phone, member);
    await pressButton('Back');
    await returnFromHistory();

    expect(await screen.findByText('47 min')).toBeOnTheScreen();
  });

  test('a deletion removes the post', async () => {
    await openOwnLog();

    await pressButton('Delete');
    await pressButton('Delete log');
    await returnFromHistory();

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });
});
