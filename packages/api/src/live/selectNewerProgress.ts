import type { ChallengeProgress } from '../endpoints/challenges.ts';

/** A response and a live message can arrive in either order. */
export function selectNewerProgress(
  progress: ChallengeProgress,
  other: ChallengeProgress | undefined,
): ChallengeProgress {
  return other && other.progressRevision > progress.progressRevision ? other : progress;
}
