import { formatLocalTime } from '@coached/domain/zonedTime';
import { useAtomValue } from 'jotai';
import { todayAtom } from '../../account/timeAtoms.ts';
import { usePlatform } from '../../platform/platform.ts';
import type { NextStep } from '../today/nextStep.ts';
import { plannedEntriesAtom } from './scheduleAtom.ts';

/** Returns the earliest uncompleted workout that is scheduled for today. */
export function useScheduledStep(): NextStep | null {
  const { device } = usePlatform();
  const today = useAtomValue(todayAtom);
  const entry = useAtomValue(plannedEntriesAtom).find(({ start }) => start.date === today);
  if (!entry) {
    return null;
  }
  const timeText = formatLocalTime(entry.start.time, device.uses24HourClock());
  return { reason: `Scheduled for ${timeText}`, workout: entry.workout };
}
