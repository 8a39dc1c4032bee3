// On Android, react-native-notifications ignores `fireDate` and posts at once.
import escapeHtml from 'lodash/escape';
import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
  type AndroidChannel,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import type { Reminder, ReminderPermission, ReminderScheduler } from '../../reminderScheduler.ts';
import { createTaskQueue } from '../createTaskQueue.ts';
import type { NotificationCenter } from './notificationCenter.ts';
import type { ReminderPayload } from './notificationPayloads.ts';

/** AlarmManager throws when an app has 500 alarms. */
const MAX_PENDING_REMINDER_COUNT = 100;

const REMINDER_CHANNEL: AndroidChannel = {
  id: 'reminders',
  name: 'Workout reminders',
  importance: AndroidImportance.HIGH,
  // Without this field the library creates a silent channel.
  sound: 'default',
};

function buildNotification({ id, workoutId, title, body }: Reminder): Notification {
  const data: ReminderPayload = { type: 'reminder', workoutId };
  return {
    id,
    // The library renders both fields as HTML.
    title: escapeHtml(title),
    body: escapeHtml(body),
    data,
    android: { channelId: REMINDER_CHANNEL.id, smallIcon: 'notification_icon' },
  };
}

async function replaceAlarms(reminders: readonly Reminder[]): Promise<void> {
  await notifee.createChannel(REMINDER_CHANNEL);
  await notifee.cancelTriggerNotifications();
  for (const reminder of reminders.slice(0, MAX_PENDING_REMINDER_COUNT)) {
    // The library throws for a time that passed during the earlier calls.
    if (reminder.fireAtMs > Date.now()) {
      await notifee.createTriggerNotification(buildNotification(reminder), {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.fireAtMs,
      });
    }
  }
}

function forwardTaps({ dispatchTap }: NotificationCenter): void {
  const handleEvent = ({ type, detail }: Event): void => {
    if (type === EventType.PRESS) {
      dispatchTap(detail.notification?.data);
    }
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => {
    handleEvent(event);
    return Promise.resolve();
  });
  void notifee.getInitialNotification().then((initial) => dispatchTap(initial?.notification.data));
}

/** Call it while the bundle loads, since Android can deliver an event without rendering the app. */
export function createNativeReminderScheduler(center: NotificationCenter): ReminderScheduler {
  forwardTaps(center);
  const enqueueTask = createTaskQueue();

  async function getPermission(): Promise<ReminderPermission> {
    const status = await center.permission.getStatus();
    if (status !== 'granted') {
      return status;
    }
    if (await notifee.isChannelBlocked(REMINDER_CHANNEL.id)) {
      return 'denied';
    }
    const { android } = await notifee.getNotificationSettings();
    return android.alarm === AndroidNotificationSetting.DISABLED ? 'inexact' : 'granted';
  }

  return {
    getPermission,

    async requestPermission() {
      await center.permission.request();
      return getPermission();
    },

    async openPermissionSettings() {
      const isInexact = (await getPermission()) === 'inexact';
      await (isInexact
        ? notifee.openAlarmPermissionSettings()
        : notifee.openNotificationSettings());
    },

    // Overlapping replacements would leave alarms of the earlier one.
    replaceReminders: (reminders) => enqueueTask(() => replaceAlarms(reminders)),

    subscribeToTaps: center.subscribeToReminderTaps,
  };
}
