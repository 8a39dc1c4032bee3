import { Linking } from 'react-native';
import { Notifications, type Notification } from 'react-native-notifications';
import type { Reminder, ReminderScheduler } from '../../reminderScheduler.ts';
import type { NotificationCenter } from './notificationCenter.ts';
import type { ReminderPayload } from './notificationPayloads.ts';

/** iOS silently discards an app's pending notifications beyond this count. */
const MAX_PENDING_REMINDER_COUNT = 64;

function buildLocalNotification({ workoutId, title, body, fireAtMs }: Reminder): Notification {
  const payload: ReminderPayload = { type: 'reminder', workoutId };
  const fields: object = { ...payload, title, body, fireDate: fireAtMs };
  // The library's type describes a received notification. Its native code reads these plain fields.
  return fields as Notification;
}

export function createNativeReminderScheduler(center: NotificationCenter): ReminderScheduler {
  return {
    getPermission: center.permission.getStatus,
    requestPermission: center.permission.request,
    openPermissionSettings: () => Linking.openSettings(),

    replaceReminders(reminders) {
      Notifications.ios.cancelAllLocalNotifications();
      reminders.slice(0, MAX_PENDING_REMINDER_COUNT).forEach((reminder, index) => {
        // The library treats the id 0 as missing.
        Notifications.postLocalNotification(buildLocalNotification(reminder), index + 1);
      });
      return Promise.resolve();
    },

    subscribeToTaps: center.subscribeToReminderTaps,
  };
}
