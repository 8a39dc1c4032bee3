import { atom } from 'jotai';
import type { Account } from '../../account/account.ts';
import type { ReminderPermission } from '../../platform/reminderScheduler.ts';

/** Null until the system has reported it. */
export const reminderPermissionAtom = atom<ReminderPermission | null>(null);

function storePermission({ store, platform }: Account, result: Promise<ReminderPermission>): void {
  result.then(
    (permission) => store.set(reminderPermissionAtom, permission),
    (error: unknown) => platform.crashReporter.recordError(error),
  );
}

export function refreshReminderPermission(account: Account): void {
  storePermission(account, account.platform.reminderScheduler.getPermission());
}

export function requestReminderPermission(account: Account): void {
  storePermission(account, account.platform.reminderScheduler.requestPermission());
}

export function openReminderPermissionSettings(account: Account): void {
  const { reminderScheduler } = account.platform;
  storePermission(
    account,
    reminderScheduler.openPermissionSettings().then(() => reminderScheduler.getPermission()),
  );
}
