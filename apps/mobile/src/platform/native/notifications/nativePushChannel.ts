import { ANDROID_PUSH_CHANNEL_ID } from '@coached/api/endpoints/push';
import { MINUTE_MS } from '@coached/domain/duration';
import { Notifications } from 'react-native-notifications';
import { createTokenRegistrar, type PushChannel, type PushContext } from '../../pushChannel.ts';
import type { NotificationCenter } from './notificationCenter.ts';
import { parsePushPayload } from './notificationPayloads.ts';

const ANDROID_DEFAULT_IMPORTANCE = 3;

/** No event arrives while iOS is offline, when FCM fails, or in an Android build without Firebase. */
const TOKEN_TIMEOUT_MS = MINUTE_MS;

function fetchDeviceToken(): Promise<string> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      subscription.remove();
      reject(new Error(`no device token arrived within ${TOKEN_TIMEOUT_MS} ms`));
    }, TOKEN_TIMEOUT_MS);
    const subscription = Notifications.events().registerRemoteNotificationsRegistered((event) => {
      subscription.remove();
      clearTimeout(timeoutId);
      resolve(event.deviceToken);
    });
    Notifications.registerRemoteNotifications();
  });
}

export function createNativePushChannel(
  context: PushContext,
  { permission, subscribeToPushTaps }: NotificationCenter,
): PushChannel {
  const registerToken = createTokenRegistrar(context);
  // Android drops a message whose channel does not exist. On iOS this call does nothing.
  Notifications.setNotificationChannel({
    channelId: ANDROID_PUSH_CHANNEL_ID,
    name: 'Friends, challenges and your coach',
    importance: ANDROID_DEFAULT_IMPORTANCE,
  });

  return {
    async requestPermission() {
      await permission.request();
    },

    async registerDevice() {
      // On iOS, a request for the token also shows the permission prompt.
      if ((await permission.getStatus()) === 'granted') {
        await registerToken(await fetchDeviceToken());
      }
    },

    subscribeToMessages(listener) {
      const subscription = Notifications.events().registerNotificationReceivedForeground(
        ({ payload }) => {
          const message = parsePushPayload(payload);
          if (message) {
            listener(message);
          }
        },
      );
      return () => subscription.remove();
    },

    subscribeToTaps: subscribeToPushTaps,
  };
}
