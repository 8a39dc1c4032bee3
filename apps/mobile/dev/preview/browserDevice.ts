import noop from 'lodash/noop';
import { createEventBuffer } from '../../src/platform/createEventBuffer.ts';
import type { Device } from '../../src/platform/device.ts';

function subscribeToEvents(
  target: EventTarget,
  eventNames: string[],
  listener: () => void,
): () => void {
  eventNames.forEach((name) => target.addEventListener(name, listener));
  return () => eventNames.forEach((name) => target.removeEventListener(name, listener));
}

export function createBrowserDevice(): Device {
  const links = createEventBuffer<string>();
  links.emit(location.href);
  return {
    getTimezone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    getRegionCode: () => new Intl.Locale(navigator.language).maximize().region ?? 'US',
    uses24HourClock: () =>
      !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12,
    subscribeToForeground: (listener) =>
      subscribeToEvents(document, ['visibilitychange'], () => listener(!document.hidden)),
    subscribeToConnectivity(listener) {
      listener(navigator.onLine);
      return subscribeToEvents(window, ['online', 'offline'], () => listener(navigator.onLine));
    },
    subscribeToLinks: links.subscribe,
    keepScreenAwake: () => noop,
    playHaptic: noop,
  };
}
