import { pushMessageSchema, type PushMessage } from '@coached/domain/notification';
import { createEventBuffer } from '../../src/platform/createEventBuffer.ts';
import type { Platform } from '../../src/platform/platform.ts';
import {
  createTokenRegistrar,
  type PushChannel,
  type PushContext,
} from '../../src/platform/pushChannel.ts';

const TOKEN_KEY = 'token';
const POLL_INTERVAL_MS = 1000;

type FakePushChannel = PushChannel & {
  hasRequestedPermission: boolean;
  tapNotification(message: PushMessage): void;
};

/** Always has permission, and polls the development server's fake push service for messages. */
export function createFakePushChannel(
  context: PushContext,
  { config, openStorage, createUuid }: Pick<Platform, 'config' | 'openStorage' | 'createUuid'>,
): FakePushChannel {
  const storage = openStorage('fake-push');
  const token = storage.getItem(TOKEN_KEY) ?? createUuid();
  storage.setItem(TOKEN_KEY, token);
  const registerToken = createTokenRegistrar(context);
  const taps = createEventBuffer<PushMessage>();

  /** Returns no messages while the server is unreachable. */
  async function fetchMessages(): Promise<PushMessage[]> {
    try {
      const url = `${config.apiUrl}/dev/push_deliveries/${token}`;
      const response = await fetch(url, { method: 'POST' });
      return pushMessageSchema.array().parse(await response.json());
    } catch {
      return [];
    }
  }

  const channel: FakePushChannel = {
    hasRequestedPermission: false,
    tapNotification: taps.emit,

    requestPermission() {
      channel.hasRequestedPermission = true;
      return Promise.resolve();
    },
    registerDevice: () => registerToken(token),
    subscribeToMessages(listener) {
      const intervalId = setInterval(() => {
        void fetchMessages().then((messages) => messages.forEach((message) => listener(message)));
      }, POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    },
    subscribeToTaps: taps.subscribe,
  };
  return channel;
}
