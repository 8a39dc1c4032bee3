import type { Selectable, Updateable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Users } from '../../database/tables.ts';
import { ApiError } from '../../http/ApiError.ts';

export type User = Selectable<Users>;

export async function findUserByEmail(database: Database, email: string): Promise<User | null> {
  const user = await database
    .selectFrom('userEmails')
    .innerJoin('users', 'users.id', 'userEmails.userId')
    .selectAll('users')
    .where('email', '=', email)
    .executeTakeFirst();
  return user ?? null;
}

export function insertUser(database: Database): Promise<User> {
  return database.insertInto('users').defaultValues().returningAll().executeTakeFirstOrThrow();
}

export async function insertUserEmail(
  database: Database,
  userId: string,
  email: string,
): Promise<void> {
  await database.insertInto('userEmails').values({ userId, email }).execute();
}

export async function updateUser(
  database: Database,
  userId: string,
  changes: Updateable<Users>,
): Promise<void> {
  await database.updateTable('users').set(changes).where('id', '=', userId).execute();
}

export async function findUserById(database: Database, userId: string): Promise<User | null> {
  const user = await database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirst();
  return user ?? null;
}

export async function getUserEmail(database: Database, userId: string): Promise<string> {
  const { email } = await database
    .selectFrom('userEmails')
    .select('email')
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `user ${userId} does not exist`));
  return email;
}
