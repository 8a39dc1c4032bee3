import type pg from 'pg';
import { z } from 'zod';
import type { Logger } from '../../logger.ts';
import { createBatcher } from './createBatcher.ts';

/** Database triggers publish on this channel too. */
export const LIVE_EVENT_CHANNEL = 'live_events';

const PUBLISH_DELAY_MS = 50;

/** What one server process tells all others. Events hold only ids, and never reach a client. */
export const liveEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('post_created'), logId: z.string() }),
  z.object({ type: z.literal('challenge_changed'), challengeId: z.string() }),
  z.object({ type: z.literal('access_changed'), authSubject: z.string() }),
]);
export type LiveEvent = z.infer<typeof liveEventSchema>;

export type LiveEvents = {
  /** Call it after the change has committed. A failure is logged, and the event is dropped. */
  publish: (event: LiveEvent) => void;
  waitUntilPublished: () => Promise<void>;
};

/** The events of concurrent requests share one statement. */
export function createLiveEvents(pool: pg.Pool, logger: Logger): LiveEvents {
  const batcher = createBatcher<LiveEvent>({
    delayMs: PUBLISH_DELAY_MS,
    async processBatch(events) {
      const payloads = events.map((event) => JSON.stringify(event));
      await pool.query('select pg_notify($1, unnest($2::text[]))', [LIVE_EVENT_CHANNEL, payloads]);
    },
    onError: (error) => logger.warn({ err: error }, 'publishing live events failed'),
  });
  return { publish: batcher.addItem, waitUntilPublished: batcher.waitUntilIdle };
}
