import { roundToMinutes } from '../duration.ts';
import { formatScore } from '../score.ts';
import { formatMeasurement, type DistanceUnit } from '../units.ts';
import type { Post } from './post.ts';

/** Returns the score, the distance and the minutes of `post`, without the ones that it lacks. */
export function listPostResults(post: Post, distanceUnit: DistanceUnit): string[] {
  return [
    formatScore(post),
    post.distanceKm === null ? null : formatMeasurement(post.distanceKm, distanceUnit),
    `${Math.max(1, roundToMinutes(post.durationSec))} min`,
  ].filter((text) => text !== null);
}
