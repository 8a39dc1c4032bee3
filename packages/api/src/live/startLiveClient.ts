import { SECOND_MS } from '@coached/domain/duration';
import type { ApiClient } from '../client.ts';
import { STATUS_BY_ERROR_CODE } from '../errors.ts';
import {
  HEARTBEAT_INTERVAL_MS,
  LIVE_PATH,
  liveMessageSchema,
  parseMessage,
  toCloseCode,
  type AuthenticationMessage,
  type LiveMessage,
} from './messages.ts';

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
const IDLE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + 10 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

type LiveClientOptions = {
  /** The HTTP origin of the API. */
  baseUrl: string;
  apiClient: Pick<ApiClient, 'getAccessToken'>;
  onMessage: (message: LiveMessage) => void;
};

/** The jitter spreads out the clients of a restarted server. */
function getRetryDelayMs(failureCount: number): number {
  return Math.min(SECOND_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (1 - Math.random() / 2);
}

/** Keeps an authenticated WebSocket open until the returned function is called. */
export function startLiveClient({ baseUrl, apiClient, onMessage }: LiveClientOptions): () => void {
  let socket: WebSocket | null = null;
  /** The timeout of the open socket, or the delay before the next one. */
  let timerId: ReturnType<typeof setTimeout> | undefined;
  let rejectedToken: string | undefined;
  let failureCount = 0;
  let isStopped = false;

  function replaceTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timerId);
    timerId = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    if (socket) {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  function scheduleReconnection(): void {
    closeSocket();
    replaceTimer(() => void attemptConnection(), getRetryDelayMs(failureCount));
    failureCount += 1;
  }

  function openSocket(accessToken: string): void {
    const authentication: AuthenticationMessage = { type: 'authenticate', accessToken };
    socket = new WebSocket(baseUrl.replace(/^http/, 'ws') + LIVE_PATH);
    replaceTimer(scheduleReconnection, CONNECTION_TIMEOUT_MS);
    socket.onopen = () => socket?.send(JSON.stringify(authentication));
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      replaceTimer(scheduleReconnection, IDLE_TIMEOUT_MS);
      // A newer server may send types that this client does not know.
      const message = parseMessage(liveMessageSchema, String(data));
      if (message) {
        onMessage(message);
      }
    };
    socket.onclose = ({ code }) => {
      if (code === toCloseCode(STATUS_BY_ERROR_CODE.unauthorized)) {
        rejectedToken = accessToken;
      }
      scheduleReconnection();
    };
  }

  async function attemptConnection(): Promise<void> {
    const accessToken = await apiClient.getAccessToken(rejectedToken).catch(() => null);
    if (isStopped) {
      return;
    }
    if (accessToken === null) {
      scheduleReconnection();
    } else {
      openSocket(accessToken);
    }
  }

  void attemptConnection();
  return () => {
    isStopped = true;
    clearTimeout(timerId);
    closeSocket();
  };
}
