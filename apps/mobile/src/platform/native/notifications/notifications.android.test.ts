import '../../../../test/installNotificationModules.ts';
import { ANDROID_PUSH_CHANNEL_ID } from '@coached/api/endpoints/push';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { AlarmType, EventType } from 'react-native-notify-kit';
import { createMemoryStorage } from '../../../../dev/fakes/memoryStorage.ts';
import { listPushDevices } from '../../../../test/listPushDevices.ts';
import { server } from '../../../../test/server.ts';
import { createNativePushChannel } from './nativePushChannel.ts';
import { createNativeReminderScheduler } from './nativeReminderScheduler.android.ts';
import { createNotificationCenter } from './notificationCenter.ts';

const { NotifeeApiModule, RNBridgeModule } = NativeModules;

describe('reminders', () => {
  const fireAtMs = Date.parse('2100-01-01T00:00:00Z');
  const reminder = { id: 'entry-1', workoutId: 'workout-1', fireAtMs, title: 'Row', body: '18:00' };

  const createScheduler = () =>
    createNativeReminderScheduler(createNotificationCenter(createMemoryStorage()));

  async function scheduleReminder(overrides = {}) {
    await createScheduler().replaceReminders([{ ...reminder, ...overrides }]);
    return NotifeeApiModule.pendingById.get(reminder.id);
  }

  test('the alarm is exact and fires while the phone is idle', async () => {
    expect((await scheduleReminder()).trigger).toMatchObject({
      timestamp: fireAtMs,
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('the notification uses a channel with a sound', async () => {
    const { notification } = await scheduleReminder();

    expect(NotifeeApiModule.createChannel.mock.calls).toMatchObject([
      [{ id: notification.android.channelId, sound: 'default' }],
    ]);
  });

  test('markup in a workout title stays text', async () => {
    const { notification } = await scheduleReminder({ title: 'Push & pull <b>' });

    expect(notification.title).toBe('Push &amp; pull &lt;b&gt;');
  });

  test('a reminder whose time has just passed is omitted', async () => {
    expect(await scheduleReminder({ fireAtMs: Date.now() })).toBeUndefined();
  });

  test('only the last of two overlapping replacements remains', async () => {
    const scheduler = createScheduler();

    await Promise.all([
      scheduler.replaceReminders([{ ...reminder, id: 'first' }]),
      scheduler.replaceReminders([{ ...reminder, id: 'last' }]),
    ]);

    expect([...NotifeeApiModule.pendingById.keys()]).toEqual(['last']);
  });

  test('the tap that launched the app reports the workout', async () => {
    const { notification } = await scheduleReminder();
    NotifeeApiModule.getInitialNotification = async () => ({ notification });

    expect(await new Promise(createScheduler().subscribeToTaps)).toBe('workout-1');
  });

  test.each([
    ['a press is a tap', EventType.PRESS, [['workout-1']]],
    ['a delivery is not a tap', EventType.DELIVERED, []],
  ])('%s', async (_description, type, expectedCalls) => {
    const { notification } = await scheduleReminder();
    const listener = jest.fn();
    createScheduler().subscribeToTaps(listener);

    DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: { notification } });

    expect(listener.mock.calls).toEqual(expectedCalls);
  });

  test('a blocked channel makes the permission denied', async () => {
    NotifeeApiModule.isChannelBlocked = async () => true;

    expect(await createScheduler().getPermission()).toBe('denied');
  });

  describe('without the permission for exact alarms', () => {
    beforeEach(() => {
      NotifeeApiModule.getNotificationSettings = async () => ({ android: { alarm: 0 } });
    });

    test('the permission is inexact', async () => {
      expect(await createScheduler().getPermission()).toBe('inexact');
    });

    test('the settings open at the alarm page', async () => {
      await createScheduler().openPermissionSettings();

      expect(NotifeeApiModule.openAlarmPermissionSettings).toHaveBeenCalled();
    });
  });
});

describe('push messages', () => {
  const createChannel = (apiClient = null) =>
    createNativePushChannel({ apiClient }, createNotificationCenter(createMemoryStorage()));

  test('the notification channel that the server names is created', () => {
    createChannel();

    expect(RNBridgeModule.setNotificationChannel.mock.calls).toMatchObject([
      [{ channelId: ANDROID_PUSH_CHANNEL_ID }],
    ]);
  });

  test('the device token is registered for FCM', async () => {
    const user = await server.createUser();
    RNBridgeModule.refreshToken = () =>
      DeviceEventEmitter.emit('remoteNotificationsRegistered', { deviceToken: 'a1:APA91b-_c' });

    await createChannel(user).registerDevice();

    expect(await listPushDevices(user)).toEqual([{ service: 'fcm', token: 'a1:APA91b-_c' }]);
  });

  test('only foreground messages of a known type are reported', () => {
    const listener = jest.fn();
    createChannel().subscribeToMessages(listener);
    const extras = { 'google.message_id': '0:1', id: 'id-1', title: 'Week 2' };

    DeviceEventEmitter.emit('notificationReceived', { ...extras, type: 'from_a_newer_server' });
    DeviceEventEmitter.emit('notificationReceived', { ...extras, type: 'challenge_week' });

    expect(listener.mock.calls).toEqual([
      [{ type: 'challenge_week', id: 'id-1', title: 'Week 2' }],
    ]);
  });
});
