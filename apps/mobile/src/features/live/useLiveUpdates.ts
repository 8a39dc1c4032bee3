import { startLiveClient } from '@coached/api/live/startLiveClient';
import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { useAccount } from '../../account/account.ts';
import { liveMessageListenersAtom } from './useLiveMessages.ts';

/** Holds the app's one WebSocket while the app is in the foreground and online. */
export function useLiveUpdates(): void {
  const { apiClient, platform } = useAccount();
  const { device, connection } = platform;
  const listeners = useAtomValue(liveMessageListenersAtom);
  const [isInForeground, setIsInForeground] = useState(true);
  const [isOnline, setIsOnline] = useState(false);
  const shouldConnect = isInForeground && isOnline;

  useEffect(() => device.subscribeToForeground(setIsInForeground), [device]);
  useEffect(() => device.subscribeToConnectivity(setIsOnline), [device]);
  useEffect(() => {
    if (!shouldConnect) {
      return undefined;
    }
    return startLiveClient({
      baseUrl: connection.baseUrl,
      apiClient,
      onMessage: (message) => listeners.forEach((listener) => listener(message)),
    });
  }, [shouldConnect, connection, apiClient, listeners]);
}
