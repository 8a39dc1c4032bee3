import { atom, useAtomValue } from 'jotai';
import noop from 'lodash/noop';
import { useEffect } from 'react';
import { navigationAtom } from '../../navigation/navigationAtoms.ts';
import type { Route } from '../../navigation/route.ts';
import { usePlatform } from '../../platform/platform.ts';
import type { PushChannel } from '../../platform/pushChannel.ts';

const SOCIAL_ROUTE_NAMES: Route['name'][] = [
  'challenge',
  'friendChallenges',
  'friends',
  'sendFriendChallenge',
];

const isSocialScreenOpenAtom = atom((get) => {
  const { tabName, stack } = get(navigationAtom);
  return (
    tabName === 'community' || stack.some(({ route }) => SOCIAL_ROUTE_NAMES.includes(route.name))
  );
});

/** Ignores a failure, because the next foreground or connectivity event repeats the attempt. */
function attemptRegistration(channel: PushChannel): void {
  channel.registerDevice().catch(noop);
}

/** Keeps the device registered. Asks for permission on the screens that push messages are about. */
export function usePushRegistration(channel: PushChannel): void {
  const { device } = usePlatform();
  const isSocialScreenOpen = useAtomValue(isSocialScreenOpenAtom);

  useEffect(() => {
    attemptRegistration(channel);
    const handleChange = (canRegister: boolean): void => {
      if (canRegister) {
        attemptRegistration(channel);
      }
    };
    const cleanups = [
      device.subscribeToForeground(handleChange),
      device.subscribeToConnectivity(handleChange),
    ];
    return () => cleanups.forEach((cleanUp) => cleanUp());
  }, [channel, device]);

  useEffect(() => {
    if (isSocialScreenOpen) {
      void channel.requestPermission().then(() => attemptRegistration(channel));
    }
  }, [channel, isSocialScreenOpen]);
}
