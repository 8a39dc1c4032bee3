import noop from 'lodash/noop';
import { systemClock } from '../../src/platform/clock.ts';
import type { Platform } from '../../src/platform/platform.ts';
import { productionConfig } from '../../src/productionConfig.ts';
import { createFakePushChannel } from '../fakes/fakePushChannel.ts';
import { createFakeReminderScheduler } from '../fakes/fakeReminderScheduler.ts';
import { createFakeSubscriptions } from '../fakes/fakeSubscriptions.ts';
import { createPlainSecretStorage } from '../fakes/plainSecretStorage.ts';
import { BrowserDateTimePicker } from './BrowserDateTimePicker.tsx';
import { BrowserDemoVideo } from './BrowserDemoVideo.tsx';
import { createBrowserDevice } from './browserDevice.ts';
import { openBrowserStorage } from './browserStorage.ts';
import { browserTimerAudio } from './browserTimerAudio.ts';
import { downloadJsonFile } from './downloadJsonFile.ts';

export function createBrowserPlatform(): Platform {
  // Vite proxies the API.
  const apiUrl = location.origin;
  const platform: Platform = {
    config: { ...productionConfig, apiUrl },
    connection: { baseUrl: apiUrl, fetch: (url, init) => fetch(url, init) },
    clock: systemClock,
    createUuid: () => crypto.randomUUID(),
    openStorage: openBrowserStorage,
    secretStorage: createPlainSecretStorage(openBrowserStorage('secrets')),
    device: createBrowserDevice(),
    safeAreaMetrics: null,
    timerAudio: browserTimerAudio,
    demoAssets: { findBundledAsset: () => null },
    DemoVideo: BrowserDemoVideo,
    DateTimePicker: BrowserDateTimePicker,
    crashReporter: { setUserId: noop, recordError: console.error },
    reminderScheduler: createFakeReminderScheduler(systemClock),
    shareJsonFile: downloadJsonFile,
    createPushChannel: (context) => createFakePushChannel(context, platform),
    createSubscriptions: (context) => createFakeSubscriptions(context, platform),
  };
  return platform;
}
