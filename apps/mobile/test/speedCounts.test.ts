import { createTestChallenge } from '@coached/server/test/challengeFixtures';
import { saveLogsOn } from '@coached/server/test/logFixtures';
import { screen } from '@testing-library/react-native';
import { launchAs, launchWithPick, startSession, waitUntilCached } from './actions.ts';
import { server } from './server.ts';

function listElements(root = screen.root) {
  return root.queryAll(() => true, { includeSelf: true });
}

function listVisibleTexts() {
  return screen
    .getAllByText(/./)
    .map(({ children }) => children.filter((child) => typeof child === 'string').join(''));
}

/** A component that renders gives each native element that it returns a new props object. */
async function listElementsRenderedBy(runAction: () => Promise<void>) {
  const previousProps = new Set(listElements().map(({ props }) => props));
  await runAction();
  return listElements().filter(({ props }) => !previousProps.has(props));
}

function describeElement({ type, props }) {
  return props.role ?? type;
}

test('a launch with cached data shows all of Today before any request is answered', async () => {
  const challenge = await createTestChallenge(server);
  await challenge.insertWeekWorkout({ weekIndex: 1, title: 'Week Two Engine' });
  await server.insertPick({ coachId: challenge.coachId, title: 'Leg Day' });
  const member = await challenge.createParticipant({ daysPerWeek: 1 });
  await saveLogsOn(member, ['2027-01-05', '2027-01-12']);
  const phone = await launchAs(member);
  await waitUntilCached(phone, member, 'Week Two Engine', 'Leg Day');
  await screen.findByText('1/1');
  const onlineTexts = listVisibleTexts();
  await phone.killApp();
  phone.state.fetch = () => new Promise(() => {});

  await phone.launchApp();
  await screen.findByText('Week Two Engine');

  expect(listVisibleTexts()).toEqual(onlineTexts);
  expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
});

test.each([
  ['amrap', { capSec: 600 }],
  ['emom', { intervalSec: 60, rounds: 10 }],
  ['for_time', { rounds: 3, restSec: 0 }],
  ['circuit', { rounds: 3, workSec: 40, restSec: 20 }],
  ['ladder', { ladderStart: 21, ladderStep: -6, ladderEnd: 9 }],
])(
  'a tick of the %s timer renders only the clock and its progress bar',
  async (format, formatParams) => {
    const { phone } = await launchWithPick({ format, formatParams });
    await startSession(phone);

    const renderedElements = await listElementsRenderedBy(() => phone.advanceSeconds(1));

    const clockElements = listElements(screen.getByRole('timer').parent);
    expect(renderedElements.map(describeElement)).toEqual(clockElements.map(describeElement));
  },
);
