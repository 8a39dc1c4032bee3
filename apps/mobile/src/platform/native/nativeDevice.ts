import { isKnownTimezone } from '@coached/domain/zonedTime';
import {
  addEventListener as addNetInfoListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState } from 'react-native';
import { trigger as triggerHaptic } from 'react-native-haptic-feedback';
import { getCountry, getTimeZone, uses24HourClock } from 'react-native-localize';
import { createEventBuffer } from '../createEventBuffer.ts';
import type { Device } from '../device.ts';
import { observeLinks } from './observeLinks.ts';

export function createNativeDevice(): Device {
  const links = createEventBuffer<string>();
  observeLinks(links.emit);
  // On iOS the library would poll a Google server every minute, for a field that the app ignores.
  configureNetInfo({ reachabilityShouldRun: () => false });

  return {
    getTimezone() {
      // Hermes caches its own zone until restart, but does not know every alias that a device reports.
      const timezone = getTimeZone();
      return isKnownTimezone(timezone)
        ? timezone
        : new Intl.DateTimeFormat().resolvedOptions().timeZone;
    },
    getRegionCode: getCountry,
    uses24HourClock,

    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },

    subscribeToConnectivity: (listener) =>
      addNetInfoListener(({ isConnected }) => listener(isConnected !== false)),

    subscribeToLinks: links.subscribe,

    keepScreenAwake() {
      activateKeepAwake();
      return deactivateKeepAwake;
    },

    playHaptic: () => triggerHaptic('impactHeavy'),
  };
}
