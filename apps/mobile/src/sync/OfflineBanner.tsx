import { NetworkError } from '@coached/api/errors';
import { onlineManager } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useSyncExternalStore, type ReactElement } from 'react';
import { Banner } from '../ui/Banner.tsx';

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

type OfflineBannerProps = {
  message: string;
  /** The error of the screen's query, which reveals a network that reaches no server. */
  error?: Error | null;
};

export function OfflineBanner({ message, error }: OfflineBannerProps): ReactElement | null {
  const isOnline = useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
  return !isOnline || error instanceof NetworkError ? (
    <Banner icon={CloudOff} message={message} />
  ) : null;
}
