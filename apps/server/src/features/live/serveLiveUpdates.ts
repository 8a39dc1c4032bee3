import type { Writable } from 'node:stream';
import { LIVE_PATH } from '@coached/api/live/messages';
import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../../services.ts';
import { createBroadcaster } from './createBroadcaster.ts';
import { closeWithError, receiveAccessToken, startHeartbeat } from './socket.ts';
import { startEventListener } from './startEventListener.ts';

/** The only message of a client has about 300 bytes. */
const MAX_MESSAGE_BYTES = 1024;

export async function serveLiveUpdates(http: FastifyInstance, services: Services): Promise<void> {
  const { accessTokens, clock, liveEvents, logger } = services;
  const broadcaster = createBroadcaster(services);

  async function acceptSocket(socket: WebSocket, tcpSocket: Writable): Promise<void> {
    const accessToken = await receiveAccessToken(socket);
    const claims = accessTokens.verifyToken(accessToken, clock.getNowMs());
    if (socket.readyState === socket.OPEN) {
      startHeartbeat(socket);
      broadcaster.addConnection({ ...claims, socket, tcpSocket });
    }
  }

  await http.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    // The socket has already been closed with the code for the client's protocol error.
    errorHandler: (error) => logger.debug({ err: error }, 'socket received an invalid frame'),
    // The default waits for each closing handshake, which an unreachable phone never completes.
    preClose(done) {
      http.websocketServer.clients.forEach((socket) => socket.terminate());
      http.websocketServer.close(done);
    },
  });
  http.get(LIVE_PATH, { websocket: true }, (socket, request) =>
    acceptSocket(socket, request.socket).catch((error: unknown) =>
      closeWithError(socket, error, logger),
    ),
  );

  const stopEventListener = startEventListener(services, {
    onEvent: broadcaster.handleEvent,
    onListening: broadcaster.resyncSockets,
  });
  http.addHook('onClose', async () => {
    await stopEventListener();
    await Promise.all([broadcaster.waitUntilIdle(), liveEvents.waitUntilPublished()]);
  });
}
