import { screen } from '@testing-library/react-native';
import { launchWithPick, pressButton, startSession } from '../../test/actions.ts';

const RENDER_ERROR = new Error('the video view failed');

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

/** Runs an EMOM until the platform's video view throws, at the start of the second minute. */
async function throwDuringSession() {
  const reports = [];
  let reportedUserId = null;
  const crashReporter = {
    setUserId: (userId) => void (reportedUserId = userId),
    recordError: (error) => reports.push({ error, userId: reportedUserId }),
  };
  const DemoVideo = jest.fn(() => null);
  const { phone, member } = await launchWithPick(
    { format: 'emom', formatParams: { intervalSec: 60, rounds: 10 } },
    { crashReporter, DemoVideo },
  );
  await startSession(phone);

  DemoVideo.mockImplementation(() => {
    throw RENDER_ERROR;
  });
  await phone.advanceSeconds(60);
  await screen.findByText('Something went wrong');
  DemoVideo.mockImplementation(() => null);
  return { phone, member, reports };
}

test('reports a render error with the user id', async () => {
  const { member, reports } = await throwDuringSession();

  expect(reports).toEqual([{ error: RENDER_ERROR, userId: member.userId }]);
});

test('leads back to the active session, whose clock has kept running', async () => {
  const { phone } = await throwDuringSession();
  await phone.advanceSeconds(60);

  await pressButton('Back to the app');

  expect(await screen.findByText('WORK 3/10')).toBeOnTheScreen();
});
