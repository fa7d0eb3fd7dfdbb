import { randomInt } from 'node:crypto';
import { INVITE_CODE_LENGTH } from '@dustbook/core/groups';

/** Omits 0, 1, I and O, which look alike. */
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export function generateInviteCode(): string {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)]
  ).join('');
}
