import type { RandomBytes } from './ports';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

/** Six random bits a character, so the default has a UUID's randomness in 22 characters instead of 36. */
export function randomId(randomBytes: RandomBytes, length = 22): string {
  return Array.from(randomBytes(length), (byte) => ALPHABET.charAt(byte % ALPHABET.length)).join('');
}
