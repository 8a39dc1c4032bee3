import type { Random } from '@coached/domain/generator/random';
import type { LocalDate } from '@coached/domain/localDate';
import { toTimestamp } from '@coached/domain/zonedTime';
import { sql } from 'kysely';
import type { Database } from '../../src/database/database.ts';

export type DemoContext = {
  /** Bypasses row-level security. */
  transaction: Database;
  random: Random;
  nowMs: number;
  timezone: string;
  today: LocalDate;
};

/** Sets the default of columns such as `created_at` and `joined_at` for the following statements. */
export async function setRequestTime(transaction: Database, instantMs: number): Promise<void> {
  await sql`select set_config('app.request_time', ${toTimestamp(instantMs)}, true)`.execute(
    transaction,
  );
}
