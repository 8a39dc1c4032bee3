import type { LiveMessage } from '@coached/api/live/messages';
import { atom, useAtomValue } from 'jotai';
import { useEffect, useEffectEvent } from 'react';

type LiveMessageListener = (message: LiveMessage) => void;

/** A derived atom, so that each account's store has a set of its own. */
export const liveMessageListenersAtom = atom(() => new Set<LiveMessageListener>());

/** Calls the latest `listener` with each message while the component is mounted. */
export function useLiveMessages(listener: LiveMessageListener): void {
  const listeners = useAtomValue(liveMessageListenersAtom);
  const handleMessage = useEffectEvent(listener);
  useEffect(() => {
    listeners.add(handleMessage);
    return () => {
      listeners.delete(handleMessage);
    };
  }, [listeners]);
}
