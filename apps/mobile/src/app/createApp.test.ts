import { getProfileEndpoint } from '@coached/api/endpoints/profile';
import { libraryWorkouts } from '@coached/content/libraryWorkouts';
import { createTestEmail } from '@coached/server/test/testUsers';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  enterText,
  launchAs,
  launchWithPick,
  openTab,
  pressButton,
  pressControl,
  signInWithCode,
} from '../../test/actions.ts';
import { createTestPhone } from '../../test/createTestPhone.tsx';
import { server } from '../../test/server.ts';

describe('sign-in', () => {
  test('takes a returning member to Today', async () => {
    const member = await server.createMember({ daysPerWeek: 3 });
    await createTestPhone().launchApp();

    await signInWithCode(member.email);

    expect(await screen.findByText('0/3')).toBeOnTheScreen();
  });

  test('explains a malformed address', async () => {
    await createTestPhone().launchApp();

    await enterText('Email', 'sam@');
    await pressButton('Email me a code');

    expect(await screen.findByRole('alert')).toHaveTextContent(/name@example.com/);
  });

  test('says so when the server is unreachable', async () => {
    const phone = createTestPhone();
    await phone.launchApp();
    await phone.setOnline(false);

    await enterText('Email', createTestEmail());
    await pressButton('Email me a code');

    expect(await screen.findByRole('alert')).toHaveTextContent("Can't sign in, try again");
  });

  test('refreshes a rejected access token without signing the member out', async () => {
    await launchAs({ ...(await server.createMember()), accessToken: 'expired' });

    expect(await screen.findByText('0/4')).toBeOnTheScreen();
  });
});

test('the profile follows the time zone of the device', async () => {
  const member = await server.createMember({ timezone: 'UTC' });

  await launchAs(member, { timezone: 'Europe/Paris' });

  await waitFor(async () =>
    expect(await member.call(getProfileEndpoint, {})).toMatchObject({ timezone: 'Europe/Paris' }),
  );
});

describe('joining a coach', () => {
  test('by invite code leads to their picks on Today', async () => {
    const coach = await server.createCoach({ name: 'Ines Duarte' });
    await launchAs(await server.createVisitor());

    await pressButton(/Join a coach/);
    await enterText('Invite code or coach name', coach.inviteCode.toLowerCase());
    await waitFor(() => expect(screen.getAllByText('Join')).toHaveLength(1));
    await pressButton('Join Ines Duarte');

    expect(await screen.findByText('Ines Duarte’s picks')).toBeOnTheScreen();
  });

  test('by invite link asks before leaving the current coach', async () => {
    const coach = await server.createCoach({ name: 'Tom Berg' });
    const { phone } = await launchWithPick();

    await phone.openLink(`coachedworkout://join/${coach.inviteCode}`);
    await pressButton('Join Tom Berg');

    expect(screen.getByText('Switch to Tom Berg?')).toBeOnTheScreen();
  });
});

describe('Today', () => {
  test('shows no sync banner immediately after an online write is queued', async () => {
    const phone = await launchAs(await server.createMember({ loadUnit: 'kg' }));
    await pressButton('Settings');
    phone.state.fetch = async () => new Response(null, { status: 503 });

    await pressControl('radio', 'lb');

    expect(screen.queryByText(/waiting to sync/, { includeHiddenElements: true })).toBeNull();
  });

  test('shows no streak count before the first log sync', async () => {
    const phone = createTestPhone();
    phone.state.fetch = async (url, init) =>
      url.includes('/log_revisions') ? new Response(null, { status: 503 }) : fetch(url, init);
    await phone.storeCredentials(await server.createMember());

    await phone.launchApp();

    expect(await screen.findByLabelText('Week streak: –')).toBeOnTheScreen();
  });

  test('prompts to generate a session only once the picks have loaded', async () => {
    const { coachId } = await server.createCoach({ name: 'Ines Duarte' });
    const phone = createTestPhone();
    const picksResponse = Promise.withResolvers();
    phone.state.fetch = (url, init) =>
      url.includes('/picks') ? picksResponse.promise : fetch(url, init);
    await phone.storeCredentials(await server.createMember({ coachId }));

    await phone.launchApp();
    await screen.findByText('Ines Duarte’s picks');
    expect(screen.queryByText('Build today’s session')).toBeNull();

    picksResponse.resolve(Response.json({ items: [] }));
    expect(await screen.findByText('Build today’s session')).toBeOnTheScreen();
  });
});

describe('the library', () => {
  async function selectFilter(filterLabel: string, optionLabel: string) {
    await pressButton(`${filterLabel}: Any`);
    await pressControl('radio', optionLabel);
  }

  test('combines filters', async () => {
    const expectedWorkout = libraryWorkouts.find(
      ({ focus, level, format, setup }) =>
        focus === 'core' && level === 'advanced' && format === 'ladder' && setup === 'gym',
    );
    await launchAs(await server.createVisitor());
    await openTab('Library');

    await selectFilter('Focus', 'Core');
    await selectFilter('Level', 'Advanced');
    await selectFilter('Format', 'Ladder');
    await selectFilter('Setup', 'Gym');

    expect(await screen.findByRole('button', { name: / min · / })).toHaveTextContent(
      expectedWorkout.title,
      { exact: false },
    );
  });

  test('searches the cached pages while offline', async () => {
    const [firstWorkout, secondWorkout] = libraryWorkouts;
    const phone = await launchAs(await server.createVisitor());
    await openTab('Library');
    await screen.findByText(firstWorkout.title);
    await phone.setOnline(false);

    await enterText('Search workouts', secondWorkout.title);
    await screen.findByText(/limited to workouts stored on this phone/);

    expect(screen.getByText(secondWorkout.title)).toBeOnTheScreen();
    expect(screen.queryByText(firstWorkout.title)).toBeNull();
  });

  test('shows an error while offline without cached pages', async () => {
    const phone = await launchAs(await server.createVisitor());
    await phone.setOnline(false);

    await openTab('Library');

    expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
  });

  test('offers to clear a search without results', async () => {
    await launchAs(await server.createVisitor());
    await openTab('Library');

    await enterText('Search workouts', 'xylophone');
    await pressButton('Clear search and filters');

    expect(await screen.findByText(libraryWorkouts[0].title)).toBeOnTheScreen();
  });
});

test('a movement demo keeps its cues when the clip fails', async () => {
  await launchWithPick();
  await pressButton(/^Test workout/);
  await pressButton(/Air Squat/);

  await fireEvent(screen.getByTestId('demo-video', { includeHiddenElements: true }), 'error');

  expect(screen.getByText('The clip can’t be played right now.')).toBeOnTheScreen();
  expect(screen.getByText('Form cues')).toBeOnTheScreen();
});

test('offers the export to a suspended user whose profile cannot load', async () => {
  const member = await server.createMember();
  await server.runSql('update users set suspended_at = now() where id = $1', [member.userId]);
  const phone = createTestPhone();
  await phone.storeCredentials(member);

  await phone.launchApp();

  expect(await screen.findByText('This account is suspended. Contact support.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export my data' })).toBeOnTheScreen();
});

test('shows 0/4 to a member without logs after an offline launch', async () => {
  const phone = await launchAs(await server.createMember());
  await screen.findByText('0/4');
  await phone.killApp();

  await phone.setOnline(false);
  await phone.launchApp();

  expect(await screen.findByText('0/4')).toBeOnTheScreen();
});
