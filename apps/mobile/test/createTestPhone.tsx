import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { SignalTone } from '@coached/domain/timer/listUpcomingSignals';
import { act, render, screen } from '@testing-library/react-native';
import memoize from 'lodash/memoize';
import { View } from 'react-native';
import { createFakePushChannel } from '../dev/fakes/fakePushChannel.ts';
import { createFakeReminderScheduler } from '../dev/fakes/fakeReminderScheduler.ts';
import { createFakeSubscriptions } from '../dev/fakes/fakeSubscriptions.ts';
import { createMemoryStorage } from '../dev/fakes/memoryStorage.ts';
import { createPlainSecretStorage } from '../dev/fakes/plainSecretStorage.ts';
import { createAuthenticator } from '../src/account/authenticator.ts';
import { createApp } from '../src/app/createApp.tsx';
import { createEventBuffer } from '../src/platform/createEventBuffer.ts';
import type { Platform } from '../src/platform/platform.ts';
import { server } from './server.ts';

type PhoneOptions = Partial<Platform> & { timezone?: string; regionCode?: string; time?: string };

/** Returns a phone whose clock, network and process a test controls. Its clock starts at the server's. */
export function createTestPhone({
  timezone = 'UTC',
  regionCode = 'DE',
  time,
  ...overrides
}: PhoneOptions = {}) {
  const events = new EventEmitter();
  const links = createEventBuffer<string>();
  const openStorage = memoize<Platform['openStorage']>(createMemoryStorage);
  const state = {
    nowMs: time ? Date.parse(time) : server.getNowMs(),
    timezone,
    isOnline: true,
    isScreenKeptAwake: false,
    hapticCount: 0,
    sharedFiles: [] as { fileName: string; json: string }[],
    /** Every signal that has sounded or is scheduled to. */
    signals: [] as { tone: SignalTone; atMs: number }[],
    /** Replace it to drop, delay or change requests and responses. */
    fetch,
  };

  function subscribeTo(eventName: string, listener) {
    events.on(eventName, listener);
    return () => void events.off(eventName, listener);
  }

  const platform: Platform = {
    config: {
      apiUrl: server.url,
      termsUrl: 'test:terms',
      privacyUrl: 'test:privacy',
      supportUrl: 'test:support',
    },
    connection: {
      baseUrl: server.url,
      fetch: (url, init) =>
        state.isOnline
          ? state.fetch(url, init)
          : Promise.reject(new TypeError('Network request failed')),
    },
    clock: {
      getNowMs: () => state.nowMs,
      subscribeToTicks: (_intervalMs, listener) => subscribeTo('tick', listener),
    },
    createUuid: randomUUID,
    openStorage,
    secretStorage: createPlainSecretStorage(openStorage('secrets')),
    device: {
      getTimezone: () => state.timezone,
      getRegionCode: () => regionCode,
      uses24HourClock: () => true,
      subscribeToForeground: (listener) => subscribeTo('foreground', listener),
      subscribeToConnectivity(listener) {
        listener(state.isOnline);
        return subscribeTo('connectivity', listener);
      },
      subscribeToLinks: links.subscribe,
      keepScreenAwake() {
        state.isScreenKeptAwake = true;
        return () => (state.isScreenKeptAwake = false);
      },
      playHaptic: () => (state.hapticCount += 1),
    },
    safeAreaMetrics: {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 47, right: 0, bottom: 34, left: 0 },
    },
    timerAudio: {
      openPlayer: () => ({
        scheduleSignals(signals) {
          const pastSignals = state.signals.filter(({ atMs }) => atMs <= state.nowMs);
          state.signals = [
            ...pastSignals,
            ...signals.map(({ tone, delayMs }) => ({ tone, atMs: state.nowMs + delayMs })),
          ];
        },
        close() {},
      }),
    },
    demoAssets: { findBundledAsset: () => null },
    DemoVideo: (props) => <View testID="demo-video" {...props} />,
    DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
    crashReporter: { setUserId() {}, recordError: console.error },
    reminderScheduler: createFakeReminderScheduler({ getNowMs: () => state.nowMs }),
    shareJsonFile: async (fileName, json) => void state.sharedFiles.push({ fileName, json }),
    createPushChannel: (context) => createFakePushChannel(context, platform),
    createSubscriptions: (context) => createFakeSubscriptions(context, platform),
    ...overrides,
  };

  const emitEvent = (eventName: string, value?: boolean) =>
    act(async () => void events.emit(eventName, value));

  return {
    platform,
    state,
    launchApp() {
      const App = createApp(platform);
      return render(<App />);
    },
    /** Discards everything but the phone's storage. */
    killApp: () => screen.unmount(),
    storeCredentials: ({ userId, accessToken, refreshToken }) =>
      createAuthenticator(platform, () => {}).startSession({ userId, accessToken, refreshToken }),
    openLink: (url: string) => act(async () => links.emit(url)),
    setForeground: (isInForeground: boolean) => emitEvent('foreground', isInForeground),
    setOnline(isOnline: boolean) {
      state.isOnline = isOnline;
      return emitEvent('connectivity', isOnline);
    },
    /** Moves the clock and delivers a single tick. */
    advanceSeconds(secondCount: number) {
      state.nowMs += secondCount * 1000;
      return emitEvent('tick');
    },
    setTime(timestamp: string) {
      state.nowMs = Date.parse(timestamp);
      return emitEvent('tick');
    },
  };
}
