import type { WorkoutLog } from '@coached/domain/workoutLog';
import { useAtomValue } from 'jotai';
import { logsAtom } from './logsAtom.ts';

/** Returns null once the log is deleted, on this device or on another. */
export function useLog(clientId: string): WorkoutLog | null {
  return useAtomValue(logsAtom).find((log) => log.clientId === clientId) ?? null;
}
