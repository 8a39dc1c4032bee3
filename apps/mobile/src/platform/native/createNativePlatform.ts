import 'react-native-get-random-values';
import * as iap from 'react-native-iap';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { v4 as createUuid } from 'uuid';
import { systemClock } from '../clock.ts';
import type { AppConfig, Platform } from '../platform.ts';
import { bundledDemoAssets } from './bundledDemoAssets.ts';
import { createCrashlyticsReporter } from './crashlyticsReporter.ts';
import { createKeychainStorage } from './keychainStorage.ts';
import { createMmkvStorage } from './mmkvStorage.ts';
import { NativeDateTimePicker } from './NativeDateTimePicker.tsx';
import { NativeDemoVideo } from './NativeDemoVideo.tsx';
import { createNativeDevice } from './nativeDevice.ts';
import { createNativeTimerAudio } from './nativeTimerAudio.ts';
import { createNativePushChannel } from './notifications/nativePushChannel.ts';
// Without an extension, so that Metro selects the file of the platform.
import { createNativeReminderScheduler } from './notifications/nativeReminderScheduler';
import { createNotificationCenter } from './notifications/notificationCenter.ts';
import { shareJsonFile } from './shareJsonFile.ts';
import { createStoreSubscriptions } from './storeSubscriptions.ts';

export function createNativePlatform(config: AppConfig): Platform {
  const notificationCenter = createNotificationCenter(createMmkvStorage('notifications'));
  return {
    config,
    connection: { baseUrl: config.apiUrl, fetch },
    clock: systemClock,
    createUuid,
    openStorage: createMmkvStorage,
    secretStorage: createKeychainStorage(),
    device: createNativeDevice(),
    safeAreaMetrics: initialWindowMetrics,
    timerAudio: createNativeTimerAudio(systemClock),
    demoAssets: bundledDemoAssets,
    DemoVideo: NativeDemoVideo,
    DateTimePicker: NativeDateTimePicker,
    crashReporter: createCrashlyticsReporter(),
    reminderScheduler: createNativeReminderScheduler(notificationCenter),
    shareJsonFile,
    createPushChannel: (context) => createNativePushChannel(context, notificationCenter),
    createSubscriptions: (context) => createStoreSubscriptions(context, iap),
  };
}
