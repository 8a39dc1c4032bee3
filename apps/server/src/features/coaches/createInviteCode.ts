import { randomInt } from 'node:crypto';

const INVITE_CODE_LENGTH = 8;

/** Omits 0, 1, I, L and O, which are easy to misread. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function createInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  ).join('');
}
