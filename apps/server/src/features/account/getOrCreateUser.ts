import type { Database } from '../../database/database.ts';
import { lockKey } from '../../database/locks.ts';
import { findUserByEmail, insertUser, insertUserEmail, type User } from './queries.ts';

/** `email` must be normalized by `emailSchema`. */
export async function getOrCreateUser(transaction: Database, email: string): Promise<User> {
  await lockKey(transaction, email);
  const existingUser = await findUserByEmail(transaction, email);
  if (existingUser) {
    return existingUser;
  }
  const user = await insertUser(transaction);
  await insertUserEmail(transaction, user.id, email);
  return user;
}
