import type { PushMessage } from '@coached/domain/notification';
import type { FastifyPluginCallback } from 'fastify';
import type { PushSender, PushSenders } from '../../src/features/push/pushSender.ts';

type FakePushService = {
  senders: PushSenders;
  /** Returns the messages that were sent to `token` since the previous call. */
  takeMessages: (token: string) => PushMessage[];
  /** Adds the route from which the app's fake `PushChannel` takes its messages. */
  deliveryPlugin: FastifyPluginCallback;
};

/** Replaces both APNs and FCM. Like them, it holds a message until the device is reachable. */
export function createFakePushService(): FakePushService {
  const messagesByToken = new Map<string, PushMessage[]>();

  function takeMessages(token: string): PushMessage[] {
    const messages = messagesByToken.get(token) ?? [];
    messagesByToken.delete(token);
    return messages;
  }

  const sender: PushSender = {
    sendMessage(tokens, message) {
      for (const token of tokens) {
        messagesByToken.set(token, [...(messagesByToken.get(token) ?? []), message]);
      }
      return Promise.resolve([]);
    },
  };

  return {
    senders: { apns: sender, fcm: sender },
    takeMessages,
    deliveryPlugin: (http, _options, done) => {
      http.post<{ Params: { token: string } }>(
        '/dev/push_deliveries/:token',
        { schema: { hide: true } },
        ({ params }) => takeMessages(params.token),
      );
      done();
    },
  };
}
