import type { PushMessage } from '@coached/domain/notification';
import { Notifications } from 'react-native-notifications';
import { createEventBuffer } from '../../createEventBuffer.ts';
import type { KeyValueStorage } from '../../keyValueStorage.ts';
import type { PushChannel } from '../../pushChannel.ts';
import type { ReminderScheduler } from '../../reminderScheduler.ts';
import { parsePushPayload, parseReminderPayload } from './notificationPayloads.ts';
import {
  createNotificationPermission,
  type NotificationPermission,
} from './notificationPermission.ts';

/** What reminders and push messages share: one permission and one stream of taps. */
export type NotificationCenter = {
  permission: NotificationPermission;
  /** Ignores a `payload` that is neither a reminder nor a push message. */
  dispatchTap: (payload: unknown) => void;
  subscribeToPushTaps: PushChannel['subscribeToTaps'];
  subscribeToReminderTaps: ReminderScheduler['subscribeToTaps'];
};

/** Call it once, at startup: its listeners stay for the life of the process. */
export function createNotificationCenter(storage: KeyValueStorage): NotificationCenter {
  const pushTaps = createEventBuffer<PushMessage>();
  const reminderTaps = createEventBuffer<string>();

  function dispatchTap(payload: unknown): void {
    const message = parsePushPayload(payload);
    if (message) {
      pushTaps.emit(message);
    }
    const reminder = parseReminderPayload(payload);
    if (reminder) {
      reminderTaps.emit(reminder.workoutId);
    }
  }

  void Notifications.getInitialNotification().then((initial) => dispatchTap(initial?.payload));
  Notifications.events().registerNotificationOpened(({ payload }, complete) => {
    dispatchTap(payload);
    complete();
  });
  // In the foreground, iOS displays only what this asks for. A push message gets the app's notice.
  Notifications.events().registerNotificationReceivedForeground(({ payload }, complete) => {
    const isReminder = parseReminderPayload(payload) !== null;
    complete({ alert: isReminder, sound: isReminder, badge: false });
  });

  return {
    permission: createNotificationPermission(storage),
    dispatchTap,
    subscribeToPushTaps: pushTaps.subscribe,
    subscribeToReminderTaps: reminderTaps.subscribe,
  };
}
