import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createApiClient } from '../client.ts';
import { startLiveClient } from './startLiveClient.ts';

beforeEach(() => {
  vi.useFakeTimers();
  // Without jitter, every retry waits for its full delay.
  vi.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
  vi.unstubAllGlobals();
});

async function startClient(refreshAccessToken = async () => 'second-token') {
  const sockets = [];
  class FakeWebSocket {
    send = vi.fn();
    close = vi.fn();
    constructor(url: string) {
      sockets.push(Object.assign(this, { url, createdAtMs: Date.now() }));
    }
  }
  vi.stubGlobal('WebSocket', FakeWebSocket);
  const baseUrl = 'https://api.example.com';
  const apiClient = createApiClient({
    connection: { baseUrl, fetch: vi.fn() },
    initialAccessToken: 'first-token',
    refreshAccessToken,
  });
  const messages = [];
  const stopClient = startLiveClient({
    baseUrl,
    apiClient,
    onMessage: (message) => messages.push(message),
  });
  await vi.advanceTimersByTimeAsync(0);
  return { sockets, messages, stopClient };
}

/** Fails the newest socket `failureCount` times, and returns the delay before each replacement. */
async function measureRetryDelays(sockets, failureCount: number) {
  const delaysSec = [];
  while (delaysSec.length < failureCount) {
    const closedAtMs = Date.now();
    sockets.at(-1).onclose({ code: 1006 });
    await vi.advanceTimersToNextTimerAsync();
    delaysSec.push((sockets.at(-1).createdAtMs - closedAtMs) / 1000);
  }
  return delaysSec;
}

test('sends the token in the first message and not in the URL', async () => {
  const { sockets } = await startClient();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.example.com/v1/live');
  expect(sockets[0].send).toHaveBeenCalledExactlyOnceWith(
    '{"type":"authenticate","accessToken":"first-token"}',
  );
});

test('ignores a message of an unknown type', async () => {
  const { sockets, messages } = await startClient();

  sockets[0].onmessage({ data: '{"type":"added_later"}' });
  sockets[0].onmessage({ data: '{"type":"resync"}' });

  expect(messages).toEqual([{ type: 'resync' }]);
});

test('doubles the retry delay up to 30 seconds', async () => {
  const { sockets } = await startClient();

  expect(await measureRetryDelays(sockets, 7)).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test('a message resets the retry delay', async () => {
  const { sockets } = await startClient();
  await measureRetryDelays(sockets, 3);

  sockets.at(-1).onmessage({ data: '{"type":"resync"}' });

  expect(await measureRetryDelays(sockets, 1)).toEqual([1]);
});

test('refreshes a token that the server rejected', async () => {
  const { sockets } = await startClient();

  sockets[0].onclose({ code: 4401 });
  await vi.advanceTimersByTimeAsync(1000);
  sockets[1].onopen();

  expect(sockets[1].send).toHaveBeenCalledWith(expect.stringContaining('second-token'));
});

test('tries again after a failed token refresh', async () => {
  const { sockets } = await startClient(
    vi.fn().mockRejectedValueOnce(new Error('offline')).mockResolvedValue('second-token'),
  );

  sockets[0].onclose({ code: 4401 });
  await vi.advanceTimersByTimeAsync(3000);

  expect(sockets).toHaveLength(2);
});

test('replaces a socket that has not connected after 10 seconds', async () => {
  const { sockets } = await startClient();

  await vi.advanceTimersByTimeAsync(11_000);

  expect(sockets).toHaveLength(2);
});

test.each([
  [34, 1],
  [36, 2],
])(
  '%i seconds after the last heartbeat, the socket count is %i',
  async (idleSec, expectedCount) => {
    const { sockets } = await startClient();
    sockets[0].onmessage({ data: '{"type":"heartbeat"}' });

    await vi.advanceTimersByTimeAsync(idleSec * 1000);

    expect(sockets).toHaveLength(expectedCount);
  },
);

test('stopping closes the socket and leaves no timer', async () => {
  const { sockets, stopClient } = await startClient();

  stopClient();

  expect(sockets[0].close).toHaveBeenCalled();
  expect(vi.getTimerCount()).toBe(0);
});

test('opens no socket when it is stopped during a token refresh', async () => {
  const refresh = Promise.withResolvers<string>();
  const { sockets, stopClient } = await startClient(() => refresh.promise);
  sockets[0].onclose({ code: 4401 });
  await vi.advanceTimersByTimeAsync(1000);

  stopClient();
  refresh.resolve('second-token');
  await vi.advanceTimersByTimeAsync(0);

  expect(sockets).toHaveLength(1);
});
