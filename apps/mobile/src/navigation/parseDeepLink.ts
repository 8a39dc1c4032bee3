import { findInviteCode } from '@coached/domain/inviteLink';
import type { Route } from './route.ts';

export function parseDeepLink(url: string): Route | null {
  const inviteCode = findInviteCode(url);
  return inviteCode === null ? null : { name: 'joinCoach', inviteCode };
}
