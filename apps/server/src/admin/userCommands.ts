import { coachProfileInputSchema } from '@coached/domain/coachProfile';
import { DAY_MS } from '@coached/domain/duration';
import { emailSchema } from '@coached/domain/signIn';
import { toTimestamp } from '@coached/domain/zonedTime';
import { z } from 'zod';
import type { Database } from '../database/database.ts';
import {
  findUserByEmail,
  findUserById,
  updateUser,
  type User,
} from '../features/account/queries.ts';
import { createCoach } from '../features/coaches/createCoach.ts';
import { getEntitlement } from '../features/subscriptions/queries.ts';
import { saveSubscription } from '../features/subscriptions/saveSubscription.ts';
import { quoteText } from '../quoteText.ts';
import { defineCommand } from './command.ts';

const emailOrIdSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.union([z.email(), z.uuid()], 'Expected an email address or a user id'));

const dayCountSchema = z.coerce
  .number('Expected a whole number from 1 to 3650')
  .int()
  .min(1)
  .max(3650);

async function getUser(database: Database, emailOrId: string): Promise<User> {
  const user = emailOrId.includes('@')
    ? await findUserByEmail(database, emailOrId)
    : await findUserById(database, emailOrId);
  if (!user) {
    throw new Error(`No user matches ${emailOrId}. An account exists after its first sign-in.`);
  }
  return user;
}

function describeUser({ id, displayName }: User): string {
  return `${quoteText(displayName)} (user ${id})`;
}

const createCoachCommand = defineCommand({
  name: 'create-coach',
  synopsis: '--email <address> --name <name> [--bio <text>]',
  summary: 'Make a new or existing user a coach, with a complimentary entitlement.',
  optionsSchema: z.object({
    email: emailSchema,
    name: coachProfileInputSchema.shape.name,
    bio: coachProfileInputSchema.shape.bio.default(''),
  }),
  async run({ database }, coach) {
    const existingUser = await findUserByEmail(database, coach.email);
    if (existingUser?.role === 'coach') {
      throw new Error(`${describeUser(existingUser)} is already a coach.`);
    }
    const { inviteCode } = await database
      .transaction()
      .execute((transaction) => createCoach(transaction, coach));
    return [
      `Created the coach ${quoteText(coach.name)}, who signs in to the studio as ${coach.email}.`,
      `Invite code: ${inviteCode}`,
    ].join('\n');
  },
});

const grantEntitlementCommand = defineCommand({
  name: 'grant-entitlement',
  synopsis: '--user <address or id> [--days <count>]',
  summary: 'Give a user complimentary access, by default for 30 days.',
  optionsSchema: z.object({ user: emailOrIdSchema, days: dayCountSchema.default(30) }),
  async run({ database, nowMs }, options) {
    const user = await getUser(database, options.user);
    const grant = { userId: user.id, expiresAt: toTimestamp(nowMs + options.days * DAY_MS) };
    await database.transaction().execute((transaction) => saveSubscription(transaction, grant));
    // Another subscription of the user can outlast the grant.
    const { expiresAt } = await getEntitlement(database, user.id, nowMs);
    const term = expiresAt === null ? 'without an end date' : `until ${expiresAt}`;
    return `${describeUser(user)} has access ${term}.`;
  },
});

const suspendUserCommand = defineCommand({
  name: 'suspend-user',
  synopsis: '--user <address or id>',
  summary: 'Hide a user’s content, and refuse their requests except export and deletion.',
  optionsSchema: z.object({ user: emailOrIdSchema }),
  async run({ database, nowMs }, options) {
    const user = await getUser(database, options.user);
    await updateUser(database, user.id, { suspendedAt: user.suspendedAt ?? toTimestamp(nowMs) });
    return `${describeUser(user)} is suspended.`;
  },
});

const unsuspendUserCommand = defineCommand({
  name: 'unsuspend-user',
  synopsis: '--user <address or id>',
  summary: 'Restore the access and the content of a suspended user.',
  optionsSchema: z.object({ user: emailOrIdSchema }),
  async run({ database }, options) {
    const user = await getUser(database, options.user);
    await updateUser(database, user.id, { suspendedAt: null });
    return `${describeUser(user)} is active.`;
  },
});

export const userCommands = [
  createCoachCommand,
  grantEntitlementCommand,
  suspendUserCommand,
  unsuspendUserCommand,
];
