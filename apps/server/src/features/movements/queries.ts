import type { Movement } from '@coached/domain/movement';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';

export function listMovements(database: Database): Promise<Movement[]> {
  return database.selectFrom('movements').selectAll().orderBy('name').orderBy('id').execute();
}

export function listMovementFocusTags(
  database: Database,
  movementIds: string[],
): Promise<Pick<Movement, 'focusTags'>[]> {
  return database
    .selectFrom('movements')
    .select('focusTags')
    .where('id', '=', sql<string>`any (${movementIds})`)
    .execute();
}

/** Omits the ids that do not exist or that the caller cannot read. */
export function listMovementsByIds(database: Database, movementIds: string[]): Promise<Movement[]> {
  return database
    .selectFrom('movements')
    .selectAll()
    .where('id', '=', sql<string>`any (${movementIds})`)
    .execute();
}
