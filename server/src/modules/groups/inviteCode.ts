import { randomInt } from 'node:crypto';

export const INVITE_CODE_LENGTH = 6;

/** Omits 0, 1, I and O, which look alike. */
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export function generateInviteCode(): string {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)]
  ).join('');
}
