import { screen } from '@testing-library/react-native';
import { launchWithPick, pressButton } from '../../test/actions.ts';

const RENDER_ERROR = new Error('the video view failed');

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

/** Launches the app with a video view that throws while `video.isBroken` is true. */
async function launchWithBrokenVideo() {
  const reports = [];
  let reportedUserId = null;
  const crashReporter = {
    setUserId: (userId) => (reportedUserId = userId),
    recordError: (error) => reports.push({ error, userId: reportedUserId }),
  };
  const video = { isBroken: true };
  function DemoVideo() {
    if (video.isBroken) {
      throw RENDER_ERROR;
    }
    return null;
  }
  const { phone, member } = await launchWithPick(
    { format: 'emom', formatParams: { intervalSec: 60, rounds: 10 } },
    { crashReporter, DemoVideo },
  );
  return { phone, member, reports, video };
}

describe('a render error in a screen', () => {
  async function openBrokenDemo() {
    const context = await launchWithBrokenVideo();
    await pressButton(/Coach’s pick/);
    await pressButton(/Air Squat/);
    await screen.findByText('Something went wrong');
    return context;
  }

  test('is reported with the user id', async () => {
    const { member, reports } = await openBrokenDemo();

    expect(reports).toEqual([{ error: RENDER_ERROR, userId: member.userId }]);
  });

  test('offers a way back to Today', async () => {
    await openBrokenDemo();

    await pressButton('Back to the app');

    expect(await screen.findByText('0/4')).toBeOnTheScreen();
  });
});

describe('a render error in the player', () => {
  /** Lets the countdown and two minutes of the EMOM elapse. */
  async function startBrokenSession() {
    const context = await launchWithBrokenVideo();
    await pressButton('Start');
    await screen.findByText('Can’t show this workout');
    await context.phone.advanceSeconds(130);
    return context;
  }

  test('keeps the clock of the session running', async () => {
    const { video } = await startBrokenSession();
    video.isBroken = false;

    await pressButton('Try again');

    expect(await screen.findByText('WORK 3/10')).toBeOnTheScreen();
  });

  test('leaves the result reachable when it occurs on every render', async () => {
    await startBrokenSession();
    await pressButton('Try again');

    await pressButton('End workout');

    expect(await screen.findByLabelText('Total duration, minutes')).toHaveDisplayValue('2');
  });
});
