import { builtInMovements } from '@coached/content/builtInMovements';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  endSession,
  enterText,
  launchWithPick,
  pressButton,
  pressControl,
  setSwitch,
  startSession,
  waitUntilSynced,
} from '../../../test/actions.ts';
import { listServerLogs } from '../../../test/server.ts';

const AMRAP = { format: 'amrap', formatParams: { capSec: 720 } };
const EMOM = { format: 'emom', formatParams: { intervalSec: 60, rounds: 10 } };
const FOR_TIME = { format: 'for_time', formatParams: {} };
const DEADLIFT_ID = builtInMovements.find(({ name }) => name === 'Deadlift').id;
const DEADLIFTS = { ...FOR_TIME, blocks: [{ movementId: DEADLIFT_ID, reps: 5, loadKg: 60 }] };

async function launchAndStart(workoutFields) {
  const context = await launchWithPick(workoutFields);
  await startSession(context.phone);
  return context;
}

function listPendingSignals({ state }) {
  return state.signals.filter(({ atMs }) => atMs > state.nowMs);
}

describe('the player', () => {
  test('derives the clock from the time, not from the number of ticks', async () => {
    const { phone } = await launchAndStart({ format: 'amrap', formatParams: { capSec: 1200 } });

    await phone.advanceSeconds(425);

    expect(screen.getByRole('timer')).toHaveTextContent('12:55');
  });

  test('exempts the clock, which already fills its width, from the system font scale', async () => {
    await launchAndStart(FOR_TIME);

    expect(screen.getByRole('timer')).toHaveProp('allowFontScaling', false);
  });

  test('freezes the clock and cancels the signals while paused', async () => {
    const { phone } = await launchAndStart(EMOM);

    await pressButton('Pause');
    await phone.advanceSeconds(30);

    expect(screen.getByRole('timer')).toHaveTextContent('1:00');
    expect(listPendingSignals(phone)).toEqual([]);
  });

  test('moves from work to rest in a circuit, with a haptic', async () => {
    const { phone } = await launchAndStart({
      format: 'circuit',
      formatParams: { rounds: 3, workSec: 40, restSec: 20 },
    });
    phone.state.hapticCount = 0;

    await phone.advanceSeconds(40);

    expect(screen.getByText('REST 1/3')).toBeOnTheScreen();
    expect(phone.state.hapticCount).toBe(1);
  });

  test('shows the cap only while the clock of the main part runs', async () => {
    const { phone } = await launchWithPick({ format: 'for_time', formatParams: { capSec: 600 } });

    await pressButton('Start');
    expect(screen.queryByText('Cap 10:00')).toBeNull();

    await phone.advanceSeconds(10);
    expect(screen.getByText('Cap 10:00')).toBeOnTheScreen();
  });

  test('shows the reps of the next ladder rung', async () => {
    await launchAndStart({
      format: 'ladder',
      formatParams: { ladderStart: 21, ladderStep: -6, ladderEnd: 9 },
      blocks: [{ movementId: DEADLIFT_ID }],
    });

    await pressButton('RUNG DONE');

    expect(screen.getByText('15 reps')).toBeOnTheScreen();
  });

  test('schedules no signals while the sound is off', async () => {
    const { phone } = await launchAndStart(EMOM);

    await pressButton('Turn sound off');

    expect(listPendingSignals(phone)).toEqual([]);
  });

  test('keeps the screen awake until the session ends', async () => {
    const { phone } = await launchAndStart(EMOM);
    expect(phone.state.isScreenKeptAwake).toBe(true);

    await endSession();

    expect(phone.state.isScreenKeptAwake).toBe(false);
  });

  test('keeps running while a demo is open', async () => {
    const { phone } = await launchAndStart(AMRAP);

    await pressButton(/Air Squat/);
    await screen.findByText('Form cues');
    await phone.advanceSeconds(60);
    await pressButton('Back');

    expect(screen.getByRole('timer')).toHaveTextContent('11:00');
  });

  test('asks before back navigation ends the session', async () => {
    await launchAndStart(AMRAP);

    await fireEvent(screen.getByTestId('stack-card'), 'accessibilityEscape');

    expect(screen.getByText('End this workout?')).toBeOnTheScreen();
  });
});

