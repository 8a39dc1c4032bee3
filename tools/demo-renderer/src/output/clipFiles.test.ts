import { expect, test } from 'vitest';
import { createDemo } from '../../test/createDemo.ts';
import { loadDemos } from '../poses/loadDemos.ts';
import { calculateClipTag, isClipStale } from './clipFiles.ts';

test('marks a clip as stale after its demo changes', async () => {
  const [demo] = await loadDemos(['air-squat']);

  expect(isClipStale({ ...demo, keyframes: demo.keyframes.slice(0, -1) })).toBe(true);
});

test('ignores floating-point differences between machines', () => {
  expect(calculateClipTag(createDemo({ legPitchDeg: 0.1 + 0.2 }))).toBe(
    calculateClipTag(createDemo({ legPitchDeg: 0.3 })),
  );
});

test('ignores the order of pose fields', () => {
  expect(calculateClipTag(createDemo({ legPitchDeg: 1, neckFlexionDeg: 2 }))).toBe(
    calculateClipTag(createDemo({ neckFlexionDeg: 2, legPitchDeg: 1 })),
  );
});
