import { once } from 'node:events';
import { LIVE_PATH } from '@coached/api/live/messages';
import { expect, onTestFinished, vi } from 'vitest';

const MESSAGE_TIMEOUT_MS = 20_000;

/** Opens a WebSocket that has sent nothing. It closes when the test finishes. */
export async function openTestSocket(server: { url: string }) {
  const socket = new WebSocket(server.url + LIVE_PATH);
  onTestFinished(() => socket.close());
  const messages = [];
  socket.addEventListener('message', ({ data }) => messages.push(JSON.parse(data)));
  const closing = new Promise((resolve) =>
    socket.addEventListener('close', ({ code }) => resolve(code)),
  );
  await once(socket, 'open');

  return {
    sendText: (text: string) => socket.send(text),
    waitForCloseCode: () => closing,
    takeMessages: () => messages.splice(0),
    /** Removes and returns the messages up to the first one that has `expectedFields`. */
    takeMessagesUntil: (expectedFields: object) =>
      vi.waitFor(() => {
        const expectedMessage = expect.objectContaining(expectedFields);
        expect(messages).toContainEqual(expectedMessage);
        return messages.splice(
          0,
          messages.findIndex((message) => expectedMessage.asymmetricMatch(message)) + 1,
        );
      }, MESSAGE_TIMEOUT_MS),
  };
}

/** Returns a socket that is authenticated as `user`. */
export async function connectAs(server: { url: string }, user: { accessToken: string }) {
  const socket = await openTestSocket(server);
  socket.sendText(JSON.stringify({ type: 'authenticate', accessToken: user.accessToken }));
  await socket.takeMessagesUntil({ type: 'resync' });
  return socket;
}
