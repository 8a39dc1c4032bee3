import { SECOND_MS } from '@coached/domain/duration';
import type { SignalTone } from '@coached/domain/timer/listUpcomingSignals';
import memoize from 'lodash/memoize';
import { AudioContext, type AudioBufferSourceNode } from 'react-native-audio-api';
import { createToneSamples } from '../createToneSamples.ts';
import type { SignalPlayer, SignalPlayerOptions, TimerAudio } from '../timerAudio.ts';
import { acquireBackgroundAudio } from './backgroundAudio.ts';

/** The audio clock starts later than the timer, so the finish tone can still be ahead at `close`. */
const MAX_CLOCK_LAG_SEC = 1;

type ScheduledSignal = { source: AudioBufferSourceNode; startSec: number; endSec: number };

function openPlayer({ title, onScheduleStale }: SignalPlayerOptions): SignalPlayer {
  const releaseBackgroundAudio = acquireBackgroundAudio({
    title,
    onInterruptionEnd: onScheduleStale,
  });
  const context = new AudioContext();
  let scheduledSignals: ScheduledSignal[] = [];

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
        source.stop();
        source.disconnect();
      }
    }
  }

  function releaseContext(): void {
    releaseBackgroundAudio();
    void context.close();
  }

  return {
    scheduleSignals(signals) {
      void context.resume();
      const nowSec = context.currentTime;
      cancelSignalsAfter(nowSec);
      scheduledSignals = signals.map(({ tone, delayMs }) =>
        scheduleTone(tone, nowSec + delayMs / SECOND_MS),
      );
      const lastSignal = scheduledSignals.at(-1);
      if (lastSignal) {
        lastSignal.source.onEnded = onScheduleStale;
      }
    },

    close() {
      const cutoffSec = context.currentTime + MAX_CLOCK_LAG_SEC;
      cancelSignalsAfter(cutoffSec);
      const lastSignal = scheduledSignals.findLast(({ startSec }) => startSec <= cutoffSec);
      if (lastSignal && lastSignal.endSec > context.currentTime && context.state === 'running') {
        lastSignal.source.onEnded = releaseContext;
      } else {
        releaseContext();
      }
    },
  };
}

export const nativeTimerAudio: TimerAudio = { openPlayer };
