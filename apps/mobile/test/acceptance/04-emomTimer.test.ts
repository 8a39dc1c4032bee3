import { screen } from '@testing-library/react-native';
import { launchWithPick, startSession } from '../actions.ts';

const EMOM = { format: 'emom', formatParams: { intervalSec: 60, rounds: 10 } };

test('an EMOM of 10 minutes signals 10 times', async () => {
  const { phone } = await launchWithPick(EMOM);
  await startSession(phone);
  const clockStartMs = phone.state.nowMs;

  await phone.advanceSeconds(700);

  const signalSeconds = phone.state.signals.map(({ atMs }) => (atMs - clockStartMs) / 1000);
  expect(signalSeconds.filter((second) => second > 0)).toEqual([
    60, 120, 180, 240, 300, 360, 420, 480, 540, 600,
  ]);
});

test('an EMOM of 10 minutes is still running at 9:59', async () => {
  const { phone } = await launchWithPick(EMOM);
  await startSession(phone);

  await phone.advanceSeconds(599);

  expect(screen.getByText('WORK 10/10')).toBeOnTheScreen();
});

test('an EMOM of 10 minutes ends at 10:00', async () => {
  const { phone } = await launchWithPick(EMOM);
  await startSession(phone);

  await phone.advanceSeconds(600);

  expect(screen.getByLabelText('Total duration, minutes')).toHaveDisplayValue('10');
  expect(screen.getByLabelText('Total duration, seconds')).toHaveDisplayValue('00');
});
