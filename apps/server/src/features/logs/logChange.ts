import type { StoredLog } from '@coached/api/endpoints/logs';
import type { Caller } from '../../database/runAsUser.ts';
import type { RouteResources } from '../../http/router.ts';

export type LogContext = Caller & RouteResources & { nowMs: number };

/** `previousLog` is null for a new log, and `log` is null for a deletion. */
export type LogChange = { previousLog: StoredLog | null; log: StoredLog | null };
