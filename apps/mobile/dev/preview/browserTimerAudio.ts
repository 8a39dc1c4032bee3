import { SECOND_MS } from '@coached/domain/duration';
import { createToneSamples } from '../../src/platform/createToneSamples.ts';
import type { SignalPlayer, TimerAudio } from '../../src/platform/timerAudio.ts';

const CLOSE_DELAY_MS = 2000;

function openPlayer(): SignalPlayer {
  const context = new AudioContext();
  let sources: AudioBufferSourceNode[] = [];
  return {
    scheduleSignals(signals) {
      void context.resume();
      sources.forEach((source) => source.stop());
      sources = signals.map(({ tone, delayMs }) => {
        const samples = createToneSamples(tone, context.sampleRate);
        const buffer = context.createBuffer(1, samples.length, context.sampleRate);
        buffer.copyToChannel(samples, 0);
        const source = new AudioBufferSourceNode(context, { buffer });
        source.connect(context.destination);
        source.start(context.currentTime + delayMs / SECOND_MS);
        return source;
      });
    },
    close() {
      setTimeout(() => void context.close(), CLOSE_DELAY_MS);
    },
  };
}

export const browserTimerAudio: TimerAudio = { openPlayer };
