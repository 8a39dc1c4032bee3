import type { Database } from '../../../database/database.ts';
import { lockKey } from '../../../database/locks.ts';

/** Serializes the transactions that change the workouts or picks of `coachId`. */
export function lockCoachWorkouts(transaction: Database, coachId: string): Promise<void> {
  return lockKey(transaction, `coach_workouts:${coachId}`);
}
