import type { PushMessage } from '@coached/domain/notification';
import { Notification, Provider, type ProviderOptions } from '@parse/node-apn';
import type { PushSender } from './pushSender.ts';

/** `BadDeviceToken` has status 400 and keeps its token, since a wrong environment causes it too. */
const UNREGISTERED_STATUS = 410;

function buildNotification({ type, id, title, body }: PushMessage, bundleId: string): Notification {
  return new Notification({
    topic: bundleId,
    pushType: 'alert',
    alert: { title, body },
    sound: 'default',
    payload: { type, id, title },
  });
}

export function createApnsSender(bundleId: string, providerOptions: ProviderOptions): PushSender {
  const provider = new Provider(providerOptions);
  return {
    async sendMessage(tokens, message) {
      const { failed } = await provider.send(buildNotification(message, bundleId), tokens);
      return failed.map(({ device, status, response, error }) => ({
        token: device,
        reason: response?.reason ?? String(error),
        isUnregistered: status === UNREGISTERED_STATUS,
      }));
    },
    close: () => provider.shutdown(),
  };
}
