import { STATUS_BY_ERROR_CODE } from '@coached/api/errors';
import {
  authenticationMessageSchema,
  HEARTBEAT_INTERVAL_MS,
  parseMessage,
  toCloseCode,
  type LiveMessage,
} from '@coached/api/live/messages';
import { SECOND_MS } from '@coached/domain/duration';
import type { WebSocket } from '@fastify/websocket';
import { ApiError } from '../../http/ApiError.ts';
import type { Logger } from '../../logger.ts';

const AUTHENTICATION_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_BUFFERED_BYTES = 64 * 1024;

/** Disconnects a client that has stopped reading. It resyncs when it reconnects. */
export function sendMessage(socket: WebSocket, message: LiveMessage): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
  } else {
    socket.send(JSON.stringify(message));
  }
}

export function closeWithError(socket: WebSocket, error: unknown, logger: Logger): void {
  const code = error instanceof ApiError ? error.code : 'internal';
  if (code === 'internal') {
    logger.warn({ err: error }, 'authorizing a socket failed');
  }
  socket.close(toCloseCode(STATUS_BY_ERROR_CODE[code]), code);
}

/** Returns the token of the first message. Later messages are ignored. */
export function receiveAccessToken(socket: WebSocket): Promise<string> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new ApiError('invalid_input', 'no message arrived before the timeout')),
      AUTHENTICATION_TIMEOUT_MS,
    ).unref();
    socket.once('message', (data: Buffer) => {
      clearTimeout(timeoutId);
      const message = parseMessage(authenticationMessageSchema, data.toString());
      if (message) {
        resolve(message.accessToken);
      } else {
        reject(new ApiError('invalid_input', 'the first message is not of type authenticate'));
      }
    });
  });
}

/** Terminates `socket` when a ping is still unanswered at the time of the next one. */
export function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const intervalId = setInterval(() => {
    if (isAwaitingPong) {
      socket.terminate();
      return;
    }
    isAwaitingPong = true;
    socket.ping();
    sendMessage(socket, { type: 'heartbeat' });
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.on('close', () => clearInterval(intervalId));
}
