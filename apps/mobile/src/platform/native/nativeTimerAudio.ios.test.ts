import '../../../test/installAudioModule.ts';
import { setImmediate as flushPromises } from 'node:timers/promises';
import range from 'lodash/range';
import { NativeModules } from 'react-native';
import { createNativeTimerAudio } from './nativeTimerAudio.ts';

const { AudioAPIModule } = NativeModules;
const { nativeAudio } = AudioAPIModule;

function openPlayer({ getNowMs = () => 0, onScheduleStale = () => {} } = {}) {
  return createNativeTimerAudio({ getNowMs }).openPlayer({ title: 'Row', onScheduleStale });
}

async function scheduleDelays(player, delaysMs: number[]) {
  player.scheduleSignals(delaysMs.map((delayMs) => ({ tone: 'finish', delayMs })));
  await flushPromises();
}

async function closePlayer(player) {
  player.close();
  await flushPromises();
}

const listStartSeconds = () => nativeAudio.listAudibleSources().map(({ startSec }) => startSec);

test('the audio session mixes with other apps', () => {
  openPlayer();

  expect(AudioAPIModule.setAudioSessionOptions.mock.lastCall).toContainEqual(['mixWithOthers']);
});

test('the start-up time of the audio driver does not delay a signal', async () => {
  let nowMs = 0;
  nativeAudio.startDriver = async () => (nowMs += 500);

  await scheduleDelays(openPlayer({ getNowMs: () => nowMs }), [200, 10_000]);

  expect(listStartSeconds()).toEqual([0, 9.5]);
});

test('a new schedule replaces the pending signals', async () => {
  const player = openPlayer();
  await scheduleDelays(player, [10_000]);

  await scheduleDelays(player, [30_000]);

  expect(listStartSeconds()).toEqual([30]);
});

test('a cancelled signal releases its samples', async () => {
  const player = openPlayer();
  await scheduleDelays(player, [10_000]);

  await scheduleDelays(player, []);

  expect(nativeAudio.context.sources).toMatchObject([{ buffer: null }]);
});

test('the audio driver stops while no signal is pending', async () => {
  const player = openPlayer();
  await scheduleDelays(player, [10_000]);

  await scheduleDelays(player, []);

  expect(nativeAudio.context.state).toBe('suspended');
});

test('no source is created while the audio driver cannot start', async () => {
  nativeAudio.startDriver = () => Promise.reject(new Error('Failed to resume audio context.'));

  await scheduleDelays(openPlayer(), [10_000]);

  expect(nativeAudio.context.sources).toEqual([]);
});

test('the end of an interruption requests a new schedule', () => {
  const onScheduleStale = jest.fn();
  openPlayer({ onScheduleStale });

  nativeAudio.endInterruption();

  expect(onScheduleStale).toHaveBeenCalledTimes(1);
});

test('the end of signal 128 requests a schedule of the remaining signals', async () => {
  const onScheduleStale = jest.fn();
  await scheduleDelays(openPlayer({ onScheduleStale }), range(0, 2_400_000, 10_000));

  nativeAudio.endSource(nativeAudio.context.sources[127]);

  expect(onScheduleStale).toHaveBeenCalledTimes(1);
});

test('closing without a due signal closes the context at once', async () => {
  const player = openPlayer();
  await scheduleDelays(player, [10_000]);

  await closePlayer(player);

  expect(nativeAudio.context.state).toBe('closed');
});

describe('closing with a due signal', () => {
  beforeEach(async () => {
    const player = openPlayer();
    await scheduleDelays(player, [500, 10_000]);
    await closePlayer(player);
  });

  test('lets only that signal sound', () => {
    expect(nativeAudio.context.state).toBe('running');
    expect(listStartSeconds()).toEqual([0.5]);
  });

  test('closes the context after that signal', () => {
    nativeAudio.endSource(nativeAudio.context.sources[0]);

    expect(nativeAudio.context.state).toBe('closed');
  });

  test('closes the context after an interruption of that signal', () => {
    nativeAudio.endInterruption();

    expect(nativeAudio.context.state).toBe('closed');
  });
});
