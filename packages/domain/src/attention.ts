import { z } from 'zod';
import { DAY_MS } from './duration.ts';
import { formatCount } from './text.ts';
import { toTimestamp, type Timestamp } from './zonedTime.ts';

export const attentionSchema = z.object({
  reason: z.enum(['not_started', 'streak_lost', 'inactive']),
  /** When the member joined, lost the streak or last trained, depending on `reason`. */
  since: z.string(),
});
export type Attention = z.infer<typeof attentionSchema>;

type AttentionCutoffs = Record<'joinedBy' | 'streakLostAfter' | 'lastTrainedBy', Timestamp>;

export function getAttentionCutoffs(nowMs: number): AttentionCutoffs {
  return {
    joinedBy: toTimestamp(nowMs - 3 * DAY_MS),
    streakLostAfter: toTimestamp(nowMs - 7 * DAY_MS),
    lastTrainedBy: toTimestamp(nowMs - 7 * DAY_MS),
  };
}

export function formatAttention({ reason, since }: Attention, nowMs: number): string {
  const days = formatCount(Math.floor((nowMs - Date.parse(since)) / DAY_MS), 'day');
  switch (reason) {
    case 'not_started':
      return `Joined ${days} ago, no workout yet`;
    case 'streak_lost':
      return 'Just lost their streak';
    case 'inactive':
      return `No training for ${days}`;
  }
}
