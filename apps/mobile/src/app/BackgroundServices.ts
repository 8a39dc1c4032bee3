import { useCalendarServices } from '../features/calendar/useCalendarServices.ts';
import { useChallengeUpdates } from '../features/challenges/useChallengeUpdates.ts';
import { useLiveUpdates } from '../features/live/useLiveUpdates.ts';
import { usePushMessages } from '../features/push/usePushMessages.ts';

/** Hosts the hooks that run without a screen, so that their updates render nothing else. */
export function BackgroundServices(): null {
  useCalendarServices();
  useChallengeUpdates();
  useLiveUpdates();
  usePushMessages();
  return null;
}
