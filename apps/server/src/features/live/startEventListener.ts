import { setInterval, setTimeout } from 'node:timers/promises';
import { parseMessage } from '@coached/api/live/messages';
import { SECOND_MS } from '@coached/domain/duration';
import pg from 'pg';
import type { Services } from '../../services.ts';
import { LIVE_EVENT_CHANNEL, liveEventSchema, type LiveEvent } from './liveEvents.ts';

const HEALTH_CHECK_INTERVAL_MS = 15 * SECOND_MS;
const QUERY_TIMEOUT_MS = 10 * SECOND_MS;
const RETRY_DELAY_MS = 500;

type EventHandlers = {
  onEvent: (event: LiveEvent) => void;
  /** Called after every connection. Events from before it are lost. */
  onListening: () => void;
};

/** Rejects when the connection fails or `stopSignal` aborts. */
async function listenUntilDisconnected(
  pool: pg.Pool,
  { onEvent, onListening }: EventHandlers,
  stopSignal: AbortSignal,
): Promise<void> {
  const client = new pg.Client({
    ...pool.options,
    application_name: LIVE_EVENT_CHANNEL,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  const disconnection = new AbortController();
  client.on('error', (error) => disconnection.abort(error));
  client.on('notification', ({ payload = '' }) => {
    const event = parseMessage(liveEventSchema, payload);
    if (event) {
      onEvent(event);
    }
  });
  try {
    await client.connect();
    await client.query(`listen ${LIVE_EVENT_CHANNEL}`);
    onListening();
    // A connection that only receives would never notice that its peer is gone.
    const signal = AbortSignal.any([stopSignal, disconnection.signal]);
    for await (const statement of setInterval(HEALTH_CHECK_INTERVAL_MS, 'select 1', { signal })) {
      await client.query(statement);
    }
  } finally {
    await client.end();
  }
}

/** Receives the events of all processes on a connection of its own. Returns the function that stops it. */
export function startEventListener(
  { pool, logger }: Services,
  handlers: EventHandlers,
): () => Promise<void> {
  const stopController = new AbortController();
  const { signal } = stopController;

  async function handleDisconnection(error: unknown): Promise<void> {
    if (!signal.aborted) {
      logger.warn({ err: error }, 'live event listener disconnected');
      await setTimeout(RETRY_DELAY_MS);
    }
  }

  async function listenUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await listenUntilDisconnected(pool, handlers, signal).catch(handleDisconnection);
    }
  }

  const listening = listenUntilStopped();
  return () => {
    stopController.abort();
    return listening;
  };
}
