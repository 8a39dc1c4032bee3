import type { Movement } from '@coached/domain/movement';
import type { Database } from '../../database/database.ts';

export function listMovements(database: Database): Promise<Movement[]> {
  return database.selectFrom('movements').selectAll().orderBy('name').orderBy('id').execute();
}

/** Omits the ids that do not exist or that the caller cannot read. */
export function listMovementsByIds(database: Database, movementIds: string[]): Promise<Movement[]> {
  return database
    .selectFrom('movements')
    .selectAll()
    .where((builder) => builder('id', '=', builder.fn.any(builder.val(movementIds))))
    .execute();
}
