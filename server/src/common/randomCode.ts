import { randomInt } from 'node:crypto';

/** Omits 0, 1, I and O, which look alike. */
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** Returns a code for a rider to type, with 5 bits of entropy in each character. */
export function generateRandomCode(length: number): string {
  return Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}
