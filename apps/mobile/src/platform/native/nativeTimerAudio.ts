import { SECOND_MS } from '@coached/domain/duration';
import type { SignalTone, TimerSignal } from '@coached/domain/timer/listUpcomingSignals';
import memoize from 'lodash/memoize';
import { AudioContext, type AudioBufferSourceNode } from 'react-native-audio-api';
import type { Clock } from '../clock.ts';
import { createToneSamples } from '../createToneSamples.ts';
import type { SignalPlayer, SignalPlayerOptions, TimerAudio } from '../timerAudio.ts';
import { acquireBackgroundAudio } from './backgroundAudio.ts';
import { createTaskQueue } from './createTaskQueue.ts';

/** The audio clock can lag behind the timer, so the finish tone can still be ahead at `close`. */
const MAX_CLOCK_LAG_SEC = 1;

/**
 * The library drops commands beyond 1,024 per audio buffer, and replacing a signal takes several.
 * The end of the last scheduled signal requests the remainder.
 */
const MAX_SCHEDULED_SIGNAL_COUNT = 128;

type ScheduledSignal = { source: AudioBufferSourceNode; startSec: number; endSec: number };

function openPlayer(clock: Clock, { title, onScheduleStale }: SignalPlayerOptions): SignalPlayer {
  let scheduledSignals: ScheduledSignal[] = [];
  let isClosed = false;
  const releaseBackgroundAudio = acquireBackgroundAudio({
    title,
    onInterruptionEnd: () => (isClosed ? releaseContext() : onScheduleStale()),
  });
  const context = new AudioContext();
  // The library runs `resume` and `suspend` on a thread pool, in no defined order.
  const enqueueTask = createTaskQueue();

  const getToneBuffer = memoize((tone: SignalTone) => {
    const samples = createToneSamples(tone, context.sampleRate);
    const buffer = context.createBuffer(1, samples.length, context.sampleRate);
    buffer.copyToChannel(samples, 0);
    return buffer;
  });

  function scheduleTone(tone: SignalTone, startSec: number): ScheduledSignal {
    const buffer = getToneBuffer(tone);
    const source = context.createBufferSource();
    source.buffer = buffer;
    source.connect(context.destination);
    source.start(startSec);
    return { source, startSec, endSec: startSec + buffer.duration };
  }

  function cancelSignalsAfter(cutoffSec: number): void {
    for (const { source, startSec } of scheduledSignals) {
      source.onEnded = null;
      if (startSec > cutoffSec) {
        source.disconnect();
        // The library keeps an unfinished source, and its copy of the samples, until `close`.
        source.buffer = null;
      }
    }
  }

  /** The delays of `signals` are relative to `requestedAtMs`. */
  async function replaceSignals(signals: TimerSignal[], requestedAtMs: number): Promise<void> {
    try {
      // A stopped context queues 1,024 graph changes, and then blocks the JavaScript thread.
      await context.resume();
    } catch {
      // A phone call has the audio session. `onInterruptionEnd` follows.
      return;
    }
    const nowSec = context.currentTime;
    const elapsedMs = clock.getNowMs() - requestedAtMs;
    cancelSignalsAfter(nowSec);
    scheduledSignals = signals
      .slice(0, MAX_SCHEDULED_SIGNAL_COUNT)
      .map(({ tone, delayMs }) =>
        scheduleTone(tone, nowSec + Math.max(0, delayMs - elapsedMs) / SECOND_MS),
      );
    const lastSignal = scheduledSignals.at(-1);
    if (lastSignal) {
      lastSignal.source.onEnded = onScheduleStale;
    } else {
      // A running context would keep a paused workout's app awake in the background.
      await context.suspend();
    }
  }

  function releaseContext(): void {
    releaseBackgroundAudio();
    void context.close();
  }

  function releaseAfterDueSignal(): void {
    const cutoffSec = context.currentTime + MAX_CLOCK_LAG_SEC;
    const dueSignal = scheduledSignals.findLast(({ startSec }) => startSec <= cutoffSec);
    if (dueSignal && dueSignal.endSec > context.currentTime && context.state === 'running') {
      cancelSignalsAfter(cutoffSec);
      dueSignal.source.onEnded = releaseContext;
    } else {
      releaseContext();
    }
  }

  return {
    scheduleSignals(signals) {
      const requestedAtMs = clock.getNowMs();
      if (!isClosed) {
        void enqueueTask(() => replaceSignals(signals, requestedAtMs));
      }
    },

    close() {
      isClosed = true;
      void enqueueTask(releaseAfterDueSignal);
    },
  };
}

export function createNativeTimerAudio(clock: Clock): TimerAudio {
  return { openPlayer: (options) => openPlayer(clock, options) };
}
