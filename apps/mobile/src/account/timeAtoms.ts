import { getLocalDate } from '@coached/domain/zonedTime';
import { atom } from 'jotai';
import { atomWithRefresh } from 'jotai/utils';
import { accountAtom } from './account.ts';

/** The device's time and zone. The app refreshes it twice a minute and on return to the foreground. */
export const deviceTimeAtom = atomWithRefresh((get) => {
  const { clock, device } = get(accountAtom).platform;
  return { nowMs: clock.getNowMs(), timezone: device.getTimezone() };
});

export const timezoneAtom = atom((get) => get(deviceTimeAtom).timezone);

export const todayAtom = atom((get) => {
  const { nowMs, timezone } = get(deviceTimeAtom);
  return getLocalDate(nowMs, timezone);
});
