import type { Writable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { WebSocket } from '@fastify/websocket';
import { runAsUser } from '../../database/runAsUser.ts';
import { ApiError } from '../../http/ApiError.ts';
import type { Services } from '../../services.ts';
import type { AccessTokenClaims } from '../auth/accessTokens.ts';
import { createBatcher } from './createBatcher.ts';
import type { LiveEvent } from './liveEvents.ts';
import { loadMessageSelector, type MessageSelector } from './loadMessageSelector.ts';
import { getViewer, hasSession, type Viewer } from './queries.ts';
import { closeWithError, sendMessage } from './socket.ts';

const COALESCING_DELAY_MS = 250;

/** HTTP requests get a turn of the event loop after this many sockets. */
const SOCKETS_PER_TURN = 100;

type Connection = AccessTokenClaims & { socket: WebSocket; tcpSocket: Writable };

type Subscriber = Connection & {
  /** Messages wait for it, so none is chosen by outdated access. Null after access was refused. */
  viewer: Promise<Viewer | null>;
};

type Broadcaster = {
  addConnection: (connection: Connection) => void;
  handleEvent: (event: LiveEvent) => void;
  /** Recovers from lost events, among which may be changes of access. */
  resyncSockets: () => void;
  waitUntilIdle: () => Promise<void>;
};

/** Reads the user's current access and sends `resync`, or closes the socket and returns null. */
async function authorizeSocket(
  { database, clock, logger }: Services,
  { socket, authSubject, sessionId }: Connection,
): Promise<Viewer | null> {
  if (socket.readyState !== socket.OPEN) {
    return null;
  }
  try {
    const viewer = await runAsUser(
      database,
      { authSubject, sessionId, nowMs: clock.getNowMs() },
      getViewer,
    );
    // A socket outlives its access token, so it ends with the session instead.
    if (!(await hasSession(database, sessionId))) {
      throw new ApiError('unauthorized', `session ${sessionId} has ended`);
    }
    sendMessage(socket, { type: 'resync' });
    return viewer;
  } catch (error) {
    closeWithError(socket, error, logger);
    return null;
  }
}

async function deliverMessages(
  subscriber: Subscriber,
  selectMessages: MessageSelector,
): Promise<void> {
  const viewer = await subscriber.viewer;
  // Corking sends all messages with one system call.
  subscriber.tcpSocket.cork();
  for (const message of viewer ? selectMessages(viewer) : []) {
    sendMessage(subscriber.socket, message);
  }
  subscriber.tcpSocket.uncork();
}

/** Turns events into messages for the authenticated sockets of this process. */
export function createBroadcaster(services: Services): Broadcaster {
  const subscribersBySubject = new Map<string, Set<Subscriber>>();
  const listSubscribers = (): Subscriber[] =>
    [...subscribersBySubject.values()].flatMap((subscribers) => [...subscribers]);

  async function broadcastEvents(events: LiveEvent[]): Promise<void> {
    if (subscribersBySubject.size === 0) {
      return;
    }
    const selectMessages = await loadMessageSelector(services.database, events);
    for (const [index, subscriber] of listSubscribers().entries()) {
      if (index % SOCKETS_PER_TURN === 0) {
        await setImmediate();
      }
      void deliverMessages(subscriber, selectMessages);
    }
  }

  /** One socket at a time, which keeps the pool available and spreads out the clients' refetches. */
  function resyncSockets(): void {
    let previousAuthorization: Promise<unknown> = Promise.resolve();
    for (const subscriber of listSubscribers()) {
      subscriber.viewer = previousAuthorization.then(() => authorizeSocket(services, subscriber));
      previousAuthorization = subscriber.viewer;
    }
  }

  const batcher = createBatcher({
    delayMs: COALESCING_DELAY_MS,
    processBatch: broadcastEvents,
    onError(error) {
      services.logger.warn({ err: error }, 'broadcasting live events failed');
      resyncSockets();
    },
  });

  return {
    resyncSockets,
    waitUntilIdle: batcher.waitUntilIdle,

    addConnection(connection) {
      const { socket, authSubject } = connection;
      const subscriber = { ...connection, viewer: authorizeSocket(services, connection) };
      const subscribers = subscribersBySubject.get(authSubject) ?? new Set();
      subscribersBySubject.set(authSubject, subscribers.add(subscriber));
      socket.on('close', () => {
        subscribers.delete(subscriber);
        if (subscribers.size === 0) {
          subscribersBySubject.delete(authSubject);
        }
      });
    },

    handleEvent(event) {
      if (event.type !== 'access_changed') {
        batcher.addItem(event);
        return;
      }
      for (const subscriber of subscribersBySubject.get(event.authSubject) ?? []) {
        subscriber.viewer = authorizeSocket(services, subscriber);
      }
    },
  };
}
