import {
  deleteScheduleEntryEndpoint,
  listScheduleEndpoint,
  saveScheduleEntryEndpoint,
} from '@coached/api/endpoints/schedule';
import { calculateScheduleStatus } from '@coached/domain/schedule';
import { getLocalDate } from '@coached/domain/zonedTime';
import { buildPage, decodeCursor } from '../../http/pagination.ts';
import type { Router } from '../../http/router.ts';
import { getWorkout } from '../workouts/queries.ts';
import {
  deleteScheduleEntry,
  listLogsNearEntries,
  listScheduledWorkouts,
  scheduleKeySchema,
  upsertScheduleEntry,
} from './queries.ts';

export function addScheduleRoutes(router: Router): void {
  router.addRoute(listScheduleEndpoint, async ({ transaction, userId, timezone, query, nowMs }) => {
    const afterKey = decodeCursor(query.cursor, scheduleKeySchema);
    const entries = await listScheduledWorkouts(transaction, userId, query, afterKey);
    const logs = await listLogsNearEntries(transaction, userId, entries);
    const today = getLocalDate(nowMs, timezone);
    const rows = entries.map((entry) => ({
      ...entry,
      status: calculateScheduleStatus(entry, { logs, today, timezone }),
    }));
    return buildPage(rows, scheduleKeySchema);
  });

  router.addRoute(saveScheduleEntryEndpoint, async ({ transaction, userId, params, body }) => {
    const workout = await getWorkout(transaction, body.workoutId);
    const entry = await upsertScheduleEntry(transaction, userId, { ...body, id: params.entryId });
    return { ...entry, workout };
  });

  router.addRoute(deleteScheduleEntryEndpoint, async ({ transaction, userId, params }) => {
    await deleteScheduleEntry(transaction, userId, params.entryId);
    return {};
  });
}
