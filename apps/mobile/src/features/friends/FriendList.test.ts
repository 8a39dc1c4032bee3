import { randomUUID } from 'node:crypto';
import {
  addFriend,
  createFriendPair,
  createMemberPair,
  insertTeammateStreaks,
  listFriendships,
} from '@coached/server/test/friendFixtures';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  enterText,
  launchAs,
  openTab,
  pressButton,
  pressControl,
  waitUntilSynced,
} from '../../../test/actions.ts';
import { server } from '../../../test/server.ts';

async function openFriendsAs(user) {
  const phone = await launchAs(user);
  await openTab('Community');
  await pressControl('tab', /^Friends/);
  return phone;
}

test('a member finds another by name and sends a request', async () => {
  // All test files share one server, so the name must be unique.
  const surname = randomUUID().slice(0, 8);
  const addressee = await server.createVisitor({ displayName: `Zoë ${surname}` });
  const member = await server.createMember();
  const phone = await openFriendsAs(member);

  await enterText('Find friends by name', `zoe ${surname}`);
  await pressButton(`Add Zoë ${surname}`);
  await waitUntilSynced(phone, member);

  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  expect(await listFriendships(addressee)).toMatchObject([{ relation: 'incoming' }]);
});

test('the Friends segment counts an unanswered request', async () => {
  const { ana, ben } = await createMemberPair(server);
  await addFriend(ana, ben);
  await launchAs(ben);

  await openTab('Community');

  expect(await screen.findByRole('tab', { name: 'Friends (1)' })).toBeOnTheScreen();
});

test('a request that is accepted offline shows at once, and is sent after reconnecting', async () => {
  const { ana, ben } = await createMemberPair(server);
  await ana.saveLog({ startedAt: '2027-01-11T08:00:00Z' });
  await addFriend(ana, ben);
  const phone = await openFriendsAs(ben);
  await screen.findByText('Ana Silva');
  await phone.setOnline(false);

  await pressButton('Accept Ana Silva’s request');
  expect(screen.getByText('Your friends')).toBeOnTheScreen();

  await phone.setOnline(true);
  expect(await screen.findByText('Trained 2 days ago')).toBeOnTheScreen();
});

test('unfriending removes the friend for both members', async () => {
  const { ana, ben } = await createFriendPair(server);
  const phone = await openFriendsAs(ben);

  await pressButton('Options for Ana Silva');
  await pressButton('Unfriend');
  await pressButton('Remove friend');
  await waitUntilSynced(phone, ben);

  expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
  expect(await listFriendships(ana)).toEqual([]);
});

test('a blocked friend cannot send another request', async () => {
  const { ana, ben } = await createFriendPair(server);
  const phone = await openFriendsAs(ben);

  await pressButton('Options for Ana Silva');
  await pressButton('Block');
  await pressButton('Block member');
  await waitUntilSynced(phone, ben);

  await expect(addFriend(ana, ben)).rejects.toMatchObject({ status: 404 });
});

describe('without a subscription', () => {
  async function openRequestAsVisitor() {
    const visitor = await server.createVisitor();
    await addFriend(await server.createMember({ displayName: 'Ana Silva' }), visitor);
    return { visitor, phone: await openFriendsAs(visitor) };
  }

  test('a request is accepted after a purchase', async () => {
    await openRequestAsVisitor();

    await pressButton('Accept Ana Silva’s request');
    await pressButton('Start free trial');

    expect(await screen.findByText('Hasn’t trained yet')).toBeOnTheScreen();
  });

  test('a request can be declined', async () => {
    const { visitor, phone } = await openRequestAsVisitor();

    await pressButton('Decline Ana Silva’s request');
    await waitUntilSynced(phone, visitor);

    expect(await listFriendships(visitor)).toEqual([]);
  });
});

describe('the leaderboard', () => {
  test('ranks friends by streak', async () => {
    const { ana, ben } = await createFriendPair(server);
    const dates = ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07'];
    await Promise.all(dates.map((date) => ana.saveLog({ startedAt: `${date}T12:00:00Z` })));
    await openFriendsAs(ben);

    await pressButton('Leaderboard');

    expect(await screen.findByLabelText('Rank 1: Ana Silva, streak of 1 week')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rank 2: You, streak of 0 weeks')).toBeOnTheScreen();
  });

  /** Opens a list in which the member has rank 7. */
  async function openTeammates() {
    const { coachId } = await server.createCoach();
    await insertTeammateStreaks(server, { coachId, memberCount: 6, streakWeekCount: 9 });
    const member = await server.createMember({ coachId });
    await openFriendsAs(member);
    await pressButton('Leaderboard');
    await openTab('Teammates');
    return { member, ownRow: await screen.findByLabelText(/^Rank 7: You/) };
  }

  test('shows the own row once while it is in the viewport', async () => {
    const { member, ownRow } = await openTeammates();

    await fireEvent(ownRow, 'viewableItemsChanged', { viewableItems: [{ key: member.userId }] });

    expect(screen.getAllByLabelText(/^Rank 7: You/)).toHaveLength(1);
  });

  test('pins a copy of the own row while it is outside the viewport', async () => {
    const { ownRow } = await openTeammates();

    await fireEvent(ownRow, 'viewableItemsChanged', { viewableItems: [] });

    expect(screen.getAllByLabelText(/^Rank 7: You/)).toHaveLength(2);
  });

  test('shows the own rank below the top teammates', async () => {
    const { coachId } = await server.createCoach();
    await insertTeammateStreaks(server, { coachId, memberCount: 60, streakWeekCount: 9 });
    await openFriendsAs(await server.createMember({ coachId }));

    await pressButton('Leaderboard');
    await openTab('Teammates');

    expect(await screen.findByLabelText('Rank 61: You, streak of 0 weeks')).toBeOnTheScreen();
  });
});
