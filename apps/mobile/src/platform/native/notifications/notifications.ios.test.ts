import '../../../../test/installNotificationModules.ts';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createMemoryStorage } from '../../../../dev/fakes/memoryStorage.ts';
import { listPushDevices } from '../../../../test/listPushDevices.ts';
import { server } from '../../../../test/server.ts';
import { createNativePushChannel } from './nativePushChannel.ts';
import { createNativeReminderScheduler } from './nativeReminderScheduler.ios.ts';
import { createNotificationCenter } from './notificationCenter.ts';

const { RNBridgeModule } = NativeModules;

const REMINDER = {
  id: 'entry-1',
  workoutId: 'workout-1',
  fireAtMs: 1_800_000_000_000,
  title: 'Leg day',
  body: 'Starts at 18:00',
};
const MESSAGE = { type: 'friend_request', id: 'user-1', title: 'New friend request' };

function createAdapters(apiClient = null) {
  const center = createNotificationCenter(createMemoryStorage());
  return {
    scheduler: createNativeReminderScheduler(center),
    channel: createNativePushChannel({ apiClient }, center),
  };
}

afterEach(() => DeviceEventEmitter.removeAllListeners());

describe('reminders', () => {
  test('the fire date is in epoch milliseconds', async () => {
    await createAdapters().scheduler.replaceReminders([REMINDER]);

    expect([...RNBridgeModule.pendingById.values()]).toMatchObject([
      { title: 'Leg day', body: 'Starts at 18:00', fireDate: 1_800_000_000_000 },
    ]);
  });

  test('only the soonest 64 are scheduled', async () => {
    const reminders = Array.from({ length: 65 }, (_, index) => ({ ...REMINDER, fireAtMs: index }));

    await createAdapters().scheduler.replaceReminders(reminders);

    const fireDates = [...RNBridgeModule.pendingById.values()].map(({ fireDate }) => fireDate);
    expect(fireDates).toEqual(Array.from({ length: 64 }, (_, index) => index));
  });

  test('a replacement cancels the earlier reminders', async () => {
    const { scheduler } = createAdapters();
    await scheduler.replaceReminders([REMINDER]);

    await scheduler.replaceReminders([]);

    expect(RNBridgeModule.pendingById.size).toBe(0);
  });

  test('the tap that launched the app reports the workout', async () => {
    await createAdapters().scheduler.replaceReminders([REMINDER]);
    RNBridgeModule.getInitialNotification = async () => RNBridgeModule.pendingById.get(1);

    const workoutId = await new Promise(createAdapters().scheduler.subscribeToTaps);

    expect(workoutId).toBe('workout-1');
  });
});

test.each([
  ['displays a reminder', { type: 'reminder', workoutId: 'workout-1' }, true],
  ['does not display a push message', MESSAGE, false],
])('in the foreground the system %s', (_description, payload, isDisplayed) => {
  createAdapters();

  DeviceEventEmitter.emit('notificationReceived', { ...payload, identifier: '1' });

  expect(RNBridgeModule.finishPresentingNotification.mock.calls).toEqual([
    ['1', { alert: isDisplayed, sound: isDisplayed, badge: false }],
  ]);
});

describe('before the permission prompt', () => {
  beforeEach(() => {
    RNBridgeModule.isRegisteredForRemoteNotifications = async () => false;
  });

  test('the permission is undetermined', async () => {
    expect(await createAdapters().scheduler.getPermission()).toBe('undetermined');
  });

  test('a refusal makes it denied', async () => {
    RNBridgeModule.requestPermissions = () =>
      DeviceEventEmitter.emit('remoteNotificationsRegistrationDenied');

    expect(await createAdapters().scheduler.requestPermission()).toBe('denied');
  });

  test('a grant is detected offline, when no token arrives', async () => {
    RNBridgeModule.requestPermissions = () => {
      RNBridgeModule.isRegisteredForRemoteNotifications = async () => true;
    };

    expect(await createAdapters().scheduler.requestPermission()).toBe('granted');
  });

  test('registering the device does not prompt', async () => {
    await createAdapters().channel.registerDevice();

    expect(RNBridgeModule.requestPermissions).not.toHaveBeenCalled();
  });
});

describe('push messages', () => {
  test('the device token is registered for APNs', async () => {
    const user = await server.createUser();
    RNBridgeModule.requestPermissions = () =>
      DeviceEventEmitter.emit('remoteNotificationsRegistered', { deviceToken: '0a1b2c' });

    await createAdapters(user).channel.registerDevice();

    expect(await listPushDevices(user)).toEqual([{ service: 'apns', token: '0a1b2c' }]);
  });

  test('a tap reports a message whose body is null', async () => {
    const { channel } = createAdapters();

    DeviceEventEmitter.emit('notificationOpened', {
      notification: { ...MESSAGE, body: null, identifier: '1', aps: {} },
    });

    expect(await new Promise(channel.subscribeToTaps)).toEqual(MESSAGE);
  });
});
