// Stands in for the native halves of the two notification libraries, so that their JavaScript runs
// unchanged. Import it before them. The names and results are those of their native sources.
import { NativeModules } from 'react-native';

const eventEmitterMethods = { addListener() {}, removeListeners() {} };
NativeModules.RNEventEmitter = { ...eventEmitterMethods };
NativeModules.RNBridgeModule = {};
NativeModules.NotifeeApiModule = { ...eventEmitterMethods };

beforeEach(() => {
  const pendingById = new Map();

  Object.assign(NativeModules.RNBridgeModule, {
    pendingById,
    postLocalNotification: (notification, id) => pendingById.set(id, notification),
    cancelAllLocalNotifications: () => pendingById.clear(),
    getInitialNotification: async () => null,
    isRegisteredForRemoteNotifications: async () => true,
    requestPermissions: jest.fn(),
    refreshToken: jest.fn(),
    finishPresentingNotification: jest.fn(),
    finishHandlingAction: jest.fn(),
    setNotificationChannel: jest.fn(),
  });

  Object.assign(NativeModules.NotifeeApiModule, {
    pendingById,
    createTriggerNotification: async (notification, trigger) =>
      pendingById.set(notification.id, { notification, trigger }),
    cancelTriggerNotifications: async () => pendingById.clear(),
    getConstants: () => ({ ANDROID_API_LEVEL: 37 }),
    getInitialNotification: async () => null,
    getNotificationSettings: async () => ({ authorizationStatus: 1, android: { alarm: 1 } }),
    isChannelBlocked: async () => false,
    createChannel: jest.fn(async () => {}),
    openAlarmPermissionSettings: jest.fn(async () => {}),
  });
});
