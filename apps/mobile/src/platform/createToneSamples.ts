import type { SignalTone } from '@coached/domain/timer/listUpcomingSignals';

const TONES: Record<SignalTone, { frequenciesHz: number[]; noteDurationSec: number }> = {
  countdown: { frequenciesHz: [880], noteDurationSec: 0.12 },
  start: { frequenciesHz: [1320], noteDurationSec: 0.5 },
  work: { frequenciesHz: [1320], noteDurationSec: 0.4 },
  rest: { frequenciesHz: [880, 660], noteDurationSec: 0.2 },
  finish: { frequenciesHz: [880, 1100, 1320, 1760], noteDurationSec: 0.22 },
};

const AMPLITUDE = 0.8;

/** Fading each note in and out prevents clicks. */
const FADE_DURATION_SEC = 0.01;

/** Returns the mono samples of `tone`. */
export function createToneSamples(tone: SignalTone, sampleRate: number): Float32Array<ArrayBuffer> {
  const { frequenciesHz, noteDurationSec } = TONES[tone];
  const noteSampleCount = Math.round(noteDurationSec * sampleRate);
  const samples = new Float32Array(noteSampleCount * frequenciesHz.length);
  frequenciesHz.forEach((frequencyHz, noteIndex) => {
    for (let sampleIndex = 0; sampleIndex < noteSampleCount; sampleIndex += 1) {
      const timeSec = sampleIndex / sampleRate;
      const envelope = Math.min(
        1,
        Math.min(timeSec, noteDurationSec - timeSec) / FADE_DURATION_SEC,
      );
      samples[noteIndex * noteSampleCount + sampleIndex] =
        AMPLITUDE * envelope * Math.sin(2 * Math.PI * frequencyHz * timeSec);
    }
  });
  return samples;
}
