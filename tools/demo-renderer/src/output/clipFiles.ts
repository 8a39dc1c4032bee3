import { hash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getPosterFileName } from '@coached/domain/movement';
import type { Demo } from '../demo.ts';

export const DEMOS_DIRECTORY = join(import.meta.dirname, '../../../../packages/content/demos');

/** Increment after a change to the rig, scene or encoding, to mark every clip as stale. */
const RENDERER_VERSION = 1;

/** Sorts keys, and rounds numbers because the last digits of `Math.sin` differ between machines. */
function normalizeValue(_key: string, value: unknown): unknown {
  if (typeof value === 'number') {
    return Math.round(value * 10_000) / 10_000;
  }
  if (typeof value === 'object' && value !== null && !Array.isArray(value)) {
    return Object.fromEntries(
      Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)),
    );
  }
  return value;
}

/** Returns the text that the comment metadata of an up-to-date clip of `demo` contains. */
export function calculateClipTag(demo: Demo): string {
  return `pose-sha256:${hash('sha256', JSON.stringify([RENDERER_VERSION, demo], normalizeValue))}`;
}

/** True when the clip or poster is missing, or the clip was rendered from other pose data. */
export function isClipStale(demo: Demo): boolean {
  const clipPath = join(DEMOS_DIRECTORY, `${demo.slug}.mp4`);
  const hasFiles =
    existsSync(clipPath) && existsSync(join(DEMOS_DIRECTORY, getPosterFileName(demo.slug)));
  return !hasFiles || !readFileSync(clipPath).includes(calculateClipTag(demo));
}
