import type { LogChange, LogContext } from '../logs/logChange.ts';

/** An edit is no new post, because the feed is ordered by the time of the first save. */
export function publishPostEvent(
  { publishEvent }: LogContext,
  { previousLog, log }: LogChange,
): void {
  if (previousLog === null && log?.isShared) {
    publishEvent({ type: 'post_created', logId: log.id });
  }
}
