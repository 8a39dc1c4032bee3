import type { Connection } from '@coached/api/sendRequest';
import { createContext, use, type ComponentType } from 'react';
import type { Metrics } from 'react-native-safe-area-context';
import type { Clock } from './clock.ts';
import type { CrashReporter } from './crashReporter.ts';
import type { DateTimePickerProps } from './dateTimePicker.ts';
import type { DemoAssets, DemoVideoProps } from './demoAssets.ts';
import type { Device } from './device.ts';
import type { KeyValueStorage } from './keyValueStorage.ts';
import type { PushChannel, PushContext } from './pushChannel.ts';
import type { ReminderScheduler } from './reminderScheduler.ts';
import type { SecretStorage } from './secretStorage.ts';
import type { Subscriptions, SubscriptionsContext } from './subscriptions.ts';
import type { TimerAudio } from './timerAudio.ts';

export type AppConfig = {
  apiUrl: string;
  termsUrl: string;
  privacyUrl: string;
  supportUrl: string;
};

/** Everything outside the JavaScript runtime that the app uses. An entry point hands it in. */
export type Platform = {
  config: AppConfig;
  connection: Connection;
  clock: Clock;
  createUuid: () => string;
  openStorage: (storageId: string) => KeyValueStorage;
  secretStorage: SecretStorage;
  device: Device;
  safeAreaMetrics: Metrics | null;
  timerAudio: TimerAudio;
  demoAssets: DemoAssets;
  DemoVideo: ComponentType<DemoVideoProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  crashReporter: CrashReporter;
  reminderScheduler: ReminderScheduler;
  /** Opens the system's share sheet. */
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
  createPushChannel: (context: PushContext) => PushChannel;
  createSubscriptions: (context: SubscriptionsContext) => Subscriptions;
};

export const PlatformContext = createContext<Platform | null>(null);

export function usePlatform(): Platform {
  const platform = use(PlatformContext);
  if (!platform) {
    throw new Error('usePlatform was called outside PlatformContext');
  }
  return platform;
}