describe('an EMOM in the background from 30 s to 205 s', () => {
  async function returnFromBackground() {
    const { phone } = await launchAndStart(EMOM);
    const clockStartMs = phone.state.nowMs;
    await phone.advanceSeconds(30);
    await phone.setForeground(false);
    phone.state.nowMs = clockStartMs + 205_000;
    await phone.setForeground(true);
    return phone.state.signals.map(({ atMs }) => (atMs - clockStartMs) / 1000);
  }

  test('shows interval 4 with 35 s left', async () => {
    await returnFromBackground();

    expect(screen.getByText('WORK 4/10')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('0:35');
  });

  test('has sounded its signals on time and replays none', async () => {
    const signalSeconds = await returnFromBackground();

    expect(signalSeconds.filter((second) => second > 0 && second <= 240)).toEqual([
      60, 120, 180, 240,
    ]);
  });
});

describe('an AMRAP of 720 s whose process dies at 300 s with 4 rounds', () => {
  async function reopenAt(second: number) {
    const { phone } = await launchAndStart(AMRAP);
    for (let roundIndex = 0; roundIndex < 4; roundIndex += 1) {
      await phone.advanceSeconds(75);
      await pressButton('+1 ROUND');
    }
    await phone.killApp();
    await phone.advanceSeconds(second - 300);
    await phone.launchApp();
  }

  test('continues with round 5 and 6:00 left at 360 s', async () => {
    await reopenAt(360);

    expect(await screen.findByText('ROUND 5')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('6:00');
  });

  test('opens Summary with 4 rounds in 12 minutes at 900 s', async () => {
    await reopenAt(900);

    expect(await screen.findByLabelText('Rounds')).toHaveDisplayValue('4');
    expect(screen.getByLabelText('Total duration, minutes')).toHaveDisplayValue('12');
  });
});

describe('the summary', () => {
  test('saves everything that the member enters', async () => {
    const { phone, member } = await launchAndStart(DEADLIFTS);
    await phone.advanceSeconds(95);
    await pressButton('FINISH');

    await enterText('Deadlift', '22,5');
    await pressControl('radio', '8');
    await enterText('Private note', ' Heavy ');
    await setSwitch('Share to feed', false);
    await pressButton('Save');
    await waitUntilSynced(phone, member);

    expect(await listServerLogs(member)).toMatchObject([
      {
        timeSec: 95,
        loads: [{ movementId: DEADLIFT_ID, loadKg: 22.5 }],
        rpe: 8,
        note: 'Heavy',
        isShared: false,
      },
    ]);
  });

  test('shows a message and stays open for an invalid load', async () => {
    await launchAndStart(DEADLIFTS);
    await endSession();

    await enterText('Deadlift', '700');
    await pressButton('Save');

    expect(await screen.findByText(/at most 600 kg/)).toBeOnTheScreen();
  });

  test('shows the prescribed load below an empty load field', async () => {
    await launchAndStart(DEADLIFTS);

    await endSession();

    expect(screen.getByText('As written: 60 kg')).toBeOnTheScreen();
  });

  test('steps an empty load field to the prescribed load', async () => {
    await launchAndStart(DEADLIFTS);
    await endSession();

    await pressButton('Increase Deadlift load');

    expect(screen.getByLabelText('Deadlift')).toHaveDisplayValue('60');
  });

  test('prefills a load from the last log of its movement', async () => {
    const { phone } = await launchAndStart(DEADLIFTS);
    await endSession();
    await enterText('Deadlift', '80');
    await pressButton('Save');
    await pressButton('Done');

    await pressButton(/^Test workout/);
    await startSession(phone);
    await endSession();

    expect(screen.getByLabelText('Deadlift')).toHaveDisplayValue('80');
  });

  test('turns "Completed as written" off after a skipped movement', async () => {
    await launchAndStart(FOR_TIME);

    await pressButton('Skip');
    await pressButton('FINISH');

    expect(screen.getByRole('switch', { name: 'Completed as written' })).not.toBeChecked();
  });

  test('excludes the time between End and its confirmation', async () => {
    const { phone } = await launchAndStart(FOR_TIME);
    await phone.advanceSeconds(40);
    await pressButton('End');
    await phone.advanceSeconds(15);

    await pressButton('End workout');

    expect(screen.getByLabelText('Finish time, seconds')).toHaveDisplayValue('40');
  });

  test('resumes the clock where End stopped it', async () => {
    const { phone } = await launchAndStart(AMRAP);
    await endSession();
    await phone.advanceSeconds(100);

    await pressButton('Resume');

    expect(screen.getByRole('timer')).toHaveTextContent('12:00');
  });

  test('logs nothing after Discard', async () => {
    await launchAndStart(AMRAP);
    await endSession();

    await pressButton('Discard');
    await pressButton('Discard workout');

    expect(await screen.findByText('0/4')).toBeOnTheScreen();
  });
});
