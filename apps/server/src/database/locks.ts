import { sql } from 'kysely';
import type { Database } from './database.ts';

/** Serializes the transactions that lock the same `key`, across all server processes. */
export async function lockKey(transaction: Database, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
}

/**
 * Serializes the transactions that change a member's logs or derive anything from them. Without it,
 * two concurrent saves each store a rollup that lacks the other's log.
 */
export async function lockMember(transaction: Database, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute();
}
